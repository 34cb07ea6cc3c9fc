export { AddMedicationButton } from './add-medication-button';
export { selectCurrentMedications, type Medication } from './courses';
export { MedGivenSheet } from './med-given-sheet';
export { MedicationScreen } from './medication-screen';
export { describeMedicationSchedule } from './medication-text';
export { MedicationsTab } from './medications-tab';
