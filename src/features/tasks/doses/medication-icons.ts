import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { EyedropperIcon } from 'phosphor-react-native/src/icons/Eyedropper';
import { FirstAidKitIcon } from 'phosphor-react-native/src/icons/FirstAidKit';
import { JarIcon } from 'phosphor-react-native/src/icons/Jar';
import { PillIcon } from 'phosphor-react-native/src/icons/Pill';
import { SyringeIcon } from 'phosphor-react-native/src/icons/Syringe';

import type { RecordOf } from '@/core/sync';
import type { Icon } from '@/ui';

type MedicationForm = RecordOf<'medications'>['form'];

export const FORM_ICONS: Record<MedicationForm, Icon> = {
  tablet: PillIcon,
  injection: SyringeIcon,
  drops: EyedropperIcon,
  liquid: DropIcon,
  ointment: JarIcon,
  other: FirstAidKitIcon,
};

export const MEDICATION_FORMS = Object.keys(FORM_ICONS) as MedicationForm[];
