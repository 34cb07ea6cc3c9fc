import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { GroupedList, Row, Sheet, StackScreen, Text } from '@/ui';

import packageLicences from './package-licences.json';

interface Licence {
  id: string;
  licence: string;
  text: string;
}

const PACKAGES: Licence[] = packageLicences
  .flatMap(({ packageNames, licence, text }) => packageNames.map((id) => ({ id, licence, text })))
  .sort((first, second) => (first.id < second.id ? -1 : 1));

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const [selected, setSelected] = useState<Licence | null>(null);
  const dataSources: Licence[] = [
    { id: 'GeoNames', licence: 'CC BY 4.0', text: t('licences.geoNames') },
    { id: 'OpenStreetMap', licence: 'ODbL 1.0', text: t('licences.openStreetMap') },
  ];
  return (
    <StackScreen title={t('licences.title')} fallbackHref="/settings" isScrollable={false}>
      <GroupedList
        sections={[
          { key: 'data', title: t('licences.data'), items: dataSources },
          { key: 'packages', title: t('licences.software'), items: PACKAGES },
        ]}
        renderRow={(item) => (
          <Row title={item.id} subtitle={item.licence} onPress={() => setSelected(item)} />
        )}
      />
      {selected && (
        <Sheet title={selected.id} onClose={() => setSelected(null)}>
          <Text variant="caption" selectable>
            {selected.text}
          </Text>
        </Sheet>
      )}
    </StackScreen>
  );
}
