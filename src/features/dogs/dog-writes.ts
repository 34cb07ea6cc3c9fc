import { getTranslator } from '@/core/i18n';
import {
  buildCreateWrite,
  buildDeleteWrite,
  getPhotoApiPath,
  pickChangedFields,
  type Dog,
  type Effect,
  type WriteInput,
} from '@/core/sync';

import type { DogFormValues } from './form/dog-form-schema';
import { diffTextLists } from './form/text-list';

const LIST_FIELDS = ['allergies', 'conditions'] as const;

export function buildCreateDogWrites(
  dogId: string,
  ownerId: string,
  { photo, ...fields }: DogFormValues,
): WriteInput[] {
  const dog: Dog = {
    ...fields,
    id: dogId,
    dog_id: dogId,
    owner_id: ownerId,
    photo_path: null,
    archived_at: null,
    created_at: new Date().toISOString(),
  };
  return [
    buildCreateWrite({ collection: 'dogs', record: dog, label: getLabel('profile', dog) }),
    ...buildPhotoWrites(dog, photo),
  ];
}

/**
 * `originalDog` is the record that the form was filled from. A diff against a newer one would revert what
 * another member changed while the form was open.
 */
export function buildUpdateDogWrites(originalDog: Dog, values: DogFormValues): WriteInput[] {
  const { photo, allergies, conditions, ...scalarFields } = values;
  const target = { collection: 'dogs', id: originalDog.id } as const;
  const changes = pickChangedFields(originalDog, scalarFields);
  const body: Record<string, unknown> = { ...changes };
  const effects: Effect[] = [{ ...target, type: 'patch', changes }];

  for (const field of LIST_FIELDS) {
    const { additions, removals } = diffTextLists(originalDog[field], { allergies, conditions }[field]);
    if (removals.length > 0) {
      body[`remove_${field}`] = removals;
      effects.push({ ...target, type: 'removeFromList', field, keys: removals });
    }
    if (additions.length > 0) {
      body[`add_${field}`] = additions;
      effects.push({ ...target, type: 'addToList', field, items: additions });
    }
  }

  const profileWrite: WriteInput = {
    dogId: originalDog.id,
    label: getLabel('profile', values),
    method: 'patch',
    path: `/dogs/${originalDog.id}`,
    body,
    effects,
  };
  return [...(Object.keys(body).length > 0 ? [profileWrite] : []), ...buildPhotoWrites(originalDog, photo)];
}

export function buildArchiveStateWrite(dog: Dog, action: 'archive' | 'restore'): WriteInput {
  const archivedAt = action === 'archive' ? new Date().toISOString() : null;
  return {
    dogId: dog.id,
    label: getLabel(action, dog),
    method: 'post',
    path: `/dogs/${dog.id}/${action}`,
    effects: [{ type: 'patch', collection: 'dogs', id: dog.id, changes: { archived_at: archivedAt } }],
  };
}

export function buildDeleteDogWrite(dog: Dog): WriteInput {
  return buildDeleteWrite({ collection: 'dogs', record: dog, label: getLabel('delete', dog) });
}

function buildPhotoWrites(dog: Dog, photo: DogFormValues['photo']): WriteInput[] {
  if (photo === 'unchanged') {
    return [];
  }
  const write = { dogId: dog.id, label: getLabel('photo', dog), path: getPhotoApiPath(dog.id), effects: [] };
  return [photo === 'removed' ? { ...write, method: 'delete' } : { ...write, method: 'put', file: photo }];
}

function getLabel(
  kind: 'profile' | 'photo' | 'archive' | 'restore' | 'delete',
  { name }: Pick<Dog, 'name'>,
): string {
  return getTranslator('dogs')(`writeLabels.${kind}`, { name });
}
