import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableScale } from '../motion';
import { createStyles, sizes, useTheme } from '../theme';

const CIRCLE_SIZE = 30;

export type CheckState = 'open' | 'done' | 'skipped';

/** The indicator alone: an empty circle when open, a filled one when done. */
export function CheckCircle({ state }: { state: CheckState }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.circle, styles[state]]}>
      {state === 'done' && <CheckIcon color={colors.onPrimary} size={16} weight="bold" />}
      {state === 'skipped' && <MinusIcon color={colors.muted} size={16} weight="bold" />}
    </View>
  );
}

export interface CheckButtonProps {
  state: CheckState;
  accessibilityLabel: string;
  onPress: () => void;
}

export function CheckButton({ state, accessibilityLabel, onPress }: CheckButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      role="checkbox"
      aria-checked={state === 'done'}
      aria-label={accessibilityLabel}
      haptic="light"
      onPress={onPress}
      style={styles.button}
    >
      <CheckCircle state={state} />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  // The negative margin aligns the circle, not the larger touch target, with the row's padding.
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginHorizontal: (CIRCLE_SIZE - sizes.touchTarget) / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  open: { borderWidth: 2, borderColor: colors.muted },
  done: { backgroundColor: colors.primary },
  skipped: { backgroundColor: tones.other.soft },
}));
