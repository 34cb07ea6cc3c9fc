import type { Translation } from '../translation';

export const calendar: Translation<'calendar'> = {
  showDayView: 'Tagesansicht zeigen',
  showMonthView: 'Monatsansicht zeigen',
  addTask: 'Aufgabe hinzufügen',
  previous: { month: 'Vorheriger Monat', day: 'Vorherige Woche' },
  next: { month: 'Nächster Monat', day: 'Nächste Woche' },
  filters: 'Filter',
  allDogs: 'Alle Hunde',
  chooseDogs: 'Hunde anzeigen',
  dogFilterLabel: 'Hundefilter: {{dogs}}',
  todayHeading: 'Heute, {{date}}',
  dayParts: { allDay: 'Ganztägig', morning: 'Vormittag', afternoon: 'Nachmittag', evening: 'Abend' },
  vetVisit: 'Tierarztbesuch {{time}}',
  routineDue: 'Wieder fällig',
  vaccinationDue: 'Impfung fällig',
  empty: {
    past: 'An diesem Tag wurde nichts eingetragen',
    future: 'Nichts geplant',
    beyondHorizon: 'Noch keine einmaligen Aufgaben',
    filtered: 'Nichts passt zu deinen Filtern',
    showAll: 'Alles anzeigen',
  },
  beyondHorizon: 'Routinen und Medikamente erscheinen {{days}} Tage im Voraus.',
  noDogs: {
    title: 'Ohne Hund keine Termine',
    message: 'Füge deinen Hund hinzu, dann siehst du hier Mahlzeiten, Medikamente und Termine.',
    add: 'Hund hinzufügen',
  },
};
