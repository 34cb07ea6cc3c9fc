import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { spacing, Tag } from '@/ui';

import { describeStatus, selectPhone, type Clinic } from './clinic';

export function ClinicTags({ clinic }: { clinic: Clinic }): ReactElement {
  const { t } = useTranslation('nearbyHelp');
  const now = useNow();
  return (
    <View style={styles.tags}>
      <Tag {...describeStatus(clinic, now)} />
      {clinic.is_emergency && <Tag tone="danger" label={t('emergency')} />}
      {!selectPhone(clinic) && <Tag label={t('noPhone')} />}
    </View>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 } });
