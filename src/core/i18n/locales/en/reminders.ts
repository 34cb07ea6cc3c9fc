export const reminders = {
  channels: { medication: 'Medication', tasks: 'Other reminders', pack: 'Updates from your pack' },
} as const;
