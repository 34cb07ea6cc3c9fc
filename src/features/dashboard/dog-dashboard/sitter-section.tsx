import { router } from 'expo-router';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';

import { useCurrentUser } from '@/core/auth';
import { formatDate } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useRecords, type Dog } from '@/core/sync';
import { Row, RowGroup, Section } from '@/ui';

/** Shows the dog's health facts and the last day to a member who has an `ends_on`. */
export function SitterSection({ dog }: { dog: Dog }): ReactElement | null {
  const { t } = useTranslation(['dashboard', 'dogs']);
  const user = useCurrentUser();
  const endsOn = useRecords('members', dog.id).find(({ user_id }) => user_id === user.id)?.ends_on;
  if (!endsOn) {
    return null;
  }
  const facts = [
    { name: 'allergies', icon: WarningIcon, tone: 'danger', text: dog.allergies.join(', ') },
    { name: 'conditions', icon: HeartbeatIcon, tone: 'medication', text: dog.conditions.join(', ') },
    { name: 'emergencyContact', icon: PhoneIcon, tone: 'primary', text: dog.emergency_contact },
  ] as const;
  return (
    <Section title={t('sitter.title')}>
      <RowGroup>
        {facts
          .filter(({ text }) => text)
          .map(({ name, icon, tone, text }) => (
            <Row
              key={name}
              icon={icon}
              tone={tone}
              title={t(`dogs:form.${name}`)}
              subtitle={text}
              onPress={() => router.push(`/dogs/${dog.id}/pass`)}
            />
          ))}
        <Row
          icon={CalendarCheckIcon}
          tone="appointment"
          title={t('sitter.lastDay')}
          subtitle={formatDate(endsOn, 'weekdayDayMonth')}
        />
      </RowGroup>
    </Section>
  );
}
