import type { Translation } from '../translation';

export const reminders: Translation<'reminders'> = {
  channels: { medication: 'Medikamente', tasks: 'Weitere Erinnerungen', pack: 'Neues aus deinem Rudel' },
  bodies: {
    allDay: 'Heute fällig. Schau nach, ob es schon jemand erledigt hat.',
    appointment: 'Beginnt um {{time}}. Schau nach, ob sich etwas geändert hat.',
    appointmentTomorrow: 'Morgen um {{time}}.',
    dose: 'Fällig um {{time}}. Schau erst nach, ob schon jemand die Dosis gegeben hat.',
    doseFollowUp: 'Die Dosis von {{time}} ist vielleicht noch offen. Schau nach, ob sie jemand gegeben hat.',
    task: 'Fällig um {{time}}. Schau nach, ob es schon jemand erledigt hat.',
  },
  vetVisit: 'Tierarztbesuch',
  dosesOff: { message: 'Dieses Handy erinnert dich nicht an Medikamente.', turnOn: 'Einschalten' },
  dogMuted: 'Mitteilungen für {{name}} sind aus.',
  overflow: {
    title: 'Eine Aufgabe ist fällig',
    body: 'Öffne Rudel, um sie zu sehen und weiter erinnert zu werden.',
  },
  prompt: {
    title: 'Nichts mehr vergessen',
    message: 'Rudel erinnert dich, wenn etwas fällig ist, und sagt dir, wenn es jemand anderes erledigt hat.',
    allow: 'Erinnere mich',
    dismiss: 'Jetzt nicht',
  },
  denied: {
    title: 'Mitteilungen sind aus',
    message:
      'Erlaube sie in den Einstellungen deines Handys, damit Rudel dich an Futter und Medikamente erinnern kann.',
  },
  exactAlarms: {
    title: 'Pünktlich erinnern',
    message: 'Erlaube „Wecker und Erinnerungen“, sonst meldet sich Rudel bis zu einer Stunde zu spät.',
    allow: 'Erlauben',
  },
  settings: {
    title: 'Mitteilungen',
    dogs: 'Hunde',
    mutedDogHint: 'Nur eine mögliche doppelte Dosis wird gemeldet',
    reminders: 'Erinnerungen',
    appointmentHint: 'Eine Stunde vorher, Tierarzt\u00adbesuche auch am Vorabend',
    medicationHint: 'Erneut nach 30 Minuten',
    pack: 'Rudel',
    taskDone: 'Von anderen erledigt',
    taskDoneHint: 'Eine mögliche doppelte Dosis wird immer gemeldet',
  },
  quietHours: {
    title: 'Ruhezeit',
    isEnabled: 'Ruhezeit einhalten',
    isEnabledHint: 'Erinnerungen kommen nach der Ruhezeit. Endet sie erst am nächsten Tag, entfallen sie',
    start: 'Von',
    end: 'Bis',
    emptyRange: 'Wähle ein Ende, das sich vom Beginn unterscheidet.',
    isMedicationExempt: 'Trotzdem an Medikamente erinnern',
  },
};
