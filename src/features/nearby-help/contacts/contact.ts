import { z } from 'zod';

import { createRequiredTextSchema, createTextSchema } from '@/core/format';
import { getTranslator } from '@/core/i18n';
import type { RecordOf } from '@/core/sync';

import { toDialString } from '../external-links';

export type Contact = RecordOf<'contacts'>;
export type ContactDetails = Pick<Contact, 'kind' | 'name' | 'phone' | 'address' | 'lat' | 'lng'>;

export const CONTACT_KINDS = ['vet', 'emergency', 'other'] as const;

// E.164 allows 15 digits after the international prefix; a longer entry holds two numbers.
const DIAL_STRING_PATTERN = /^(\+|00)?\d{3,15}$/;

export const contactSchema = z.object({
  dogIds: z.array(z.string()),
  kind: z.enum(CONTACT_KINDS),
  name: createRequiredTextSchema(120),
  phone: createRequiredTextSchema(40).refine((phone) => DIAL_STRING_PATTERN.test(toDialString(phone)), {
    error: () => getTranslator('nearbyHelp')('contacts.invalidPhone'),
  }),
  address: createTextSchema(200).transform((address) => address || null),
});

/** The dog's own vet first, then emergency clinics, then the rest; each kind by name. */
export function sortContacts(contacts: readonly Contact[]): Contact[] {
  return [...contacts].sort(
    (first, second) =>
      CONTACT_KINDS.indexOf(first.kind) - CONTACT_KINDS.indexOf(second.kind) ||
      first.name.localeCompare(second.name),
  );
}
