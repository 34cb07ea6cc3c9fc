import Constants from 'expo-constants';
import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { DevicesIcon } from 'phosphor-react-native/src/icons/Devices';
import { FingerprintIcon } from 'phosphor-react-native/src/icons/Fingerprint';
import { ScrollIcon } from 'phosphor-react-native/src/icons/Scroll';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactElement } from 'react';

import { useCurrentUser, useSessionActions } from '@/core/auth';
import { useTranslation } from '@/core/i18n';
import { useUnsentWriteCount } from '@/core/sync';
import { HealthConnectionRow } from '@/features/activity';
import { SyncBanner } from '@/features/sync-status';
import { Avatar, requestConfirmation, Row, RowGroup, Section, TabScreen, Text, useIsLargeText } from '@/ui';

import { DisplayNameSheet } from './display-name-sheet';
import { ExportRow } from './export-row';
import { usePlan } from './plan/use-plan';
import { useRefreshUser } from './use-refresh-user';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { plan } = usePlan();
  return (
    <TabScreen title={t('title')} banner={<SyncBanner />}>
      <ProfileCard />
      <Section title={t('sections.phone')}>
        <RowGroup>
          <Row
            icon={BellIcon}
            tone="feeding"
            title={t('notifications')}
            onPress={() => router.push('/settings/notifications')}
          />
          <HealthConnectionRow />
        </RowGroup>
      </Section>
      <Section title={t('sections.account')}>
        <RowGroup>
          <Row
            icon={FingerprintIcon}
            title={t('passkeys.title')}
            onPress={() => router.push('/settings/passkeys')}
          />
          <Row
            icon={DevicesIcon}
            tone="appointment"
            title={t('devices.title')}
            onPress={() => router.push('/settings/devices')}
          />
          <Row
            icon={SparkleIcon}
            tone="medication"
            title={t('plan.title')}
            value={t(`plan.names.${plan}`)}
            onPress={() => router.push('/settings/plan')}
          />
          <ExportRow />
        </RowGroup>
      </Section>
      <RowGroup>
        <Row
          icon={ShieldCheckIcon}
          tone="other"
          title={t('privacy.title')}
          onPress={() => router.push('/privacy')}
        />
        <Row
          icon={ScrollIcon}
          tone="other"
          title={t('licences.title')}
          onPress={() => router.push('/settings/licences')}
        />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
        <Row
          icon={TrashIcon}
          title={t('deletion.title')}
          isDestructive
          onPress={() => router.push('/settings/delete-account')}
        />
      </RowGroup>
      <Text variant="caption" color="muted" align="center">
        {`Rudel ${Constants.expoConfig?.version ?? ''}`}
      </Text>
    </TabScreen>
  );
}

function ProfileCard(): ReactElement {
  const user = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);
  const isLargeText = useIsLargeText();
  useRefreshUser();
  return (
    <>
      <RowGroup>
        <Row
          leading={!isLargeText && <Avatar name={user.display_name} size={56} />}
          title={user.display_name}
          subtitle={user.email}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      {isEditing && <DisplayNameSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

function SignOutRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { signOut } = useSessionActions();
  const unsentCount = useUnsentWriteCount();

  async function confirmSignOut(): Promise<void> {
    const hasUnsentWrites = unsentCount > 0;
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message: hasUnsentWrites ? t('signOut.unsent', { count: unsentCount }) : t('signOut.message'),
      confirmLabel: t(hasUnsentWrites ? 'signOut.discardAndConfirm' : 'signOut.action'),
      isDestructive: hasUnsentWrites,
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <Row icon={SignOutIcon} tone="other" title={t('signOut.action')} onPress={() => void confirmSignOut()} />
  );
}
