import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { PressableScale, sizes, Text } from '@/ui';

import { useOpenUrl } from '../use-external-links';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function DataCredits(): ReactElement {
  const { t } = useTranslation('nearbyHelp');
  const openUrl = useOpenUrl();
  return (
    <PressableScale role="link" onPress={() => openUrl(COPYRIGHT_URL)} style={styles.link}>
      <Text variant="caption" color="muted" align="center">
        {t('credits')}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({ link: { minHeight: sizes.touchTarget, justifyContent: 'center' } });
