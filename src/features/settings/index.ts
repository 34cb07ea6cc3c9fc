export { DeleteAccountScreen } from './delete-account-screen';
export { DevicesScreen } from './devices-screen';
export { LicencesScreen } from './licences/licences-screen';
export { PasskeysScreen } from './passkeys-screen';
export { PlanScreen } from './plan/plan-screen';
export { PrivacyScreen } from './privacy-screen';
export { SettingsScreen } from './settings-screen';
