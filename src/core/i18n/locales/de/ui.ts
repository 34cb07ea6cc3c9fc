import type { Translation } from '../translation';

export const ui: Translation<'ui'> = {
  loading: 'Wird geladen',
  loadFailed: 'Laden fehlgeschlagen',
  openSettings: 'Einstellungen öffnen',
  optional: 'optional',
  date: 'Datum',
  time: 'Uhrzeit',
  chooseDate: 'Datum wählen',
  useDate: 'Dieses Datum übernehmen',
  clearField: '{{label}} leeren',
  discardChanges: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben werden nicht gespeichert.',
    keepEditing: 'Weiter bearbeiten',
  },
  tabs: { dogs: 'Hunde', calendar: 'Kalender', nearbyHelp: 'Tierärzte', settings: 'Einstellungen' },
  crash: {
    title: 'Da ist etwas schiefgelaufen',
    message: 'Alles, was du gespeichert hast, ist noch da.',
    goHome: 'Zurück zu deinen Hunden',
  },
  notFound: {
    title: 'Dieser Link führt ins Leere',
    message: 'Vielleicht ist er unvollständig oder veraltet.',
  },
};
