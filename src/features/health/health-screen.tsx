import { router, useLocalSearchParams } from 'expo-router';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ComponentType, type ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import type { Dog } from '@/core/sync';
import { DogGuard, DogScreen } from '@/features/dogs';
import { AddMedicationButton, MedicationsTab } from '@/features/medications';
import { SyncBanner } from '@/features/sync-status';
import { Button, IconButton } from '@/ui';

import { AddDocumentSheet } from './documents/add-document-sheet';
import { DocumentsTab } from './documents/documents-tab';
import { HEALTH_TABS, HealthTabs, type HealthTab } from './health-tabs';
import { SymptomSheet } from './symptoms/symptom-sheet';
import { SymptomsTab } from './symptoms/symptoms-tab';
import { VaccinationSheet } from './vaccines/vaccination-sheet';
import { VaccinesTab } from './vaccines/vaccines-tab';
import { VetVisitSheet } from './visits/vet-visit-sheet';
import { VetVisitsTab } from './visits/vet-visits-tab';
import { WeightSheet } from './weight/weight-sheet';
import { WeightTab } from './weight/weight-tab';

type RecordTab = Exclude<HealthTab, 'meds'>;

const LISTS: Record<HealthTab, ComponentType<{ dogId: string }>> = {
  meds: MedicationsTab,
  vaccines: VaccinesTab,
  visits: VetVisitsTab,
  symptoms: SymptomsTab,
  weight: WeightTab,
  documents: DocumentsTab,
};

const ADD_SHEETS: Record<RecordTab, ComponentType<{ dogId: string; onClose: () => void }>> = {
  vaccines: VaccinationSheet,
  visits: VetVisitSheet,
  symptoms: SymptomSheet,
  weight: WeightSheet,
  documents: AddDocumentSheet,
};

export function HealthScreen(): ReactElement {
  return <DogGuard>{(dog) => <HealthRecords dog={dog} />}</DogGuard>;
}

function HealthRecords({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation('health');
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = HEALTH_TABS.find((name) => name === params.tab) ?? 'meds';
  const List = LISTS[tab];
  return (
    <DogScreen
      dog={dog}
      title={t('title')}
      isScrollable={false}
      actions={
        <IconButton
          icon={ExportIcon}
          accessibilityLabel={t('vetReport')}
          onPress={() => router.push(`/dogs/${dog.id}/report`)}
        />
      }
      banner={
        <>
          <SyncBanner />
          <HealthTabs value={tab} onChange={(nextTab) => router.setParams({ tab: nextTab })} />
        </>
      }
      footer={
        tab === 'meds' ? <AddMedicationButton dogId={dog.id} /> : <AddRecordButton dogId={dog.id} tab={tab} />
      }
    >
      <List dogId={dog.id} />
    </DogScreen>
  );
}

function AddRecordButton({ dogId, tab }: { dogId: string; tab: RecordTab }): ReactElement {
  const { t } = useTranslation('health');
  const [isOpen, setIsOpen] = useState(false);
  const AddSheet = ADD_SHEETS[tab];
  return (
    <>
      <Button icon={PlusIcon} label={t(`${tab}.add`)} onPress={() => setIsOpen(true)} />
      {isOpen && <AddSheet dogId={dogId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
