import { buildFeeding } from '../../../dev/fakes/api';

import { buildUpdateWrite } from './write-builders';

const record = buildFeeding({ label: 'Kibble', amount: 180, at: '2027-01-15T08:00:00+01:00' });

test('an update sends only the changed fields', () => {
  const changes = { label: 'Kibble', amount: 200 };

  expect(buildUpdateWrite({ collection: 'feedings', record, changes, label: '' }).body).toEqual({
    amount: 200,
  });
});

test('the same instant with another offset is no change', () => {
  const changes = { at: '2027-01-15T07:00:00.000Z' };

  expect(buildUpdateWrite({ collection: 'feedings', record, changes, label: '' })).toBeNull();
});
