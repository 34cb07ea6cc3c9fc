import type { Translation } from '../translation';

export const settings: Translation<'settings'> = {
  title: 'Einstellungen',
  sections: { phone: 'Dieses Handy', account: 'Konto' },
  changeName: 'Namen ändern',
  notifications: 'Mitteilungen',
  unnamedDevice: 'Handy',
  lastUsedOn: 'Zuletzt genutzt am {{date}}',
  passkeys: {
    title: 'Passkeys',
    empty: 'Noch kein Passkey',
    unsupported: 'Dieses Handy unterstützt keine Passkeys. Codes per E-Mail gehen immer.',
    unavailable: 'Keine Passkeys',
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
      health: 'Gesundheits\u00adakte und Klinikpass',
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
  privacy: {
    title: 'Datenschutz',
    summary:
      'Rudel speichert, was ihr braucht, um euch gemeinsam um einen Hund zu kümmern. Die App zeigt keine Werbung und verfolgt dich nicht in anderen Apps.',
    openPolicy: 'Zur Datenschutz\u00aderklärung',
    topics: {
      account: {
        title: 'Dein Konto',
        text: 'Der Server speichert deine E-Mail-Adresse, deinen Namen, deine Sprache und den öffentlichen Teil deiner Passkeys. Per E-Mail verschickt er nur Anmeldecodes.\n\nZu jedem Handy speichert er dessen Namen, die Zeit der Anmeldung und der letzten Nutzung sowie eine Kennung von Apple oder Google für Mitteilungen. Damit niemand Codes errät, zählt er Versuche unter einem Hashwert deiner IP-Adresse.',
      },
      dogs: {
        title: 'Deine Hunde',
        text: 'Alles, was du für einen Hund einträgst, liegt auf dem Server, auch Fotos, Dokumente und Kontakte. Aus Fotos werden die Standortdaten entfernt, bevor sie dein Handy verlassen.\n\nAlle im Rudel des Hundes können das sehen und exportieren, ebenso deinen Namen und was du wann erledigt hast. Deine E-Mail-Adresse sehen sie nicht. Wer einen deiner Einladungscodes hat, sieht deinen Namen und die der Hunde und kann beitreten.',
      },
      health: {
        title: 'Deine Schritte und Workouts',
        text: 'Wenn du Apple Health oder Health Connect verbindest, liest Rudel deine Schritte, deine Workouts und deren Strecke, um sie neben der Woche deines Hundes zu zeigen. Rudel schreibt dort nichts.\n\nDeine Schritte bleiben auf deinem Handy. Ein Workout wird nur übertragen, wenn du es einem Hund zuordnest: Art, Beginn, Dauer, Strecke und Kennung werden dann zu einem Eintrag, den das Rudel sieht.',
      },
      location: {
        title: 'Dein Standort',
        text: 'Rudel nutzt deinen Standort nur für die Suche nach Tierarztpraxen. Dafür geht deine Position, auf etwa 100 m gerundet, oder der eingegebene Ort an den Server und wird dort nicht gespeichert. Die zuletzt gefundenen Praxen und der letzte Ort bleiben auf deinem Handy, bis du dich abmeldest. Rudel zeichnet keine Wege auf.',
      },
      google: {
        title: 'Was an Google geht',
        text: 'Zeigt die Suche eine Karte, erfährt Google Maps deine IP-Adresse und den Ausschnitt der Karte.\n\nNach einem Fehler kann Rudel einen Bericht an Firebase Crashlytics senden. Er enthält technische Angaben zum Fehler und zum Handy sowie eine Kennung der Installation. Angaben zu dir oder deinen Hunden fügt Rudel nicht hinzu.',
      },
      control: {
        title: 'Export und Löschung',
        text: 'Dein Handy behält die Einträge deiner Hunde und die zuletzt gefundenen Praxen, damit du sie offline hast. Beim Abmelden werden sie vom Handy gelöscht.\n\nIn den Einstellungen kannst du deine Daten exportieren oder dein Konto samt deinen eigenen Hunden löschen. Deine Einträge für Hunde anderer bleiben dann ohne deinen Namen erhalten.',
      },
    },
  },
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
    needsConnection: 'Du kannst dein Konto löschen, sobald dieses Handy wieder synchronisiert.',
    keepCopy: 'Kopie behalten',
    confirmTitle: 'Endgültig löschen?',
    summary: 'Dein Konto lässt sich danach nicht wiederherstellen.',
    summaryWithDogs: 'Dein Konto und alle Daten von {{dogs}} lassen sich danach nicht wiederherstellen.',
    word: 'LÖSCHEN',
    typeWord: 'Gib zur Bestätigung {{word}} ein',
    confirm: 'Endgültig löschen',
    done: 'Dein Konto wurde gelöscht',
  },
  errors: {
    export_failed:
      'Der Export wurde nicht abgeschlossen. Prüfe Verbindung und freien Speicher und versuch es noch einmal.',
  },
};
