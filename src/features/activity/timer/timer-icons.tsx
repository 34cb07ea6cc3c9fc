import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';

import type { Icon } from '@/ui';

// Always filled, as on a media player: an outlined square reads as a checkbox.
export const StartIcon: Icon = (props) => <PlayIcon {...props} weight="fill" />;
export const FinishIcon: Icon = (props) => <StopIcon {...props} weight="fill" />;
