import { ArrowsOutIcon } from 'phosphor-react-native/src/icons/ArrowsOut';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLanguage, getTranslator, useTranslation } from '@/core/i18n';
import type { Dog } from '@/core/sync';
import { DogGuard } from '@/features/dogs';
import { SyncBanner } from '@/features/sync-status';
import { IconButton, spacing, StackScreen, Text, useIsLargeText } from '@/ui';

import { LanguageSwitch } from '../language-switch';
import { SharePdfButton } from '../share-pdf-button';

import { FullScreenPass } from './full-screen-pass';
import { PassCard } from './pass-card';
import { PassLinks } from './pass-links';
import { renderPassPdf } from './pass-pdf';
import { usePassContent } from './use-pass-content';

export function PassScreen(): ReactElement {
  return <DogGuard>{(dog) => <Pass dog={dog} />}</DogGuard>;
}

function Pass({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation('clinicPass');
  const [language, setLanguage] = useState(getLanguage);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const isLargeText = useIsLargeText();
  const pass = usePassContent(dog, language);

  if (isFullScreen) {
    return (
      <FullScreenPass
        dog={dog}
        pass={pass}
        onLanguageChange={setLanguage}
        onClose={() => setIsFullScreen(false)}
      />
    );
  }
  return (
    <StackScreen
      title={t('title')}
      fallbackHref={`/dogs/${dog.id}`}
      banner={<SyncBanner />}
      actions={
        <IconButton
          icon={ArrowsOutIcon}
          accessibilityLabel={t('fullScreen')}
          onPress={() => setIsFullScreen(true)}
        />
      }
      footer={
        <SharePdfButton
          dog={dog}
          title={getTranslator('clinicPass', language)('title')}
          renderPdf={(photoBase64) => renderPassPdf(pass, photoBase64)}
        />
      }
    >
      <View style={styles.toolbar}>
        <Text
          variant="caption"
          color="muted"
          style={isLargeText ? styles.wideLastUpdated : styles.lastUpdated}
        >
          {pass.lastUpdated}
        </Text>
        <LanguageSwitch isCompact value={language} onChange={setLanguage} />
      </View>
      <PassCard dog={dog} pass={pass} />
      <PassLinks dogId={dog.id} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -6,
  },
  lastUpdated: { flex: 1 },
  wideLastUpdated: { width: '100%' },
});
