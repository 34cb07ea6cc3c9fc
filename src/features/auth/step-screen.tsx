import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  BackButton,
  createStyles,
  FadeInView,
  IconTile,
  sizes,
  spacing,
  Text,
  useIsLargeText,
  type Icon,
} from '@/ui';

/** Keeps the hint and the button below a focused field above the keyboard. */
export const KEYBOARD_OFFSET = 120;

interface StepScreenProps {
  icon?: Icon;
  title: string;
  message: string;
  onBack?: () => void;
  children: ReactNode;
}

/** One step of signing in, signing up or joining. */
export function StepScreen({ icon, title, message, onBack, children }: StepScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>{onBack && <BackButton onBack={onBack} />}</View>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
      >
        <FadeInView style={styles.content}>
          {icon && !isLargeText && <IconTile icon={icon} size={64} />}
          <View style={styles.texts}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="muted">{message}</Text>
          </View>
          {children}
        </FadeInView>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    height: sizes.touchTarget + spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.page,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.page, paddingTop: spacing.lg },
  texts: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
}));
