import type { Translation } from '../translation';

export const errors: Translation<'errors'> = {
  errors: {
    unknown: 'Etwas ist schiefgelaufen. Bitte versuch es noch einmal.',
    network_error: 'Rudel ist nicht erreichbar. Prüf deine Verbindung und versuch es noch einmal.',
    timeout: 'Das dauert zu lange. Prüf deine Verbindung und versuch es noch einmal.',
    server_error: 'Bei uns ist etwas schiefgelaufen. Bitte versuch es noch einmal.',
    storage_failed: 'Das wurde nicht gespeichert. Gib Speicherplatz frei und versuch es noch einmal.',
    dependency_failed: 'Das hängt von einer anderen Änderung ab, die nicht gespeichert wurde.',
    validation_error: 'Einige Angaben sind ungültig.',
    not_found: 'Das gibt es nicht mehr.',
    permission_denied: 'Das darf nur, wem der Hund gehört.',
    throttled: 'Zu viele Versuche. Bitte warte einen Moment.',
    token_expired: 'Bitte melde dich erneut an.',
    device_revoked: 'Dieses Handy wurde abgemeldet.',
    request_too_large: 'Das ist zu groß zum Senden.',
    required: 'Bitte füll dieses Feld aus.',
    blank: 'Bitte füll dieses Feld aus.',
    null: 'Bitte füll dieses Feld aus.',
    invalid: 'Bitte prüf diese Angabe.',
    invalid_choice: 'Bitte wähle eine der Optionen.',
    max_length: 'Das ist zu lang.',
    min_length: 'Das ist zu kurz.',
    max_value: 'Dieser Wert ist zu hoch.',
    min_value: 'Dieser Wert ist zu niedrig.',
  },
};
