import type { Translation } from '../translation';

export const syncStatus: Translation<'syncStatus'> = {
  offline: 'Offline',
  waiting_one: '{{count}} Änderung wartet',
  waiting_other: '{{count}} Änderungen warten',
  offlineNote: 'Dieses Handy wurde {{timeAgo}} synchronisiert.',
  retry: 'Wiederholen',
  connecting: 'Verbinde …',
  expired: 'Synchronisierung pausiert',
  signInAgain: 'Neu anmelden',
  failed_one: '{{count}} Änderung wurde nicht gespeichert',
  failed_other: '{{count}} Änderungen wurden nicht gespeichert',
  review: 'Ansehen',
  olderEntriesFailed: 'Ältere Einträge konnten nicht geladen werden.',
  notice: '{{label}}: {{message}}',
  notSaved: '„{{label}}“ wurde nicht gespeichert. {{message}}',
  firstSyncFailed: 'Deine Hunde erscheinen, sobald Rudel wieder erreichbar ist.',
  failedWrites: {
    title: 'Nicht gespeichert',
    emptyTitle: 'Alles gespeichert',
    emptyMessage: 'Hier gibt es nichts zu tun.',
    waitingMessage: 'Rudel sendet wartende Änderungen von selbst, sobald es geht.',
    retryLabel: '{{label}} wiederholen',
    discardLabel: '{{label}} verwerfen',
    discardTitle: '„{{label}}“ verwerfen?',
    discardMessage: 'Die Änderung geht verloren, ebenso alles, was von ihr abhängt.',
  },
};
