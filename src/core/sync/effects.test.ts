import { applyEffect } from './effects';

function applyTo(record, effect) {
  const recordsById = new Map([[record.id, record]]);
  applyEffect(recordsById, { collection: 'dogs', id: record.id, ...effect });
  return recordsById.get(record.id);
}

test("a pending allergy shows beside another member's", () => {
  const effect = { type: 'addToList', field: 'allergies', items: ['penicillin'] };

  expect(applyTo({ id: 'a', allergies: ['chicken'] }, effect).allergies).toEqual(['chicken', 'penicillin']);
});

test('an item that a pull has already delivered is not added twice', () => {
  const effect = { type: 'addToList', field: 'completions', items: [{ id: 'c', dose: null }] };

  expect(applyTo({ id: 'a', completions: [{ id: 'c', dose: '5 mg' }] }, effect).completions).toEqual([
    { id: 'c', dose: '5 mg' },
  ]);
});

test("an insert keeps the server's version of the record", () => {
  expect(
    applyTo({ id: 'a', name: 'Server' }, { type: 'insert', record: { id: 'a', name: 'Phone' } }).name,
  ).toBe('Server');
});
