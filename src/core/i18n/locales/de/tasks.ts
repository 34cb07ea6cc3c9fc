import type { Translation } from '../translation';

export const tasks: Translation<'tasks'> = {
  title: 'Aufgabe',
  categories: {
    feeding: 'Fütterung',
    medication: 'Medikamente',
    appointment: 'Termine',
    prevention: 'Vorsorge',
    activity: 'Aktivität',
    other: 'Sonstiges',
  },
  statuses: {
    open: 'Offen',
    overdue: 'Überfällig',
    missed: 'Verpasst',
    done: 'Erledigt',
    skipped: 'Ausgelassen',
  },
  doneBy: 'Erledigt von {{name}}',
  skippedBy: 'Ausgelassen von {{name}}',
  doseCount: '{{count}}-mal gegeben',
  homeTime: '{{time}} zu Hause',
  allDay: 'Ganztägig',
  due: 'Fällig',
  dose: 'Dosis',
  history: 'Verlauf',
  markDone: 'Als erledigt markieren',
  skip: 'Auslassen',
  undoLabel: 'Rückgängig: {{entry}}',
  doubleDose:
    'Diese Dosis wurde {{count}}-mal eingetragen. Klärt miteinander, ob sie wirklich mehrfach gegeben wurde.',
  toasts: {
    done: '{{title}} erledigt',
    skipped: '{{title}} ausgelassen',
    undone: '{{title}}: Eintrag entfernt',
  },
  confirmEarly: {
    title: 'Schon als erledigt markieren?',
    message: '{{title}} ist noch nicht fällig: {{due}}.',
  },
  confirmUndo: {
    title: 'Eintrag von {{name}} entfernen?',
  },
  unavailable: {
    title: 'Diese Aufgabe gibt es nicht mehr',
    message: 'Sie wurde gelöscht, oder ihre Routine hat sich geändert.',
    openDog: 'Heutige Aufgaben anzeigen',
  },
  errors: { task_already_done: 'Schon erledigt von {{name}}' },
};
