export { DoseReminderBanner } from './dose-reminder-banner';
export { NotificationSettingsScreen } from './notification-settings-screen';
export { presentPush } from './push-presenter';
export { startPushTokenRegistration } from './push-token';
export { ReminderPromptCard } from './reminder-prompt-card';
export { startReminderScheduler } from './reminder-scheduler';
export { RemindersHost } from './reminders-host';
