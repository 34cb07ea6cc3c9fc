import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { GlobeHemisphereWestIcon } from 'phosphor-react-native/src/icons/GlobeHemisphereWest';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import { MedalIcon } from 'phosphor-react-native/src/icons/Medal';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { MountainsIcon } from 'phosphor-react-native/src/icons/Mountains';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { PawPrintIcon } from 'phosphor-react-native/src/icons/PawPrint';
import { SneakerIcon } from 'phosphor-react-native/src/icons/Sneaker';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';

import type { RecordOf } from '@/core/sync';

import type { MedalSymbol } from '../medal';

export type Badge = RecordOf<'badges'>;
export type BadgeCode = Badge['code'];

/** From the easiest badge to the hardest, which is the order of the locked ones in the grid. */
export const BADGE_SYMBOLS: Record<BadgeCode, MedalSymbol> = {
  first_walk: { icon: PawPrintIcon, tone: 'activity' },
  team_effort: { icon: UsersThreeIcon, tone: 'prevention' },
  streak_3: { icon: LightningIcon, tone: 'appointment' },
  early_bird: { icon: SunHorizonIcon, tone: 'medication' },
  night_owl: { icon: MoonStarsIcon, tone: 'appointment' },
  first_challenge: { icon: MedalIcon, tone: 'prevention' },
  streak_7: { icon: FireIcon, tone: 'feeding' },
  big_adventure: { icon: CompassIcon, tone: 'activity' },
  trainings_10: { icon: GraduationCapIcon, tone: 'medication' },
  outings_5: { icon: MountainsIcon, tone: 'activity' },
  distance_100: { icon: PathIcon, tone: 'appointment' },
  walks_100: { icon: SneakerIcon, tone: 'prevention' },
  challenges_5: { icon: TrophyIcon, tone: 'feeding' },
  streak_30: { icon: CrownIcon, tone: 'medication' },
  distance_500: { icon: GlobeHemisphereWestIcon, tone: 'appointment' },
};

/** An app that is older than the server does not know its newest badges, and leaves them out. */
export const BADGE_CODES = Object.keys(BADGE_SYMBOLS) as BadgeCode[];
