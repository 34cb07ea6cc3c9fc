import { useKeepAwake } from 'expo-keep-awake';
import { ArrowsInIcon } from 'phosphor-react-native/src/icons/ArrowsIn';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation, type Language } from '@/core/i18n';
import type { Dog } from '@/core/sync';
import { createStyles, IconButton, spacing, Text, useBackButton, useIsLargeText } from '@/ui';

import { LanguageSwitch } from '../language-switch';

import { PassCard } from './pass-card';
import type { PassContent } from './pass-content';

interface FullScreenPassProps {
  dog: Dog;
  pass: PassContent;
  onLanguageChange: (language: Language) => void;
  onClose: () => void;
}

/** The pass in large type, to hold across a desk. The screen stays on. */
export function FullScreenPass({ dog, pass, onLanguageChange, onClose }: FullScreenPassProps): ReactElement {
  const { t } = useTranslation('clinicPass');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The system's large text is as large already, and both together leave no room for a drug's name.
  const isLargeText = useIsLargeText();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useBackButton(onClose);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]} onAccessibilityEscape={onClose}>
      <View style={styles.toolbar}>
        <LanguageSwitch isCompact value={pass.language} onChange={onLanguageChange} />
        <IconButton icon={ArrowsInIcon} accessibilityLabel={t('exitFullScreen')} onPress={onClose} />
      </View>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
        <PassCard dog={dog} pass={pass} isLarge={!isLargeText} />
        <Text color="muted" align="center">
          {pass.lastUpdated}
        </Text>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.sm },
}));
