import { act, fireEvent, screen } from '@testing-library/react-native';

import { BEN, BRUNO } from '../../../dev/fakes/api';
import {
  buildDocument,
  buildSymptom,
  buildVaccination,
  buildVetVisit,
  buildWeight,
} from '../../../dev/fakes/api/health-builders';
import type { EnvironmentOptions } from '../../../test/app-environment';
import { pressControl, typeText } from '../../../test/interactions';
import { setLocale } from '../../../test/locale';
import { advanceTime, renderApp } from '../../../test/render';

const PDF_FILE = {
  uri: 'file:///lab.pdf',
  name: 'Lab_result.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 2048,
};

const renderTab = (tab: string, options?: EnvironmentOptions) =>
  renderApp(`/dogs/${BRUNO.id}/health?tab=${tab}`, options);

describe('weight', () => {
  test.each(['8,4', '8.4', ' 8,40 '])('"%s" is saved as 8.4 kg', async (text) => {
    const { api } = await renderTab('weight');

    await pressControl('Add weight');
    await typeText('Weight in kg', text);
    await pressControl('Save');

    expect(api.records.list('weights', BRUNO.id)).toMatchObject([{ kg: 8.4, on: '2027-01-15' }]);
  });

  test('"8,4,1" is a field error and stays in the field', async () => {
    await renderTab('weight');

    await pressControl('Add weight');
    await typeText('Weight in kg', '8,4,1');
    await pressControl('Save');

    expect(screen.getByText('Enter a number, such as 8.4.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('8,4,1');
  });

  test('saving unedited pounds keeps the stored kilograms', async () => {
    setLocale('en-US');
    const { api } = await renderTab('weight', { records: { weights: [buildWeight({ kg: 28.4 })] } });

    await pressControl(/62.6 lb/);
    await pressControl('Save');

    expect(api.records.list('weights', BRUNO.id)).toMatchObject([{ kg: 28.4 }]);
  });
});

describe('vaccines', () => {
  test('a booster keeps the name and the interval of the vaccination before it', async () => {
    const vaccinations = [
      buildVaccination({ name: 'Tollwut', given_on: '2024-01-20', due_on: '2027-01-20' }),
    ];
    const { api } = await renderTab('vaccines', { records: { vaccinations } });

    await pressControl('Record booster, Rabies');
    await pressControl('Save');

    expect(api.records.list('vaccinations', BRUNO.id)[1]).toMatchObject({
      name: 'Tollwut',
      given_on: '2027-01-15',
      due_on: '2030-01-15',
    });
  });

  test('a selected preset follows the date on which the vaccine was given', async () => {
    await renderTab('vaccines');
    await pressControl('Add vaccination');
    await pressControl('1 year', 'radio');

    await pressControl(/^Given on/);
    await act(async () => fireEvent.changeText(screen.getByTestId('date-picker'), '2026-06-01'));

    expect(screen.getByRole('button', { name: 'Next due, 1 Jun 2027' })).toBeOnTheScreen();
  });

  test('an overdue vaccination says since when', async () => {
    await renderTab('vaccines', { records: { vaccinations: [buildVaccination({ due_on: '2027-01-10' })] } });

    expect(screen.getByText('Overdue since 10 Jan 2027')).toBeOnTheScreen();
  });
});

describe('symptoms', () => {
  test('a symptom that is logged offline shows as not synced', async () => {
    const { setOnline } = await renderTab('symptoms', { user: BEN });
    await setOnline(false);

    await pressControl('Log a symptom');
    await pressControl('Vomiting');
    await pressControl('4, Severe', 'radio');
    await pressControl('Save');

    expect(screen.getByText('Severe · 15 Jan, 09:41 · Ben · Not synced yet')).toBeOnTheScreen();
  });

  test("deleting another member's symptom asks first, since Undo would change its author", async () => {
    const symptoms = [buildSymptom({ user_id: BEN.id })];
    const { api } = await renderTab('symptoms', { records: { symptoms } });

    await pressControl(/Limping/);
    await pressControl('Delete');

    expect(screen.getByText(/Ben logged it/)).toBeOnTheScreen();
    expect(api.records.list('symptoms', BRUNO.id)).toHaveLength(1);
  });

  test('Undo brings a deleted symptom back', async () => {
    const symptom = buildSymptom({ note: 'Left hind leg' });
    const { api } = await renderTab('symptoms', { records: { symptoms: [symptom] } });
    await pressControl(/Limping/);
    await pressControl('Delete');
    expect(api.records.list('symptoms', BRUNO.id)).toEqual([]);

    await pressControl('Undo');

    expect(api.records.list('symptoms', BRUNO.id)).toEqual([symptom]);
  });
});

test('editing a vet visit keeps what another member changed meanwhile', async () => {
  const visit = buildVetVisit();
  const { api } = await renderTab('visits', { records: { vet_visits: [visit] } });
  await pressControl(/Check-up/);
  api.records.update('vet_visits', visit.id, { notes: 'Bring the passport' });
  await advanceTime(1000);

  await typeText('Reason', 'X-ray');
  await pressControl('Save');

  expect(api.records.find('vet_visits', visit.id)).toMatchObject({
    reason: 'X-ray',
    notes: 'Bring the passport',
  });
});

describe('documents', () => {
  test.each([
    [10 * 1024 ** 2 + 1, 'Max 10 MB. Choose a smaller file.'],
    [0, 'This file is empty. Choose another one.'],
  ])('a file of %d bytes is refused before the upload', async (sizeBytes, expectedMessage) => {
    await renderTab('documents', { device: { pickedFile: { ...PDF_FILE, sizeBytes } } });

    await pressControl('Add document');
    await pressControl('Choose a PDF');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('a PDF that is added offline is uploaded after reconnecting', async () => {
    const { api, setOnline } = await renderTab('documents', { device: { pickedFile: PDF_FILE } });
    await setOnline(false);
    await pressControl('Add document');
    await pressControl('Choose a PDF');
    await pressControl('Save');
    expect(screen.getByText(/Waiting to upload/)).toBeOnTheScreen();

    await setOnline(true);

    expect(api.records.list('documents', BRUNO.id)).toMatchObject([{ title: 'Lab result' }]);
  });

  test('a document is shared under its title', async () => {
    const { device } = await renderTab('documents', { records: { documents: [buildDocument()] } });

    await pressControl(/Lab result/);
    await advanceTime();
    await pressControl('Share');

    expect(device.state.sharedItems).toMatchObject([{ kind: 'file', file: { name: 'Lab result.pdf' } }]);
  });
});
