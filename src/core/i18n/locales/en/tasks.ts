export const tasks = {
  title: 'Task',
  categories: {
    feeding: 'Feeding',
    medication: 'Medication',
    appointment: 'Appointments',
    prevention: 'Prevention',
    activity: 'Activity',
    other: 'Other',
  },
  statuses: { open: 'Open', overdue: 'Overdue', missed: 'Missed', done: 'Done', skipped: 'Skipped' },
  doneBy: 'Done by {{name}}',
  skippedBy: 'Skipped by {{name}}',
  doseCount: 'Given {{count}} times',
  homeTime: '{{time}} at home',
  allDay: 'All day',
  due: 'Due',
  dose: 'Dose',
  history: 'History',
  markDone: 'Mark as done',
  skip: 'Skip',
  undoLabel: 'Undo: {{entry}}',
  doubleDose:
    'This dose was recorded {{count}} times. Check with each other whether it was really given more than once.',
  toasts: { done: '{{title}} done', skipped: '{{title}} skipped', undone: '{{title}}: entry removed' },
  confirmEarly: {
    title: 'Mark as done already?',
    message: '{{title}} isn’t due yet: {{due}}.',
  },
  confirmUndo: {
    title: 'Remove the entry of {{name}}?',
  },
  unavailable: {
    title: 'This task is no longer here',
    message: 'It was deleted, or its routine has changed.',
    openDog: 'Show today’s tasks',
  },
  errors: { task_already_done: 'Already done by {{name}}' },
} as const;
