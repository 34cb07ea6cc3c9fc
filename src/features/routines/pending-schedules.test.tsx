import { screen } from '@testing-library/react-native';

import { buildCreateWrite, buildDeleteWrite, buildUpdateWrite } from '@/core/sync';

import { BRUNO } from '../../../dev/fakes/api';
import { buildMedication, buildRoutine } from '../../../dev/fakes/api/schedule-builders';
import { pressControl, typeText } from '../../../test/interactions';
import { renderApp, renderElement } from '../../../test/render';

import { OfflineScheduleBanner } from './pending-schedule-banners';
import { listPendingSchedules } from './pending-schedules';

const INSULIN = { collection: 'medications', record: buildMedication(), label: 'Insulin' };
const DINNER = { collection: 'routines', record: buildRoutine(), label: 'Dinner' };

function listPendingNames(...writes) {
  return listPendingSchedules(writes.map((write) => ({ ...write, status: 'queued' }))).map(
    ({ name }) => name,
  );
}

test.each([
  ['a new routine', buildCreateWrite(DINNER), ['Dinner']],
  ['a new medication', buildCreateWrite(INSULIN), ['Insulin']],
  ['a moved time', buildUpdateWrite({ ...INSULIN, changes: { times: ['08:00:00'] } }), ['Insulin']],
  ['a medication as needed', buildCreateWrite({ ...INSULIN, record: buildMedication({ times: [] }) }), []],
  ['a new dose', buildUpdateWrite({ ...INSULIN, changes: { dose: '6 IU' } }), []],
  ['a pause', buildUpdateWrite({ ...DINNER, changes: { active: false } }), []],
])('the pending names after %s', (_, write, expected) => {
  expect(listPendingNames(write)).toEqual(expected);
});

test('a routine that was added and deleted is not pending', () => {
  expect(listPendingNames(buildCreateWrite(DINNER), buildDeleteWrite(DINNER))).toEqual([]);
});

test.each([
  ['paused', DINNER, { active: false }],
  ['stopped', INSULIN, { stopped_at: '2027-01-15T09:00:00+01:00' }],
  ['changed to as needed', INSULIN, { times: [] }],
])('a schedule that was added and %s is not pending', (_, options, changes) => {
  expect(listPendingNames(buildCreateWrite(options), buildUpdateWrite({ ...options, changes }))).toEqual([]);
});

test('an end that removes tasks is not pending', () => {
  const effects = [{ type: 'remove', collection: 'tasks', id: 'task-1' }];
  const write = buildUpdateWrite({ ...INSULIN, changes: { end_date: '2027-01-20' }, effects });

  expect(listPendingNames(write)).toEqual([]);
});

test('offline, a form says before saving that the reminders have to wait', async () => {
  const { setOnline } = await renderElement(<OfflineScheduleBanner />);

  await setOnline(false);

  expect(screen.getByText(/only after the next sync/)).toBeOnTheScreen();
});

test('the Dashboard names a routine that was added offline', async () => {
  const { setOnline } = await renderApp(`/dogs/${BRUNO.id}`);
  await setOnline(false);
  await pressControl('Routines');
  await pressControl('Add routine');
  await typeText('Name', 'Glucose test');
  await pressControl('Save');

  await pressControl('Back');

  expect(screen.getByText(/Glucose test: the new times get their tasks/)).toBeOnTheScreen();
});
