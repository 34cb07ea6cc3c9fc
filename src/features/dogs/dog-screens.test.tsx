import { screen } from '@testing-library/react-native';

import { BEN, BRUNO } from '../../../dev/fakes/api';
import { pressControl, typeText } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/render';

const EDIT_URL = `/dogs/${BRUNO.id}/edit`;

test('a dog that is added offline opens on its Dashboard', async () => {
  const { setOnline } = await renderApp('/dogs/new');
  await setOnline(false);

  await typeText('Name', 'Flöckchen 🐾');
  await pressControl('Female', 'radio');
  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'Flöckchen 🐾' })).toBeOnTheScreen();
});

test('a second dog starts with the emergency contact of the first', async () => {
  await renderApp('/dogs/new', { records: { dogs: [{ ...BRUNO, emergency_contact: 'Anna 0171 2345678' }] } });

  expect(screen.getByLabelText('Emergency contact')).toHaveDisplayValue('Anna 0171 2345678');
});

test('an invalid form keeps what was typed', async () => {
  await renderApp('/dogs/new');

  await typeText('Microchip number', '276 098');
  await pressControl('Save');

  expect(screen.getByText('A microchip number has exactly 15 digits.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Microchip number')).toHaveDisplayValue('276 098');
});

test('leaving an edited form asks first', async () => {
  await renderApp(EDIT_URL);
  await typeText('Breed', 'Beagle');

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen).toHavePathname(EDIT_URL);
});

test('saving keeps what another member changed while the form was open', async () => {
  const { api } = await renderApp(EDIT_URL);
  await typeText('Allergies', 'Penicillin');
  api.records.update('dogs', BRUNO.id, { allergies: ['Chicken'], breed: 'Beagle' });
  await advanceTime(1000);

  await pressControl('Save');

  expect(api.records.find('dogs', BRUNO.id)).toMatchObject({
    allergies: ['Chicken', 'Penicillin'],
    breed: 'Beagle',
  });
});

test('a caregiver can neither archive nor delete', async () => {
  await renderApp(EDIT_URL, { user: BEN });

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bruno');
  expect(screen.queryByText(/(Archive|Delete) Bruno/)).toBeNull();
});

test('deleting the only dog leads to the empty Dog List', async () => {
  await renderApp(EDIT_URL);

  await pressControl('Delete Bruno');
  await pressControl('Delete');

  expect(screen.getByText('Add your first dog')).toBeOnTheScreen();
});

test('an archived dog is restored from its Dashboard', async () => {
  const dogs = [{ ...BRUNO, archived_at: '2027-01-01T10:00:00Z' }];
  const { api } = await renderApp(`/dogs/${BRUNO.id}`, { records: { dogs } });

  await pressControl('Restore');

  expect(api.records.find('dogs', BRUNO.id).archived_at).toBeNull();
});

test('a link to an unknown dog offers the way back', async () => {
  await renderApp('/dogs/0d000000-0000-4000-8000-00000000dead');

  await pressControl('Back to your dogs');

  expect(screen).toHavePathname('/');
});
