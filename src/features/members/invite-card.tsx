import { setStringAsync } from 'expo-clipboard';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import type { ReactElement } from 'react';

import { formatDate, joinDetails } from '@/core/format';
import { getTranslator, useTranslation } from '@/core/i18n';
import { useServices } from '@/core/services';
import { CodeCells } from '@/features/auth';
import { Button, Card, Row, showErrorToast, showToast, Text } from '@/ui';

import { useDogNames } from './use-dog-names';
import type { Invite } from './use-invites';

function describeValidity({ ends_on, expires_at }: Invite): string {
  const t = getTranslator('members');
  // A sitter's invite can expire at midnight, which belongs to the following day.
  const lastValidInstant = new Date(Date.parse(expires_at) - 1);
  return joinDetails([
    ends_on ? t('invite.forSitter', { date: formatDate(ends_on, 'dayMonth') }) : t('invite.forOnePerson'),
    t('invite.validUntil', { date: formatDate(lastValidInstant, 'dayMonth') }),
  ]);
}

export function InviteRow({ invite, onPress }: { invite: Invite; onPress: () => void }): ReactElement {
  const dogNames = useDogNames(invite.dog_ids);
  return (
    <Row
      icon={TicketIcon}
      tone="other"
      title={invite.code}
      subtitle={joinDetails([invite.dog_ids.length > 1 && dogNames, describeValidity(invite)])}
      onPress={onPress}
    />
  );
}

export function InviteCard({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation('members');
  const dogNames = useDogNames(invite.dog_ids);
  const { sharing } = useServices();
  const { code, url } = invite;

  function shareLink(): void {
    sharing.shareText(t('invite.shareText', { dog: dogNames, code, url })).catch(showErrorToast);
  }

  function copyCode(): void {
    setStringAsync(code).then(() => showToast({ message: t('invite.copied') }), showErrorToast);
  }

  return (
    <Card>
      <CodeCells code={code} label={t('invite.code')} />
      {invite.dog_ids.length > 1 && (
        <Text variant="rowTitle" align="center">
          {dogNames}
        </Text>
      )}
      <Text variant="caption" color="muted" align="center">
        {describeValidity(invite)}
      </Text>
      <Button icon={ExportIcon} label={t('invite.share')} onPress={shareLink} />
      <Button variant="secondary" icon={CopyIcon} label={t('invite.copy')} onPress={copyCode} />
    </Card>
  );
}
