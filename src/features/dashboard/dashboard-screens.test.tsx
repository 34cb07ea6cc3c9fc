import { screen } from '@testing-library/react-native';

import { ANNA, BEN, BRUNO, buildFeeding, buildMember, buildTask, LUNA } from '../../../dev/fakes/api';
import { pressControl } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/render';

const DASHBOARD_URL = `/dogs/${BRUNO.id}`;

const buildTaskAt = (title, time) => buildTask({ title, due_at: `2027-01-15T${time}:00+01:00` });

describe('Dog List', () => {
  const tasks = [
    buildTaskAt('Breakfast', '08:00'),
    buildTaskAt('Lunch', '12:30'),
    buildTaskAt('Dinner', '18:00'),
  ];
  const records = { dogs: [BRUNO, LUNA], tasks };

  test('counts the open tasks that do not fit on the card', async () => {
    await renderApp('/', { records });

    expect(screen.getByText('12:30 · 1 more today')).toBeOnTheScreen();
  });

  test('does not let missed tasks hide the one that is due soon', async () => {
    jest.setSystemTime(new Date('2027-01-15T17:30:00+01:00'));

    await renderApp('/', { records });

    expect(screen.getByText('Dinner')).toBeOnTheScreen();
  });

  test('keeps a task that was just completed in its position', async () => {
    await renderApp('/', { records });

    await pressControl(/^Breakfast/, 'checkbox');

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Breakfast 08:00 · Bruno');
  });

  test('replaces a completed task with the next one after a delay', async () => {
    await renderApp('/', { records });
    await pressControl(/^Breakfast/, 'checkbox');

    await advanceTime(2500);

    expect(screen.queryByText('Breakfast')).toBeNull();
    expect(screen.getByText('Dinner')).toBeOnTheScreen();
  });

  test('does not claim that there are no dogs when the first sync failed', async () => {
    await renderApp('/', { configureApi: (api) => (api.isReachable = false) });

    expect(screen.getByText('Your dogs will appear as soon as Rudel can be reached.')).toBeOnTheScreen();
    expect(screen.queryByText('Add your first dog')).toBeNull();
  });

  test('opens the Clinic Pass in one tap', async () => {
    await renderApp('/');

    await pressControl('Clinic Pass of Bruno');

    expect(screen).toHavePathname(`${DASHBOARD_URL}/pass`);
  });
});

describe('Dashboard', () => {
  test('logs water in one tap', async () => {
    await renderApp(DASHBOARD_URL);

    await pressControl('Water');

    expect(screen.getByText('Water 09:41')).toBeOnTheScreen();
  });

  test('moves to the new day when it stays open over midnight', async () => {
    jest.setSystemTime(new Date('2027-01-15T23:59:30+01:00'));
    const feedings = [buildFeeding({ at: '2027-01-15T18:00:00+01:00' })];
    const tasks = [buildTask({ title: 'Breakfast', due_at: '2027-01-16T08:00:00+01:00' })];
    await renderApp(DASHBOARD_URL, { records: { feedings, tasks } });
    expect(screen.getByText('Meal 18:00')).toBeOnTheScreen();

    await advanceTime(31_000);

    expect(screen.queryByText('Meal 18:00')).toBeNull();
    expect(screen.getByText('Breakfast 08:00')).toBeOnTheScreen();
  });

  test('offers the routine templates while the dog has no routine', async () => {
    await renderApp(DASHBOARD_URL);

    await pressControl('Choose routines');

    expect(screen).toHavePathname(`${DASHBOARD_URL}/routine-templates`);
  });

  test('offers a caregiver no routine templates', async () => {
    await renderApp(DASHBOARD_URL, { user: BEN });

    expect(screen.queryByText('Choose routines')).toBeNull();
  });

  test('counts the members who have no avatar', async () => {
    const others = ['Mia', 'Tom'].map((name) => ({ ...BEN, id: name, display_name: name }));
    const members = [ANNA, BEN, ...others].map((user) => buildMember(BRUNO, user));

    await renderApp(DASHBOARD_URL, { records: { members } });

    expect(screen.getByText('+3')).toBeOnTheScreen();
  });

  test('stops offering the routine templates once they are declined', async () => {
    await renderApp(DASHBOARD_URL);

    await pressControl('No thanks');

    expect(screen.queryByText('Choose routines')).toBeNull();
  });

  test('shows a sitter the allergies and the last day', async () => {
    const dogs = [{ ...BRUNO, allergies: ['Chicken'] }];
    const members = [buildMember(BRUNO, ANNA), buildMember(BRUNO, BEN, { ends_on: '2027-01-18' })];

    await renderApp(DASHBOARD_URL, { user: BEN, records: { dogs, members } });

    expect(screen.getByText('Chicken')).toBeOnTheScreen();
    expect(screen.getByText(/Monday,? 18 January/)).toBeOnTheScreen();
  });

  test('shows a permanent member no sitter’s section', async () => {
    await renderApp(DASHBOARD_URL, { user: BEN });

    expect(screen.queryByText('Good to know')).toBeNull();
  });

  test('leads an owner without caregivers to the invites', async () => {
    await renderApp(DASHBOARD_URL, { records: { members: [buildMember(BRUNO, ANNA)] } });

    await pressControl('Add family or a sitter');

    expect(screen).toHavePathname(`${DASHBOARD_URL}/pack`);
  });
});
