import { BRUNO, buildFeeding } from '../../../dev/fakes/api';

import { renderCareSheet, type CareSheet } from './care-sheet-pdf';

function renderText(fields: Partial<CareSheet>) {
  const emptySheet = { routines: [], feedings: [], medications: [], contacts: [], photoBase64: null };
  return renderCareSheet({ ...emptySheet, dog: BRUNO, today: '2027-01-15', ...fields })
    .replace(/<style>.*<\/style>|<[^>]+>/gs, ' ')
    .replace(/\s+/g, ' ');
}

function buildRoutine(fields: Partial<CareSheet['routines'][number]>): CareSheet['routines'][number] {
  return {
    id: 'routine',
    dog_id: BRUNO.id,
    medication_id: null,
    title: 'Breakfast',
    category: 'feeding',
    rrule: 'FREQ=DAILY',
    time: '07:00:00',
    starts_on: '2027-01-01',
    active: true,
    next_due_on: '2027-01-16',
    ...fields,
  };
}

function buildMedication(
  fields: Partial<CareSheet['medications'][number]>,
): CareSheet['medications'][number] {
  return {
    id: 'medication',
    dog_id: BRUNO.id,
    course_id: 'course',
    name: 'Prednisolone',
    dose: '10 mg',
    form: 'tablet',
    note: null,
    rrule: 'FREQ=DAILY',
    times: ['08:00:00'],
    start_date: '2027-01-10',
    end_date: null,
    stopped_at: null,
    supply_count: null,
    is_supply_low: false,
    ...fields,
  };
}

test('routines are listed by time, without paused ones and those of a medication', () => {
  const routines = [
    buildRoutine({ title: 'Dinner', time: '18:00:00' }),
    buildRoutine({ title: 'Brushing', active: false }),
    buildRoutine({ title: 'Tablet', medication_id: 'medication' }),
    buildRoutine({}),
  ];

  expect(renderText({ routines })).toContain(
    'When Breakfast Daily at 07:00 Dinner Daily at 18:00 Medication',
  );
});

test('a routine that is not daily names its next date', () => {
  const routines = [buildRoutine({ rrule: 'FREQ=MONTHLY;INTERVAL=3', next_due_on: '2027-04-01' })];

  expect(renderText({ routines })).toContain('· next on 1 Apr 2027');
});

test('a dose on every second day names its next date', () => {
  const rrule = 'FREQ=DAILY;INTERVAL=2';
  const routines = [buildRoutine({ rrule, medication_id: 'medication' })];

  expect(renderText({ routines, medications: [buildMedication({ rrule })] })).toContain(
    'at 08:00 · next on 16 Jan 2027',
  );
});

test('a taper shows its current and next step with their dates', () => {
  const medications = [
    buildMedication({ dose: '5 mg', start_date: '2027-01-18' }),
    buildMedication({ end_date: '2027-01-17' }),
  ];

  expect(renderText({ medications })).toContain(
    '10 mg daily at 08:00 · until 17 Jan 2027 – Prednisolone 5 mg daily at 08:00 · from 18 Jan 2027',
  );
});

test('a stopped or finished medication is left out', () => {
  const medications = [
    buildMedication({ end_date: '2027-01-14' }),
    buildMedication({ stopped_at: '2027-01-15T07:00:00Z' }),
  ];

  expect(renderText({ medications })).toContain('Medication Bruno None recorded');
});

test('each food of the last 7 days is listed once, with its newest amount', () => {
  const feedings = [
    buildFeeding({ amount: 150, at: '2027-01-15T06:00:00Z' }),
    buildFeeding({ amount: 180, at: '2027-01-14T06:00:00Z' }),
    buildFeeding({ label: 'Old food', at: '2027-01-08T06:00:00Z' }),
    buildFeeding({ kind: 'water', label: null }),
  ];

  expect(renderText({ feedings })).toContain('Last given Meal · Kibble 150 g 15 January Contacts');
});

test('markup in a dog’s data stays text', () => {
  const dog = { ...BRUNO, allergies: ['<img src=x>'] };

  expect(renderText({ dog })).toContain('Allergies &lt;img src=x&gt;');
});
