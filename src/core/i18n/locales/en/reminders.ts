export const reminders = {
  channels: { medication: 'Medication', tasks: 'Other reminders', pack: 'Updates from your pack' },
  bodies: {
    allDay: 'Due today. Check whether someone has already done it.',
    appointment: 'Today at {{time}}. Check whether anything has changed.',
    dose: 'Due at {{time}}. Check first whether someone has already given it.',
    doseFollowUp: 'The {{time}} dose may still be open. Check whether someone has given it.',
    task: 'Due at {{time}}. Check whether someone has already done it.',
  },
  overflow: { title: 'A task is due', body: 'Open Rudel to see it and to keep your reminders coming.' },
  prompt: {
    title: 'Never miss a meal or a dose',
    message: 'Rudel can remind you when something is due and tell you when someone else has done it.',
    allow: 'Turn on reminders',
    dismiss: 'Not now',
  },
  denied: {
    title: 'Notifications are off',
    message: 'Allow them in your phone’s settings, or Rudel cannot remind you of meals and medication.',
  },
  exactAlarms: {
    title: 'Punctual reminders',
    message: 'Allow “Alarms & reminders” for Rudel, or they can be up to an hour late.',
    allow: 'Allow',
  },
  settings: {
    title: 'Notifications',
    reminders: 'Reminders',
    appointmentHint: 'One hour ahead',
    medicationHint: 'Again after 30 minutes',
    pack: 'Pack',
    taskDone: 'Tasks done by others',
    taskDoneHint: 'A possible double dose is always reported',
  },
  quietHours: {
    title: 'Quiet hours',
    isEnabled: 'Pause reminders',
    isEnabledHint: 'They arrive afterwards, except those from the day before',
    start: 'From',
    end: 'Until',
    emptyRange: 'Choose an end that differs from the start.',
    isMedicationExempt: 'Allow medication reminders',
  },
} as const;
