import { fireEvent, screen, within } from '@testing-library/react-native';

import { selectRecords } from '@/core/sync';

import { BEN, BRUNO, buildTask, LUNA } from '../../../dev/fakes/api';
import { buildActivitySummary, buildStreak, buildWalk } from '../../../dev/fakes/api/activity-builders';
import { pressControl, typeText } from '../../../test/interactions';
import { setLocale } from '../../../test/locale';
import { advanceTime, renderApp, renderElement } from '../../../test/render';

import { DogActivity } from './activity-screen';

function renderScreen(records = {}) {
  return renderElement(<DogActivity dog={BRUNO} />, { records });
}

test('an entry made offline counts for the week at once', async () => {
  const { setOnline } = await renderScreen();
  await setOnline(false);

  await pressControl('Log an activity');
  await typeText('Duration', '63');
  await pressControl('Save');

  expect(screen.getByText('20%')).toBeOnTheScreen();
  expect(screen.getByText('Anna · 08:38 · Not synced yet')).toBeOnTheScreen();
});

test('each selected dog gets its own duration', async () => {
  const { api } = await renderScreen({ dogs: [BRUNO, LUNA] });

  await pressControl('Log an activity');
  fireEvent.press(within(screen.getByLabelText('Dogs')).getByRole('checkbox', { name: 'Luna' }));
  await typeText('Duration for Luna', '20');
  await pressControl('Save');

  expect(api.records.list('activities')).toMatchObject([
    { dog_id: BRUNO.id, duration_min: 30 },
    { dog_id: LUNA.id, duration_min: 20 },
  ]);
});

test('a chosen start stays when the duration changes', async () => {
  const { api } = await renderScreen();

  await pressControl('Log an activity');
  await pressControl('Time, 09:11');
  fireEvent.changeText(screen.getByTestId('date-picker'), '07:00');
  await typeText('Duration', '50');
  await pressControl('Save');

  expect(api.records.list('activities')).toMatchObject([{ start_at: '2027-01-15T06:00:00.000Z' }]);
});

test('an impossible distance shows at its field and keeps the text', async () => {
  await renderScreen();

  await pressControl('Log an activity');
  await typeText('Distance', '80');
  await pressControl('Save');

  expect(screen.getByText('That’s too far for this duration.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance')).toHaveDisplayValue('80');
});

test('an edit in miles sends only the changed field', async () => {
  setLocale('en-US');
  const { api } = await renderScreen({ activities: [buildWalk({ distance_km: 2.41 })] });

  await pressControl(/Walk · 30 min/);
  await typeText('Duration', '40');
  await pressControl('Save');

  expect(api.requests.find(({ method }) => method === 'patch')?.body).toEqual({ duration_min: 40 });
});

test('the sample id stays out of the row and the form', async () => {
  const note = 'Forest loop [health:sample-1]';
  await renderScreen({ activities: [buildWalk({ source: 'health', note, health_sample_id: 'sample-1' })] });

  await pressControl(/Walk · 30 min/);

  expect(screen.queryByText(/health:/, { includeHiddenElements: true })).toBeNull();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Forest loop');
});

test("Undo restores one's own deleted activity", async () => {
  const { api } = await renderScreen({ activities: [buildWalk({ note: 'Rain' })] });
  await pressControl(/Walk · 30 min/);
  await pressControl('Delete');
  expect(api.records.list('activities')).toEqual([]);

  await pressControl('Undo');

  expect(api.records.list('activities')).toMatchObject([{ note: 'Rain' }]);
});

test("deleting another member's activity asks first", async () => {
  const { api } = await renderScreen({ activities: [buildWalk({ user_id: BEN.id })] });

  await pressControl(/Walk · 30 min/);
  await pressControl('Delete');

  expect(screen.getByText(/Ben logged it/)).toBeOnTheScreen();
  expect(api.records.list('activities')).toHaveLength(1);
});

test('a week before the synced window loads from the server', async () => {
  await renderScreen({
    activities: [buildWalk({ start_at: '2026-11-18T12:00:00+01:00', duration_min: 75 })],
  });

  for (let weekCount = 0; weekCount < 8; weekCount++) {
    await pressControl('Previous week');
  }

  expect(screen.getByText('16 Nov – 22 Nov 2026')).toBeOnTheScreen();
  expect(screen.getByText('75 of 315 min')).toBeOnTheScreen();
});

test('a week that cannot load shows an error instead of 0 minutes', async () => {
  const { setOnline } = await renderScreen();
  await setOnline(false);

  for (let weekCount = 0; weekCount < 8; weekCount++) {
    await pressControl('Previous week');
  }

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('0 of 315 min')).toBeNull();
});

test('the streak disappears at its expiry without a sync', async () => {
  const streak = { ...buildStreak(5, '2027-01-13'), expires_at: '2027-01-15T09:42:00+01:00' };
  await renderScreen({ activity_summaries: [buildActivitySummary({ latest_streaks: [streak] })] });
  expect(screen.getByText('5 days in a row')).toBeOnTheScreen();

  await advanceTime(60_000);

  expect(screen.queryByText('5 days in a row')).toBeNull();
});

test('a streak that begins tomorrow does not replace the running one', async () => {
  const latest_streaks = [buildStreak(1, '2027-01-16'), buildStreak(5, '2027-01-14')];

  await renderScreen({ activity_summaries: [buildActivitySummary({ latest_streaks })] });

  expect(screen.getByText('5 days in a row')).toBeOnTheScreen();
});

test('a member in another time zone is told whose days count', async () => {
  await renderElement(<DogActivity dog={{ ...BRUNO, time_zone: 'America/New_York' }} />);

  expect(screen.getByText(/count days in the time zone where Bruno lives/)).toBeOnTheScreen();
});

test("the goal's link opens the dog's profile", async () => {
  await renderApp(`/dogs/${BRUNO.id}/activity`);

  await pressControl('Change the daily goal');

  expect(screen.getByLabelText('Daily activity goal')).toHaveDisplayValue('45');
});

test('an entry that overlaps a logged activity has a warning', async () => {
  await renderScreen({ activities: [buildWalk({ user_id: BEN.id, start_at: '2027-01-15T09:00:00+01:00' })] });

  await pressControl('Log an activity');

  expect(
    screen.getByText('Ben already logged 30 min starting at 09:00. Both entries would count.'),
  ).toBeOnTheScreen();
});

test('saving an entry shows its week', async () => {
  await renderScreen();
  await pressControl('Previous week');

  await pressControl('Log an activity');
  await pressControl('Save');

  expect(screen.getByText('30 of 315 min')).toBeOnTheScreen();
});

describe('a planned walk', () => {
  const task = buildTask({
    title: 'Morning walk',
    category: 'activity',
    due_at: '2027-01-15T09:00:00+01:00',
  });

  async function openEntrySheet() {
    const environment = await renderScreen({ tasks: [task] });
    await pressControl('Log an activity');
    return environment;
  }

  test('is completed by an entry at its time', async () => {
    const { api } = await openEntrySheet();

    await pressControl('Save');

    expect(api.records.list('tasks')).toMatchObject([{ state: 'done' }]);
  });

  test('stays open when the switch is off', async () => {
    const { api } = await openEntrySheet();

    await pressControl('Mark as done: Morning walk 09:00', 'switch');
    await pressControl('Save');

    expect(api.records.list('tasks')).toMatchObject([{ state: 'open' }]);
  });

  test('reopens when that entry is deleted', async () => {
    const { api } = await openEntrySheet();
    await pressControl('Save');

    await pressControl(/Walk · 30 min/);
    await pressControl('Delete');

    expect(api.records.list('tasks')).toMatchObject([{ state: 'open' }]);
  });

  describe('after an offline edit of that entry', () => {
    let getTask;

    beforeEach(async () => {
      const { runtime, setOnline } = await openEntrySheet();
      await pressControl('Save');
      await setOnline(false);
      await pressControl(/Walk · 30 min/);
      getTask = () => selectRecords(runtime.sync.store.getState(), 'tasks', BRUNO.id)[0];
    });

    test('is done at the new end', async () => {
      await typeText('Duration', '10');
      await pressControl('Save');

      expect(getTask().done_at).toBe('2027-01-15T08:21:00.000Z');
    });

    test('reopens if the entry is on another day', async () => {
      await pressControl(/^Date, /);
      fireEvent.changeText(screen.getByTestId('date-picker'), '2027-01-14');
      await pressControl('Save');

      expect(getTask().state).toBe('open');
    });
  });

  test('is completed again when the deletion is undone', async () => {
    const { api } = await openEntrySheet();
    await pressControl('Save');
    await pressControl(/Walk · 30 min/);
    await pressControl('Delete');

    await pressControl('Undo');

    expect(api.records.list('tasks')).toMatchObject([{ state: 'done' }]);
  });
});

describe('the dogs of a new walk', () => {
  const start_at = '2027-01-14T08:00:00+01:00';
  const sharedWalks = [buildWalk({ start_at }), buildWalk({ start_at, dog_id: LUNA.id })];

  test("are those of the user's last walk", async () => {
    await renderScreen({ dogs: [BRUNO, LUNA], activities: sharedWalks });

    expect(screen.getByRole('checkbox', { name: 'Luna' })).toBeChecked();
  });

  test('leave out a dog that stayed at home last time', async () => {
    const laterWalk = buildWalk({ start_at: '2027-01-14T18:00:00+01:00' });

    await renderScreen({ dogs: [BRUNO, LUNA], activities: [...sharedWalks, laterWalk] });

    expect(screen.getByRole('checkbox', { name: 'Luna' })).not.toBeChecked();
  });
});

test('Undo removes a logged activity', async () => {
  const { api } = await renderScreen();
  await pressControl('Log an activity');
  await pressControl('Save');

  await pressControl('Undo');

  expect(api.records.list('activities')).toEqual([]);
});
