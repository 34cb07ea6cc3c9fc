import { setStringAsync } from 'expo-clipboard';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactElement } from 'react';

import { formatDate, joinDetails } from '@/core/format';
import { getTranslator, useTranslation } from '@/core/i18n';
import { useServices } from '@/core/services';
import { CodeCells, showErrorToast } from '@/features/auth';
import { Button, Card, showToast, Text } from '@/ui';

import type { Invite } from './use-invites';

export function describeInvite({ ends_on, expires_at }: Invite): string {
  const t = getTranslator('members');
  // A sitter's invite can expire at midnight, which belongs to the following day.
  const lastValidInstant = new Date(Date.parse(expires_at) - 1);
  return joinDetails([
    ends_on ? t('invite.forSitter', { date: formatDate(ends_on, 'dayMonth') }) : t('invite.forOnePerson'),
    t('invite.validUntil', { date: formatDate(lastValidInstant, 'dayMonth') }),
  ]);
}

interface InviteCardProps {
  invite: Invite;
  dogName: string;
}

export function InviteCard({ invite, dogName }: InviteCardProps): ReactElement {
  const { t } = useTranslation('members');
  const { sharing } = useServices();
  const { code, url } = invite;

  function shareLink(): void {
    sharing.shareText(t('invite.shareText', { dog: dogName, code, url })).catch(showErrorToast);
  }

  function copyCode(): void {
    setStringAsync(code).then(() => showToast({ message: t('invite.copied') }), showErrorToast);
  }

  return (
    <Card>
      <CodeCells code={code} label={t('invite.code')} />
      <Text variant="caption" color="muted" align="center">
        {describeInvite(invite)}
      </Text>
      <Button icon={ExportIcon} label={t('invite.share')} onPress={shareLink} />
      <Button variant="secondary" icon={CopyIcon} label={t('invite.copy')} onPress={copyCode} />
    </Card>
  );
}
