import { screen } from '@testing-library/react-native';

import { useRecord } from '@/core/sync';

import { ANNA, BEN, BRUNO, buildDoneTask, buildFeeding, buildTask } from '../../../../dev/fakes/api';
import { buildMedication, getDoseFields } from '../../../../dev/fakes/api/schedule-builders';
import { pressControl, typeText } from '../../../../test/interactions';
import { renderApp, renderElement } from '../../../../test/render';
import { TaskRow } from '../task-row';

const INSULIN = buildMedication({ note: 'After the meal' });
const MORNING = buildTask(getDoseFields(INSULIN, '2027-01-15T07:00:00+01:00'));
const LAST_NIGHT_FIELDS = getDoseFields(INSULIN, '2027-01-14T19:00:00+01:00');
const EXTRA_DOSE = buildDoneTask(BEN, '2027-01-15T09:00:00+01:00', {
  ...getDoseFields(INSULIN, '2027-01-15T09:00:00+01:00'),
  origin: 'extra_dose',
});

function StoredTaskRow({ taskId }) {
  const task = useRecord('tasks', BRUNO.id, taskId);
  return task && <TaskRow task={task} />;
}

function renderRow(task, { otherTasks = [], medication = INSULIN, feedings = [] } = {}) {
  return renderElement(<StoredTaskRow taskId={task.id} />, {
    records: { feedings, medications: [medication], tasks: [task, ...otherTasks] },
  });
}

function listDoneTimes(api) {
  return api.requests.filter(({ path }) => path.endsWith('/complete')).map(({ body }) => body.done_at);
}

describe('in a row', () => {
  test('a dose that is due takes one tap', async () => {
    const { api } = await renderRow(MORNING);

    await pressControl(/Insulin/, 'checkbox');

    expect(listDoneTimes(api)).toEqual(['2027-01-15T08:41:00.000Z']);
  });

  test("tonight's dose asks first", async () => {
    await renderRow(buildTask(getDoseFields(INSULIN, '2027-01-15T19:00:00+01:00')));

    await pressControl(/Insulin/, 'checkbox');

    expect(screen.getByText('Insulin isn’t due yet: Today, 19:00.')).toBeOnTheScreen();
  });

  test("last night's dose is recorded at its due time, not as just given", async () => {
    const { api } = await renderRow(buildTask(getDoseFields(INSULIN, '2027-01-14T19:00:00+01:00')));

    await pressControl(/Insulin/, 'checkbox');
    await pressControl('Mark as done');

    expect(listDoneTimes(api)).toEqual(['2027-01-14T18:00:00.000Z']);
  });

  test('a meal that is marked hours late can be recorded as on time', async () => {
    const { api } = await renderRow(buildTask({ category: 'feeding', due_at: '2027-01-15T05:00:00+01:00' }));

    await pressControl(/Dinner/, 'checkbox');
    await pressControl('On time', 'radio');
    await pressControl('Mark as done');

    expect(listDoneTimes(api)).toEqual(['2027-01-15T04:00:00.000Z']);
  });

  test('an open dose names a dose that may have replaced it', async () => {
    await renderRow(MORNING, { otherTasks: [EXTRA_DOSE] });

    expect(screen.getByText('Ben gave a dose today at 09:00.')).toBeOnTheScreen();
  });

  test('marking a dose shortly after another warns with who and when', async () => {
    await renderRow(MORNING, { otherTasks: [EXTRA_DOSE] });

    await pressControl(/Insulin/, 'checkbox');

    expect(screen.getByText('Ben already gave Insulin today at 09:00, 41 min ago.')).toBeOnTheScreen();
  });

  test('an open dose says that its medication was stopped', async () => {
    await renderRow(MORNING, { medication: { ...INSULIN, stopped_at: '2027-01-15T07:10:00+01:00' } });

    expect(screen.getByText('This medication was stopped.')).toBeOnTheScreen();
  });

  test('an open dose says that it differs from the last one', async () => {
    const lastDose = buildDoneTask(BEN, LAST_NIGHT_FIELDS.due_at, { ...LAST_NIGHT_FIELDS, dose: '10 IU' });

    await renderRow(MORNING, { otherTasks: [lastDose] });

    expect(screen.getByText('Not the same dose as last time (10 IU).')).toBeOnTheScreen();
  });

  test('a different dose is recorded as entered', async () => {
    const task = buildTask(LAST_NIGHT_FIELDS);
    const { api } = await renderRow(task);
    await pressControl(/Insulin/, 'checkbox');

    await typeText('Different dose', '4 IU');
    await pressControl('Mark as done');

    expect(api.records.find('tasks', task.id).completions).toMatchObject([{ dose: '4 IU' }]);
  });

  test('a dose that was changed after it became due names the new one', async () => {
    await renderRow(MORNING, { medication: { ...INSULIN, dose: '6 IU' } });

    expect(screen.getByText('The dose has since changed to 6 IU.')).toBeOnTheScreen();
  });

  test('a dose that was changed after it became due asks what was given', async () => {
    await renderRow(MORNING, { medication: { ...INSULIN, dose: '6 IU' } });

    await pressControl(/Insulin/, 'checkbox');

    expect(screen.getByLabelText('Different dose')).toBeOnTheScreen();
  });

  test("an open dose says that last night's was not recorded", async () => {
    await renderRow(MORNING, { otherTasks: [buildTask(LAST_NIGHT_FIELDS)] });

    expect(screen.getByText('No dose was recorded yesterday at 19:00.')).toBeOnTheScreen();
  });

  test("an open dose says that today's earlier one was not recorded", async () => {
    await renderRow(buildTask(getDoseFields(INSULIN, '2027-01-15T13:00:00+01:00')), {
      otherTasks: [MORNING],
    });

    expect(screen.getByText('No dose was recorded today at 07:00.')).toBeOnTheScreen();
  });

  test("offline, undoing a different dose restores the medication's dose", async () => {
    const fields = { ...getDoseFields(INSULIN, MORNING.due_at), dose: '4 IU' };
    const { setOnline } = await renderRow(buildDoneTask(ANNA, MORNING.due_at, fields));
    await setOnline(false);

    await pressControl(/Insulin/, 'checkbox');
    await pressControl('Remove');

    expect(screen.getByText('Overdue · 8 IU · Not synced yet')).toBeOnTheScreen();
  });

  test.each([
    ['2027-01-15T06:45:00+01:00', true],
    ['2027-01-14T18:45:00+01:00', false],
  ])('an open dose names a meal that was refused at %s: %s', async (at, expected) => {
    await renderRow(MORNING, { feedings: [buildFeeding({ at, amount: 0 })] });

    expect(screen.queryByText(/^The meal .* was refused/) !== null).toBe(expected);
  });

  test('offline, an open dose says that another member may have given it', async () => {
    const { setOnline } = await renderRow(MORNING);

    await setOnline(false);

    expect(screen.getByText('Offline: someone may have given it already.')).toBeOnTheScreen();
  });

  test('reopening a dose that the user gave asks first', async () => {
    await renderRow(buildDoneTask(ANNA, MORNING.due_at, getDoseFields(INSULIN, MORNING.due_at)));

    await pressControl(/Insulin/, 'checkbox');

    expect(screen.getByText('Remove your entry?')).toBeOnTheScreen();
  });
});

describe('on the screen that a reminder opens', () => {
  const renderScreen = () =>
    renderApp(`/dogs/${BRUNO.id}/tasks/${MORNING.id}`, {
      records: {
        medications: [INSULIN],
        tasks: [MORNING],
        feedings: [buildFeeding({ at: '2027-01-15T06:45:00+01:00' })],
      },
    });

  test('a dose shows the last meal', async () => {
    await renderScreen();

    expect(screen.getByText('Last fed by Anna')).toBeOnTheScreen();
  });

  test("a dose shows its medication's note", async () => {
    await renderScreen();

    expect(screen.getByText('Dose · After the meal')).toBeOnTheScreen();
  });

  test('an open dose says when an offline phone last synced', async () => {
    const { setOnline } = await renderScreen();

    await setOnline(false);

    expect(screen.getByText(/last synced/)).toBeOnTheScreen();
  });
});
