import { useQuery } from '@tanstack/react-query';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import type { ReactElement } from 'react';

import { useApi, type Schemas } from '@/core/api';
import { formatDate } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { Row, RowGroup, Section, StackScreen, Text } from '@/ui';

import { QueryContent } from './query-content';
import { RemovableRow } from './removable-row';

const DEVICES_QUERY_KEY = ['devices'];

type Device = Schemas['Device'];

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const api = useApi();
  const query = useQuery({
    queryKey: DEVICES_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me/devices', { signal }),
  });
  return (
    <StackScreen title={t('devices.title')} fallbackHref="/settings">
      <QueryContent query={query}>{(devices) => <DeviceSections devices={devices} />}</QueryContent>
    </StackScreen>
  );
}

function DeviceSections({ devices }: { devices: Device[] }): ReactElement {
  const { t } = useTranslation('settings');
  const currentDevice = devices.find((device) => device.is_current);
  const otherDevices = devices.filter((device) => !device.is_current);
  return (
    <>
      {currentDevice && (
        <Section title={t('sections.phone')}>
          <RowGroup>
            <Row
              icon={DeviceMobileIcon}
              title={currentDevice.name || t('unnamedDevice')}
              subtitle={t('devices.signedInOn', { date: formatDate(currentDevice.created_at) })}
            />
          </RowGroup>
        </Section>
      )}
      <Section title={t('devices.others')}>
        {otherDevices.length === 0 ? (
          <Text color="muted">{t('devices.noOthers')}</Text>
        ) : (
          <RowGroup>
            {otherDevices.map((device) => (
              <OtherDeviceRow key={device.id} device={device} />
            ))}
          </RowGroup>
        )}
      </Section>
    </>
  );
}

function OtherDeviceRow({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation('settings');
  const api = useApi();
  const name = device.name || t('unnamedDevice');

  return (
    <RemovableRow
      icon={DeviceMobileIcon}
      tone="other"
      title={name}
      subtitle={t('lastUsedOn', { date: formatDate(device.last_seen_at) })}
      confirmation={{
        title: t('devices.signOutTitle', { name }),
        message: t('devices.signOutMessage'),
        confirmLabel: t('signOut.action'),
      }}
      buttonAccessibilityLabel={t('devices.signOutLabel', { name })}
      sendRequest={() => api.delete('/me/devices/{id}', { path: { id: device.id } })}
      queryKey={DEVICES_QUERY_KEY}
      successMessage={t('devices.signedOut', { name })}
    />
  );
}
