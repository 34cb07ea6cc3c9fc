import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { ANNA, BRUNO, buildDoneTask } from '../../../../dev/fakes/api';
import { buildVaccination, buildWeight } from '../../../../dev/fakes/api/health-builders';
import { buildMedication } from '../../../../dev/fakes/api/schedule-builders';
import type { EnvironmentOptions } from '../../../../test/app-environment';
import { pressControl } from '../../../../test/interactions';
import { setLocale } from '../../../../test/locale';
import { renderApp } from '../../../../test/render';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const renderPass = (options?: EnvironmentOptions) => renderApp(`/dogs/${BRUNO.id}/pass`, options);

test('every empty field says "None recorded"', async () => {
  await renderPass();

  expect(screen.getAllByText('None recorded')).toHaveLength(7);
});

test.each([
  ['2027-01-09', 'Weight · 9 Jan'],
  ['2026-01-09', 'Weight · 9 Jan 2026'],
])('the weight of %s is labelled "%s"', async (on, expectedLabel) => {
  await renderPass({ records: { weights: [buildWeight({ on })] } });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('a weight in pounds also shows its kilograms', async () => {
  setLocale('en-US');

  await renderPass({ records: { weights: [buildWeight({ kg: 28.4 })] } });

  expect(screen.getByText('62.6 lb (28.4 kg)')).toBeOnTheScreen();
});

test.each([
  ['5 mg', 'Last given 14 Jan, 19:04'],
  ['10 mg', 'Last given 14 Jan, 19:04 (10 mg)'],
])('the last dose of %s of a 5 mg medication reads "%s"', async (dose, expectedText) => {
  const medication = buildMedication({ dose: '5 mg' });
  const task = buildDoneTask(ANNA, '2027-01-14T19:04:00+01:00', { medication_id: medication.id });
  const completions = task.completions.map((completion) => ({ ...completion, dose }));

  await renderPass({ records: { medications: [medication], tasks: [{ ...task, completions }] } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a long list of allergies has one on each line', async () => {
  const allergies = ['Trimethoprim', 'Penicillin', 'Chicken', 'Beef'];

  await renderPass({ records: { dogs: [{ ...BRUNO, allergies }] } });

  expect(screen.getByText('Penicillin')).toBeOnTheScreen();
});

test('switching to German translates labels and common vaccine names', async () => {
  await renderPass({ records: { vaccinations: [buildVaccination({ name: 'Rabies' })] } });

  await pressControl('Deutsch', 'radio');

  expect(screen.getByText('Letzte Impfungen')).toBeOnTheScreen();
  expect(screen.getByText('Tollwut, 12. März 2026')).toBeOnTheScreen();
});

test('the emergency contact can be called', async () => {
  const { device } = await renderPass({
    records: { dogs: [{ ...BRUNO, emergency_contact: 'Anna 040 66969 120' }] },
  });

  await pressControl('Call Anna 040 66969 120');

  expect(device.state.openedUrls).toEqual(['tel:04066969120']);
});

test('the second number of the emergency contact can be called', async () => {
  const { device } = await renderPass({
    records: { dogs: [{ ...BRUNO, emergency_contact: 'Anna 040 66969 120, Ben 040 66969 121' }] },
  });

  await pressControl('Call 040 66969 121');

  expect(device.state.openedUrls).toEqual(['tel:04066969121']);
});

test.each([
  ['Find a vet nearby', 'Nearby Help'],
  ['Health records', 'Health'],
])('"%s" opens %s', async (label, expectedHeading) => {
  await renderPass();

  await pressControl(label);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('only full-screen mode keeps the screen awake', async () => {
  jest.mocked(useKeepAwake).mockClear();
  await renderPass();
  expect(useKeepAwake).not.toHaveBeenCalled();

  await pressControl('Full screen');

  expect(useKeepAwake).toHaveBeenCalled();
});

test('the PDF has the chosen language and prints markup as typed', async () => {
  const { device } = await renderPass({ records: { dogs: [{ ...BRUNO, name: '<b>Bruno' }] } });

  await pressControl('Deutsch', 'radio');
  await pressControl('Share as PDF');

  expect(device.state.sharedItems).toEqual([
    {
      kind: 'pdf',
      fileName: 'Klinikpass <b>Bruno.pdf',
      html: expect.stringContaining('<h1>&lt;b&gt;Bruno</h1>'),
    },
  ]);
});

test('a failed export says so', async () => {
  const { services } = await renderPass();
  jest.spyOn(services.sharing, 'sharePdf').mockRejectedValue(new Error('The disk is full'));

  await pressControl('Share as PDF');

  expect(screen.getByText('The PDF couldn’t be created. Please try again.')).toBeOnTheScreen();
});
