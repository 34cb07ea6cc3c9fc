import { screen } from '@testing-library/react-native';

import { BRUNO, buildFeeding } from '../../../../dev/fakes/api';
import { buildMedication } from '../../../../dev/fakes/api/schedule-builders';
import { pressControl } from '../../../../test/interactions';
import { advanceTime, renderApp } from '../../../../test/render';

const REPORT_URL = `/dogs/${BRUNO.id}/report`;

test('the PDF leaves out a section that is switched off', async () => {
  const { device } = await renderApp(REPORT_URL);

  await pressControl('Symptoms', 'switch');
  await pressControl('Share as PDF');

  expect(device.state.sharedItems).toMatchObject([{ html: expect.stringContaining('<h2>Feeding</h2>') }]);
  expect(device.state.sharedItems).toMatchObject([{ html: expect.not.stringContaining('Symptoms') }]);
});

test('the PDF lists a current medication that has no dose in the period', async () => {
  const medications = [buildMedication({ name: 'Diazepam', times: [] })];
  const { device } = await renderApp(REPORT_URL, { records: { medications } });

  await pressControl('Share as PDF');

  expect(device.state.sharedItems).toMatchObject([{ html: expect.stringContaining('<td>Diazepam</td>') }]);
});

test('a long period includes feedings from before the synced window', async () => {
  const feedings = [buildFeeding({ at: '2026-06-01T08:00:00Z', label: 'Puppy food' })];
  const { device } = await renderApp(REPORT_URL, { records: { feedings } });

  await pressControl('1 year', 'radio');
  await advanceTime();
  await pressControl('Share as PDF');

  expect(device.state.sharedItems).toMatchObject([{ html: expect.stringContaining('Puppy food') }]);
});

test('a report whose older records failed to load cannot be shared', async () => {
  const { setOnline } = await renderApp(REPORT_URL);
  await setOnline(false);

  await pressControl('1 year', 'radio');
  await advanceTime();

  expect(screen.getByText(/Older doses and meals need a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share as PDF' })).toBeDisabled();
});
