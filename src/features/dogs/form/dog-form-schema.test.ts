import { dogFormSchema, getDogFormDefaults } from './dog-form-schema';
import { getTimeZoneOptions } from './time-zones';

function parseForm(overrides) {
  return dogFormSchema.safeParse({ ...getDogFormDefaults(), name: 'Bruno', sex: 'male', ...overrides });
}

test('empty optional fields become null', () => {
  expect(parseForm({ breed: '  ' }).data).toMatchObject({
    breed: null,
    chip_number: null,
    emergency_contact: null,
  });
});

test.each(['276 098 100 123 456', '276-098-100-123-456', ' 276098100123456\n'])(
  'the chip number %j is accepted',
  (text) => {
    expect(parseForm({ chip_number: text }).data.chip_number).toBe('276098100123456');
  },
);

test('a name of 40 emoji is accepted unchanged', () => {
  expect(parseForm({ name: '🐶'.repeat(40) }).data.name).toBe('🐶'.repeat(40));
});

test.each([
  ['name', ' ', 'Please fill this in.'],
  ['name', 'a'.repeat(41), 'Use at most 40 characters.'],
  ['sex', null, 'Choose male or female.'],
  ['chip_number', '27609810012345', 'A microchip number has exactly 15 digits.'],
  ['daily_activity_goal_min', '9', 'Enter a value from 10 to 300.'],
  ['birth_date', '2027-01-16', 'Choose today or an earlier day.'],
  ['allergies', { items: [], draft: 'a'.repeat(101) }, 'Use at most 100 characters.'],
])('%s = %j is a field error', (field, value, message) => {
  expect(parseForm({ [field]: value }).error.issues).toMatchObject([{ path: [field], message }]);
});

test.each([
  ['chicken', ['Penicillin', 'chicken']],
  ['chicken, beef; wheat,', ['Penicillin', 'chicken', 'beef', 'wheat']],
  [' PENICILLIN ', ['Penicillin']],
  ['Meloxicam 1,5 mg', ['Penicillin', 'Meloxicam 1,5 mg']],
])('the allergy draft %j is saved without being added first', (draft, expected) => {
  expect(parseForm({ allergies: { items: ['Penicillin'], draft } }).data.allergies).toEqual(expected);
});

test('every offered time zone is a valid IANA name', () => {
  for (const { value } of getTimeZoneOptions([])) {
    expect(() => new Intl.DateTimeFormat('en', { timeZone: value })).not.toThrow();
  }
});
