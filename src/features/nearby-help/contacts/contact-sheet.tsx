import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import type { z } from 'zod';

import { useTranslation } from '@/core/i18n';
import { createId } from '@/core/id';
import { buildCreateWrite, buildDeleteWrite, buildUpdateWrite, useDogs, useSubmitWrites } from '@/core/sync';
import { DogSelector } from '@/features/dogs';
import { useUndoableWrites } from '@/features/sync-status';
import { FormChoiceField, FormSheet, FormTextField, requestConfirmation, showToast, useZodForm } from '@/ui';

import { CONTACT_KINDS, contactSchema, type Contact, type ContactDetails } from './contact';

const EMPTY_DETAILS: ContactDetails = {
  kind: 'vet',
  name: '',
  phone: '',
  address: null,
  lat: null,
  lng: null,
};

export interface ContactSheetProps {
  /** Preselects this dog for a new contact, instead of all dogs. */
  dogId?: string;
  /** The contact to edit. */
  contact?: Contact;
  /** Prefills a new contact. */
  details?: ContactDetails;
  onClose: () => void;
}

export function ContactSheet({ dogId, contact, details, onClose }: ContactSheetProps): ReactElement {
  const { t } = useTranslation(['nearbyHelp', 'common']);
  const submitWrites = useSubmitWrites();
  const runWrites = useUndoableWrites();
  const dogs = useDogs();
  const initial = contact ?? details ?? EMPTY_DETAILS;
  const form = useZodForm(contactSchema, {
    dogIds: dogId ? [dogId] : dogs.map((dog) => dog.id),
    kind: initial.kind,
    name: initial.name,
    phone: initial.phone,
    address: initial.address ?? '',
  });

  async function saveContact({
    dogIds: selectedIds,
    ...values
  }: z.output<typeof contactSchema>): Promise<void> {
    // The coordinates belong to the initial address.
    const { lat, lng } = values.address === initial.address ? initial : EMPTY_DETAILS;
    const fields = { ...values, lat, lng };
    const options = { collection: 'contacts', label: values.name } as const;
    if (contact) {
      await submitWrites(buildUpdateWrite({ ...options, record: contact, changes: fields }));
      return;
    }
    const created_at = new Date().toISOString();
    const records = selectedIds.map((dog_id) => ({ ...fields, id: createId(), dog_id, created_at }));
    await submitWrites(...records.map((record) => buildCreateWrite({ ...options, record })));
    showToast({ message: t('contacts.saved', { name: values.name }) });
  }

  async function deleteContact(record: Contact): Promise<void> {
    const { name } = record;
    const isConfirmed = await requestConfirmation({
      title: t('contacts.deleteTitle', { name }),
      message: t('contacts.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onClose();
      const writes = [buildDeleteWrite({ collection: 'contacts', record, label: name })];
      await runWrites({ writes, message: t('contacts.deleted', { name }) });
    }
  }

  return (
    <FormSheet
      title={t(contact ? 'contacts.edit' : 'contacts.add')}
      form={form}
      onSubmit={saveContact}
      onClose={onClose}
      onDelete={contact && (() => void deleteContact(contact))}
    >
      {!contact && (
        <Controller
          control={form.control}
          name="dogIds"
          render={({ field }) => <DogSelector value={field.value} onChange={field.onChange} />}
        />
      )}
      <FormChoiceField
        control={form.control}
        name="kind"
        label={t('contacts.kind')}
        options={CONTACT_KINDS.map((value) => ({ value, label: t(`contactKinds.${value}`) }))}
      />
      <FormTextField control={form.control} name="name" label={t('contacts.name')} autoCapitalize="words" />
      <FormTextField control={form.control} name="phone" label={t('phone')} inputMode="tel" />
      <FormTextField control={form.control} name="address" label={t('contacts.address')} isOptional />
    </FormSheet>
  );
}
