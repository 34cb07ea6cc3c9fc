import type { Translation } from '../translation';

export const auth: Translation<'auth'> = {
  welcome: {
    headline: 'Gefüttert? Gassi?\nAlle wissen’s.',
    title: 'Registrieren oder anmelden',
    invited: 'Du bist in ein Rudel eingeladen. Gib deine E-Mail-Adresse ein, um beizutreten.',
    email: 'E-Mail-Adresse',
    emailPlaceholder: 'name@example.com',
    invalidEmail: 'Gib eine Adresse wie name@example.com ein.',
    privacy: 'So geht Rudel mit deinen Daten um',
    sendCode: 'Code senden',
  },
  code: {
    title: 'Schau in dein Postfach',
    message: 'Wir haben einen 6-stelligen Code an {{email}} geschickt.',
    label: 'Anmeldecode',
    hint: 'Gilt 10 Minuten. Schau auch im Spam-Ordner nach.',
    checking: 'Wird geprüft',
    resend: 'Code erneut senden',
    resendIn: 'Erneut senden in {{seconds}} s',
    resent: 'Neuer Code gesendet',
  },
  passkey: {
    use: 'Passkey verwenden',
    cancelled: 'Kein Passkey auf diesem Handy? Ein Code per E-Mail geht immer.',
    title: 'Schneller anmelden',
    message:
      'Mit einem Passkey meldest du dich per Gesicht, Fingerabdruck oder Displaysperre an. Codes per E-Mail gehen weiterhin.',
    create: 'Passkey erstellen',
    created: 'Passkey erstellt',
    skip: 'Jetzt nicht',
  },
  name: {
    title: 'Wie heißt du?',
    message: 'Dein Rudel sieht den Namen bei jeder Mahlzeit und jedem Spaziergang, den du einträgst.',
    label: 'Dein Name',
  },
  signInAgain: {
    title: 'Melde dich neu an',
    message:
      'Deine Einträge sind auf diesem Handy sicher. Sie werden synchronisiert, sobald du dich als {{email}} anmeldest.',
  },
  errors: {
    code_incorrect: 'Der Code stimmt nicht. Nimm den neuesten.',
    code_expired: 'Der Code ist abgelaufen. Fordere einen neuen an.',
    code_locked: 'Zu viele Fehlversuche. Fordere einen neuen Code an.',
    email_unavailable:
      'Wir konnten die E-Mail nicht senden. Prüfe die Adresse oder versuch es gleich noch einmal.',
    too_many_attempts: 'Zu viele Versuche. Probier es in {{retry_after_minutes}} Min. wieder.',
    passkey_not_found: 'Kein Passkey für Rudel gefunden. Nimm stattdessen einen Code per E-Mail.',
    passkey_not_created:
      'Es wurde kein Passkey erstellt. Vielleicht hat dieses Handy schon einen, oder ihm fehlt die Displaysperre.',
    passkey_unknown: 'Dieser Passkey wurde aus dem Konto entfernt. Nimm stattdessen einen Code per E-Mail.',
    passkey_of_other_account:
      'Dieser Passkey gehört zu einem anderen Konto. Nimm stattdessen einen Code per E-Mail.',
    passkey_rejected: 'Der Passkey ließ sich nicht prüfen. Bitte versuch es noch einmal.',
    passkey_challenge_expired: 'Das hat zu lange gedauert. Bitte versuch es noch einmal.',
    passkey_limit_reached: 'Du hast schon {{limit}} Passkeys. Entferne zuerst einen.',
  },
};
