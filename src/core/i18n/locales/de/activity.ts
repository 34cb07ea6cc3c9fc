import type { Translation } from '../translation';

export const activity: Translation<'activity'> = {
  title: 'Aktivität',
  changeGoal: 'Tagesziel ändern',
  imported: 'Importiert',
  kinds: { walk: 'Spaziergang', training: 'Training', outing: 'Ausflug' },
  week: {
    current: 'Diese Woche',
    previous: 'Vorherige Woche',
    next: 'Nächste Woche',
    goal: 'Wochenziel',
    ofGoal: 'von {{goalMin}} Min.',
    dayProgress: '{{day}}: {{minutes}} von {{goalMin}} Minuten',
    memberShare: 'Anteil von {{name}} an der Woche',
    emptyCurrent: {
      title: 'Eine neue Woche',
      message: 'Starte einen Spaziergang oder trag mit dem Plus einen früheren nach.',
    },
    emptyPast: {
      title: 'Keine Einträge in dieser Woche',
      message: 'Mit dem Plus kannst du einen Spaziergang nachtragen.',
    },
  },
  streak: {
    days_one: 'Tag {{count}} einer neuen Serie',
    days_other: '{{count}} Tage in Folge',
    none: 'Mit dem Tagesziel beginnt eure Serie',
    homeZoneHint: 'Serien und Challenges zählen die Tage in der Zeitzone, in der {{name}} lebt.',
  },
  entry: {
    addTitle: 'Aktivität eintragen',
    editTitle: 'Aktivität ändern',
    kind: 'Art',
    duration: 'Dauer',
    durationOfDog: 'Dauer für {{name}}',
    distance: 'Strecke',
    distanceOfDog: 'Strecke für {{name}}',
    minuteUnit: 'Min.',
    optional: 'Optional',
    start: 'Beginn',
    note: 'Notiz',
    completeTasks: '{{tasks}} abhaken',
    saved: {
      walk: 'Spaziergang gespeichert',
      training: 'Training gespeichert',
      outing: 'Ausflug gespeichert',
    },
    deleted: 'Aktivität gelöscht',
    confirmDelete: {
      title: 'Diese Aktivität löschen?',
      message: '{{name}} hat sie eingetragen. Sie wird für das ganze Rudel gelöscht.',
    },
  },
  timer: {
    dailyGoal: 'Tagesziel',
    remaining: 'Noch {{minutes}} Min.',
    goalMet: 'Geschafft!',
    dogs: 'Hunde auf diesem Spaziergang',
    start: 'Spaziergang starten',
    startNow: 'Spaziergang jetzt starten',
    since: 'Unterwegs seit {{time}}',
    walkingWith: 'Gassi mit {{names}}',
    finish: 'Spaziergang beenden',
    finishShort: 'Beenden',
    saved: '{{duration}} Gassi gespeichert',
    savedWithTasks: '{{duration}} gespeichert, {{tasks}} abgehakt',
    discard: 'Spaziergang verwerfen',
    confirmDiscard: {
      title: 'Spaziergang verwerfen?',
      message: 'Der Timer stoppt, und es wird nichts eingetragen.',
      keep: 'Weitergehen',
    },
    endTime: {
      title: 'Wann wart ihr zurück?',
      message: 'Der Timer läuft seit über 6 Stunden. Beginn: {{start}}.',
      label: 'Ende',
      duration: 'Dauer: {{duration}}',
      save: 'Spaziergang speichern',
      beforeStart: 'Wähle eine Zeit nach dem Beginn.',
      inFuture: 'Wähle eine Zeit, die schon vorbei ist.',
      tooLong: 'Ein Spaziergang kann höchstens 24 Stunden dauern.',
    },
  },
  health: {
    title: 'Gesundheitsdaten',
    connect: 'Verbinden',
    disconnect: 'Verbindung trennen',
    statuses: {
      unavailable: 'Nicht verfügbar',
      disconnected: 'Nicht verbunden',
      denied: 'Kein Zugriff',
      failed: 'Nicht lesbar',
      connected: 'Verbunden',
    },
    notices: {
      unavailable: {
        title: 'Keine Gesundheitsdaten auf diesem Gerät',
        message:
          'Rudel liest Schritte und Workouts aus Apple Health oder Health Connect. Beides ist hier nicht verfügbar.',
      },
      disconnected: {
        title: 'Deine Workouts zählen mit',
        message:
          'Sieh deine Schritte neben der Woche deines Hundes und übernimm Workouts als Spaziergänge. Nichts verlässt dein Handy, bevor du es einem Hund zuordnest.',
      },
      denied: {
        title: 'Kein Zugriff auf Gesundheitsdaten',
        message:
          'Erlaube Rudel in den Einstellungen deines Handys, Schritte und Workouts zu lesen. Alles andere funktioniert auch ohne.',
      },
      failed: {
        title: 'Gesundheitsdaten nicht lesbar',
        message: 'Dein Handy hat nicht geantwortet. Bitte versuch es noch einmal.',
      },
      connected: {
        title: 'Verbunden',
        message:
          'Deine Schritte und Workouts siehst du bei jedem Hund unter „Aktivität“. Zugeordnete Workouts bleiben, wenn du die Verbindung trennst.',
      },
    },
    steps: 'Deine Schritte: {{total}}',
    import: 'Workouts importieren',
    importHint: 'Von deinem Handy oder deiner Uhr',
    workouts: 'Deine Workouts',
    workoutCount_one: '{{count}} Workout auf deinem Handy',
    workoutCount_other: '{{count}} Workouts auf deinem Handy',
    assignHint_one: 'Ordne es einem Hund zu',
    assignHint_other: 'Ordne sie einem Hund zu',
    workoutKinds: {
      walking: 'Gehen',
      running: 'Laufen',
      hiking: 'Wandern',
      cycling: 'Radfahren',
      other: 'Workout',
    },
    overlaps: {
      walk: 'Zeitgleich mit Spaziergang um {{time}}',
      training: 'Zeitgleich mit Training um {{time}}',
      outing: 'Zeitgleich mit Ausflug um {{time}}',
    },
    privacy: 'Dein Rudel sieht nur die Workouts, die du zuordnest.',
    choose: 'Workouts auswählen',
    assign_one: '{{count}} Workout zuordnen',
    assign_other: '{{count}} Workouts zuordnen',
    assigned_one: 'Workout zugeordnet',
    assigned_other: '{{count}} Workouts zugeordnet',
    noWorkouts: {
      title: 'Keine neuen Workouts',
      allAssigned: 'Alle Workouts der letzten {{dayCount}} Tage sind zugeordnet.',
      noneFound:
        'Rudel hat in den letzten {{dayCount}} Tagen keines gefunden. Falls du eines aufgezeichnet hast, prüfe, ob Rudel Workouts lesen darf.',
    },
  },
  errors: {
    too_fast: 'Das ist zu weit für diese Dauer.',
    sample_already_imported: 'Dieses Workout ist dem Hund schon zugeordnet.',
  },
};
