import { BoneIcon } from 'phosphor-react-native/src/icons/Bone';
import { BowlFoodIcon } from 'phosphor-react-native/src/icons/BowlFood';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';

import type { Icon, Tone } from '@/ui';

import type { FeedingKind } from './feedings';

export const FEEDING_ICONS: Record<FeedingKind, { icon: Icon; tone: Tone }> = {
  meal: { icon: BowlFoodIcon, tone: 'feeding' },
  snack: { icon: BoneIcon, tone: 'feeding' },
  water: { icon: DropIcon, tone: 'appointment' },
};
