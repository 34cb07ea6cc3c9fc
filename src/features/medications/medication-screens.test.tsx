import { fireEvent, screen } from '@testing-library/react-native';

import { selectRecords } from '@/core/sync';

import { ANNA, BEN, BRUNO, buildDoneTask, buildTask } from '../../../dev/fakes/api';
import { buildMedication, buildRoutine, getDoseFields } from '../../../dev/fakes/api/schedule-builders';
import { pressControl, typeText } from '../../../test/interactions';
import { advanceTime, renderApp, renderElement } from '../../../test/render';

import { AddMedicationButton } from './add-medication-button';
import { MedGivenSheet } from './med-given-sheet';
import { MedicationsTab } from './medications-tab';

const INSULIN = buildMedication();
const MORNING_FIELDS = getDoseFields(INSULIN, '2027-01-15T07:00:00+01:00');
const GIVEN_BY_BEN = buildDoneTask(BEN, '2027-01-15T07:02:00+01:00', MORNING_FIELDS);

function listWrites(api) {
  return api.requests.filter(({ method, path }) => method !== 'get' && path.startsWith('/dogs/'));
}

describe('Meds tab', () => {
  const renderTab = (records) => renderElement(<MedicationsTab dogId={BRUNO.id} />, { records });

  test('a current medication shows its schedule, last dose and supply', async () => {
    await renderTab({ medications: [{ ...INSULIN, supply_count: 5 }], tasks: [GIVEN_BY_BEN] });

    expect(screen.getByText('8 IU · daily at 07:00 and 19:00')).toBeOnTheScreen();
    expect(screen.getByText('Last given today at 07:02 by Ben')).toBeOnTheScreen();
    expect(screen.getByText('5 left')).toBeOnTheScreen();
  });

  test.each([
    ['2027-01-15T19:00:00+01:00', 'Next dose today at 19:00'],
    ['2027-01-15T07:00:00+01:00', 'Overdue: today at 07:00'],
  ])('an open dose due at %s reads "%s"', async (dueAt, expected) => {
    await renderTab({ medications: [INSULIN], tasks: [buildTask(getDoseFields(INSULIN, dueAt))] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('the next dose shows beyond the generated tasks', async () => {
    const routine = buildRoutine({ medication_id: INSULIN.id, next_due_on: '2027-04-15' });
    await renderTab({ medications: [INSULIN], routines: [routine] });

    expect(screen.getByText(/^Next dose on Thu,? 15 Apr$/)).toBeOnTheScreen();
  });

  test('a phone without the notification permission says that it will not remind', async () => {
    await renderElement(<MedicationsTab dogId={BRUNO.id} />, {
      records: { medications: [INSULIN] },
      device: { permissions: { notifications: 'denied' } },
    });

    expect(screen.getByText('This phone won’t remind you of doses.')).toBeOnTheScreen();
  });

  test('a dated medication shows its progress', async () => {
    await renderTab({ medications: [buildMedication({ start_date: '2027-01-11', end_date: '2027-01-20' })] });

    expect(screen.getByRole('progressbar', { name: 'Day 5 of 10' })).toBeOnTheScreen();
  });

  test('a finished medication shows its period', async () => {
    await renderTab({ medications: [buildMedication({ start_date: '2026-11-02', end_date: '2026-11-09' })] });

    expect(screen.getByText('8 IU · 2 Nov – 9 Nov 2026')).toBeOnTheScreen();
  });

  test('a medication with two times is one write', async () => {
    const { api } = await renderElement(<AddMedicationButton dogId={BRUNO.id} />);
    await pressControl('Add medication');
    await typeText('Name', 'Insulin');
    await typeText('Dose', '8 IU');
    await pressControl('Add a time');

    await pressControl('Save');

    expect(listWrites(api)).toMatchObject([{ body: { name: 'Insulin', times: ['08:00:00', '20:00:00'] } }]);
  });
});

describe('Med given', () => {
  const renderSheet = (records) =>
    renderElement(<MedGivenSheet dogId={BRUNO.id} onClose={() => {}} />, {
      records: { medications: [INSULIN], ...records },
    });

  test('it names the task and completes it with the dose that it shows', async () => {
    const task = buildTask(MORNING_FIELDS);
    const { api } = await renderSheet({ tasks: [task] });
    expect(screen.getByText('Counts as the dose due today at 07:00')).toBeOnTheScreen();

    await pressControl('Save dose');

    expect(listWrites(api)).toMatchObject([
      { path: `/dogs/${BRUNO.id}/tasks/${task.id}/complete`, body: { dose: '8 IU' } },
    ]);
  });

  test('it warns with who and when, and does not block', async () => {
    const { api } = await renderSheet({ tasks: [GIVEN_BY_BEN] });
    expect(screen.getByText('Ben already gave Insulin today at 07:02, 2 h 39 min ago.')).toBeOnTheScreen();

    await pressControl('Save as another dose');

    expect(api.records.find('tasks', GIVEN_BY_BEN.id).completions).toHaveLength(2);
  });

  test('saving another dose after the warning gives no "Already done" notice', async () => {
    const { runtime } = await renderSheet({ tasks: [GIVEN_BY_BEN] });

    await pressControl('Save as another dose');

    expect(runtime.sync.store.getState().notices).toEqual([]);
  });

  test("the warning addresses the user's own dose", async () => {
    await renderSheet({ tasks: [buildDoneTask(ANNA, '2027-01-15T07:02:00+01:00', MORNING_FIELDS)] });

    expect(screen.getByText(/^You already gave Insulin/)).toBeOnTheScreen();
  });

  test('a different dose is sent as entered', async () => {
    const { api } = await renderSheet({ tasks: [buildTask(MORNING_FIELDS)] });

    await typeText('Different dose', '4 IU');
    await pressControl('Save dose');

    expect(listWrites(api)).toMatchObject([{ body: { dose: '4 IU' } }]);
  });

  test('a different dose does not carry over to another medication', async () => {
    const medications = [INSULIN, buildMedication({ name: 'Carprofen', dose: '50 mg' })];
    const { api } = await renderSheet({ medications, tasks: [buildTask(MORNING_FIELDS)] });
    await typeText('Different dose', '4 IU');

    await pressControl('Carprofen', 'radio');
    await pressControl('Save dose');

    expect(listWrites(api)[0].body.dose).toBe('50 mg');
  });

  test('offline, the warning says when the phone last synced', async () => {
    const { setOnline } = await renderSheet({ tasks: [GIVEN_BY_BEN] });

    await setOnline(false);

    expect(screen.getByText(/Ben already gave Insulin .* last synced/)).toBeOnTheScreen();
  });

  test('a time later today asks whether yesterday is meant', async () => {
    await renderSheet({});

    await pressControl('Time, 09:41');
    fireEvent.changeText(screen.getByTestId('date-picker'), '19:10');
    await advanceTime();

    expect(screen.getByText('It isn’t 19:10 yet. If you mean yesterday, change the date.')).toBeOnTheScreen();
  });

  test('an extra dose shows the last one first, even from before the synced window', async () => {
    const givenAt = '2026-10-15T09:00:00+02:00';

    await renderSheet({ tasks: [buildDoneTask(BEN, givenAt, getDoseFields(INSULIN, givenAt))] });

    expect(screen.getByText('Last given on 15 Oct 2026 at 09:00 by Ben')).toBeOnTheScreen();
  });

  test('Undo removes an extra dose that is still queued', async () => {
    const { runtime, setOnline } = await renderSheet({});
    const listTasks = () => selectRecords(runtime.sync.store.getState(), 'tasks', BRUNO.id);
    await setOnline(false);
    await pressControl('Save dose');
    expect(listTasks()).toMatchObject([{ origin: 'extra_dose', done_by_id: ANNA.id }]);

    await pressControl('Undo');

    expect(listTasks()).toEqual([]);
  });

  test('without a current medication it offers to add one', async () => {
    await renderSheet({ medications: [] });

    await pressControl('Add medication');

    expect(screen.getByLabelText('Dose')).toBeOnTheScreen();
  });
});

describe('Medication screen', () => {
  const renderScreen = (records) =>
    renderApp(`/dogs/${BRUNO.id}/medications/${INSULIN.id}`, {
      records: { medications: [INSULIN], ...records },
    });

  test('the history shows both completions of a doubled dose', async () => {
    const [secondCompletion] = buildDoneTask(ANNA, '2027-01-15T07:20:00+01:00', MORNING_FIELDS).completions;

    await renderScreen({
      tasks: [{ ...GIVEN_BY_BEN, completions: [...GIVEN_BY_BEN.completions, secondCompletion] }],
    });

    expect(screen.getByText('Ben · 07:02 · 8 IU')).toBeOnTheScreen();
    expect(screen.getByText('Anna · 07:20 · 8 IU')).toBeOnTheScreen();
  });

  test('a low supply is refilled from its warning', async () => {
    const { api } = await renderScreen({
      medications: [{ ...INSULIN, supply_count: 3, is_supply_low: true }],
    });
    await pressControl('Refill');

    await typeText('Doses left', '60');
    await pressControl('Save');

    expect(listWrites(api).map(({ body }) => body)).toEqual([{ supply_count: 60 }]);
  });

  test('a stopped medication can be resumed', async () => {
    const { api } = await renderScreen({});
    await pressControl('Stop medication');
    await pressControl('Stop');

    await pressControl('Resume medication');

    expect(listWrites(api).map(({ body }) => body)).toEqual([
      { stopped_at: '2027-01-15T08:41:00.000Z' },
      { stopped_at: null },
    ]);
  });

  test('a deleted medication leaves a way back', async () => {
    await renderScreen({ medications: [] });

    expect(screen.getByRole('button', { name: 'Show all medication' })).toBeOnTheScreen();
  });
});
