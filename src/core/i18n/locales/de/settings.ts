import type { Translation } from '../translation';

export const settings: Translation<'settings'> = {
  title: 'Einstellungen',
  sections: { phone: 'Dieses Handy', account: 'Konto' },
  changeName: 'Namen ändern',
  notifications: 'Mitteilungen',
  unnamedDevice: 'Handy',
  lastUsedOn: 'Zuletzt am {{date}}',
  passkeys: {
    title: 'Passkeys',
    empty: 'Noch kein Passkey',
    unsupported: 'Dieses Handy unterstützt keine Passkeys. Codes per E-Mail gehen immer.',
    createdOn: 'Erstellt am {{date}}',
    removeLabel: 'Passkey von {{name}} entfernen',
    removeTitle: 'Diesen Passkey entfernen?',
    removeMessage: 'Du kannst dich dann nicht mehr damit anmelden. Codes per E-Mail gehen weiterhin.',
    removed: 'Passkey entfernt',
  },
  devices: {
    title: 'Geräte',
    others: 'Andere Geräte',
    noOthers: 'Du bist sonst nirgends angemeldet.',
    signedInOn: 'Angemeldet am {{date}}',
    signOutLabel: '{{name}} abmelden',
    signOutTitle: '{{name}} abmelden?',
    signOutMessage:
      'Das Gerät verliert sofort den Zugriff. Bei der nächsten Verbindung werden deine Hunde davon entfernt, samt noch nicht synchronisierter Einträge.',
    signedOut: '{{name}} wurde abgemeldet',
  },
  plan: {
    title: 'Tarif',
    names: { free: 'Kostenlos', supporter: 'Förderabo' },
    summaries: { free: 'Alle Funktionen sind enthalten.', supporter: 'Danke, dass du Rudel unterstützt.' },
    features: {
      pack: 'Bis zu 10 Personen pro Hund',
      health: 'Gesundheitsakte und Klinikpass',
      offline: 'Erinnerungen und Einträge, auch offline',
      export: 'Jederzeit ein Export deiner Daten',
    },
    statuses: {
      slow: 'Der Store antwortet gerade langsam. Das ist dein zuletzt bekannter Tarif.',
      unavailable: 'Der Store ist nicht verfügbar. Du nutzt den kostenlosen Tarif.',
      declined: 'Der Store hat die Anfrage abgelehnt. Du bleibst im kostenlosen Tarif.',
    },
    purchase: 'Rudel unterstützen',
    restore: 'Käufe wiederherstellen',
    restored: 'Dein Tarif ist aktuell',
  },
  export: { title: 'Daten exportieren', subtitle: 'Alle Einträge und Dateien als ZIP' },
  licences: {
    title: 'Lizenzen',
    data: 'Daten',
    software: 'Software und Schriften',
    geoNames:
      'Die Ortsnamen stammen von GeoNames (geonames.org), unter der Lizenz Creative Commons Namensnennung 4.0.',
    openStreetMap:
      'Praxisdaten © OpenStreetMap-Mitwirkende, unter der Open Database License (openstreetmap.org/copyright).',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message: 'Deine Hunde und Erinnerungen werden von diesem Handy entfernt. In deinem Konto bleiben sie.',
    unsent_one:
      '{{count}} Änderung ist noch nicht synchronisiert und geht verloren. Geh zuerst online, um sie zu behalten.',
    unsent_other:
      '{{count}} Änderungen sind noch nicht synchronisiert und gehen verloren. Geh zuerst online, um sie zu behalten.',
    discardAndConfirm: 'Trotzdem abmelden',
  },
  deletion: {
    title: 'Konto löschen',
    warning:
      'Das löscht dein Konto samt Passkeys und meldet alle deine Geräte ab. Es lässt sich nicht rückgängig machen.',
    ownedDogs: 'Wird mitgelöscht',
    recordsAreDeleted: 'Mit allen Einträgen, Fotos und Dokumenten',
    membersLoseDog_one: 'Auch {{names}} würde {{dog}} und alle Einträge verlieren.',
    membersLoseDog_other: 'Auch {{names}} würden {{dog}} und alle Einträge verlieren.',
    transferTo: '{{dog}} an {{name}} übertragen',
    sharedDogs: 'Was bleibt',
    entriesStay:
      'Deine Einträge für {{dogs}} bleiben erhalten. Statt deines Namens steht dort „Ehemaliges Mitglied“.',
    keepCopy: 'Kopie behalten',
    confirmTitle: 'Endgültig löschen?',
    summary: 'Dein Konto lässt sich danach nicht wiederherstellen.',
    summaryWithDogs: 'Dein Konto und alle Daten von {{dogs}} lassen sich danach nicht wiederherstellen.',
    word: 'LÖSCHEN',
    typeWord: 'Tippe {{word}} zur Bestätigung',
    confirm: 'Endgültig löschen',
    done: 'Dein Konto wurde gelöscht',
  },
  errors: {
    export_failed:
      'Der Export wurde nicht fertig. Prüf Verbindung und freien Speicher und versuch es noch mal.',
  },
};
