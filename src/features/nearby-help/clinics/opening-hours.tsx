import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage, useApi, type Schemas } from '@/core/api';
import { formatDate, formatPlainTime, joinDetails } from '@/core/format';
import { getTranslator, useTranslation } from '@/core/i18n';
import { Button, Card, Section, Skeleton, spacing, Text } from '@/ui';

import type { Clinic } from './clinic';

type OpeningDay = Schemas['OpeningDay'];

function describePeriod({ start, end, status, comment }: Schemas['OpeningPeriod']): string {
  const t = getTranslator('nearbyHelp');
  const isAllDay = start === end;
  const range = `${formatPlainTime(start)}–${formatPlainTime(end)}`;
  if (status === 'open') {
    return isAllDay ? t('hours.allDay') : range;
  }
  return isAllDay
    ? (comment ?? t('status.unknown'))
    : joinDetails([range, comment ?? t('hours.unconfirmed')]);
}

function isUnknownAllDay({ periods }: OpeningDay): boolean {
  return periods.some(({ start, end, status }) => start === end && status === 'unknown');
}

export function OpeningHours({ clinic }: { clinic: Clinic }): ReactElement {
  const { t } = useTranslation(['nearbyHelp', 'common']);
  const api = useApi();
  const { data, error, isLoading, refetch } = useQuery({
    queryKey: ['clinic-hours', clinic.id],
    queryFn: ({ signal }) => api.get('/clinics/{id}/hours', { path: { id: clinic.id }, signal }),
    enabled: clinic.opening_hours !== null,
  });
  const days = data && !data.days.every(isUnknownAllDay) ? data.days : null;
  const listedText = clinic.opening_hours && t('hours.asListed', { text: clinic.opening_hours });

  return (
    <Section title={t('hours.title')}>
      <Card style={styles.card}>
        {days?.map((day, index) => (
          <DayHours key={day.date} day={day} isToday={index === 0} />
        ))}
        {isLoading && <Skeleton height={7 * 21 + 6 * spacing.sm} />}
        {!days && !isLoading && <Text>{listedText ?? t('status.unknown')}</Text>}
        {error && !data && (
          <>
            <Text variant="caption" color="muted">
              {getErrorMessage(error)}
            </Text>
            <Button
              variant="secondary"
              size="small"
              label={t('common:retry')}
              onPress={() => void refetch()}
            />
          </>
        )}
      </Card>
      <Text variant="caption" color="muted">
        {t('hours.advice')}
      </Text>
    </Section>
  );
}

function DayHours({ day, isToday }: { day: OpeningDay; isToday: boolean }): ReactElement {
  const { t } = useTranslation('nearbyHelp');
  const variant = isToday ? 'label' : 'body';
  const isClosed = day.periods.length === 0;
  return (
    <View accessible style={styles.day}>
      <Text variant={variant}>
        {joinDetails([formatDate(day.date, 'weekday'), day.is_holiday && t('hours.holiday')])}
      </Text>
      <Text variant={variant} color={isClosed ? 'muted' : 'text'} align="right" style={styles.periods}>
        {isClosed ? t('status.closed') : day.periods.map(describePeriod).join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  day: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  periods: { flexGrow: 1, flexShrink: 1 },
});
