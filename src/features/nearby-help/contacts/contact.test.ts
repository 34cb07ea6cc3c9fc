import { contactSchema } from './contact';

test.each([
  ['+49 (0)40 66969-101', true],
  ['112', true],
  ['ask Ben', false],
  ['040 66969 101 or 040 66969 102', false],
])('the phone entry "%s" is valid: %s', (phone, isValid) => {
  const values = { dogIds: [], kind: 'vet', name: 'Vet', phone, address: '' };

  expect(contactSchema.safeParse(values).success).toBe(isValid);
});
