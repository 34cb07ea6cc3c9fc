import {
  createNumberSchema,
  createOptionalNumberSchema,
  createTextSchema,
  logTimeSchema,
} from './field-schemas';

test.each([
  [' ', 'Please fill this in.'],
  ['8,4,1', 'Enter a number, such as 8.4.'],
  ['121', 'Enter a value from 0.5 to 120.'],
])('a number field names the cause for "%s"', (text, expectedMessage) => {
  const { error } = createNumberSchema({ min: 0.5, max: 120 }).safeParse(text);

  expect(error.issues[0].message).toBe(expectedMessage);
});

test('an empty optional number field gives null', () => {
  expect(createOptionalNumberSchema({ min: 1, max: 2 }).parse(' ')).toBeNull();
});

test('a text field counts an emoji as one character', () => {
  expect(createTextSchema(2).parse(' 🐶🐶 ')).toBe('🐶🐶');
});

test.each([
  ['2027-01-15T23:59:00+01:00', true],
  ['2027-01-16T00:00:00+01:00', false],
])('a log time of %s is valid: %s', (instant, expected) => {
  expect(logTimeSchema.safeParse(new Date(instant)).success).toBe(expected);
});
