import { buildDog } from '../../../dev/fakes/api';

import { buildCreateDogWrites, buildUpdateDogWrites } from './dog-writes';
import { dogFormSchema, getDogFormDefaults } from './form/dog-form-schema';

const dog = buildDog({ id: 'bruno', allergies: ['Penicillin', 'Beef'], chip_number: '276098100123456' });
const photo = { uri: 'file:///photo.jpg', name: 'photo.jpg', mimeType: 'image/jpeg', sizeBytes: 1 };

const parseEdits = (edits) => dogFormSchema.parse({ ...getDogFormDefaults(dog), ...edits });
const describeRequests = (writes) => writes.map(({ method, path }) => `${method} ${path}`);

test('an unchanged form gives no write', () => {
  expect(buildUpdateDogWrites(dog, parseEdits({}))).toEqual([]);
});

test('an update sends only the changed fields', () => {
  const [write] = buildUpdateDogWrites(dog, parseEdits({ breed: 'Beagle' }));

  expect(write.body).toEqual({ breed: 'Beagle' });
});

test('allergies are sent as additions and removals', () => {
  const [write] = buildUpdateDogWrites(
    dog,
    parseEdits({ allergies: { items: ['Penicillin'], draft: 'Chicken' } }),
  );

  expect(write.body).toEqual({ add_allergies: ['Chicken'], remove_allergies: ['Beef'] });
});

test('a removed photo is deleted', () => {
  const writes = buildUpdateDogWrites(dog, parseEdits({ photo: 'removed' }));

  expect(describeRequests(writes)).toEqual(['delete /dogs/bruno/photo']);
});

test('the photo of a new dog is uploaded after the dog', () => {
  const writes = buildCreateDogWrites('rex', 'anna', parseEdits({ photo }));

  expect(describeRequests(writes)).toEqual(['post /dogs', 'put /dogs/rex/photo']);
});
