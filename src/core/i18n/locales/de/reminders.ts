import type { Translation } from '../translation';

export const reminders: Translation<'reminders'> = {
  channels: { medication: 'Medikamente', tasks: 'Weitere Erinnerungen', pack: 'Neues aus deinem Rudel' },
};
