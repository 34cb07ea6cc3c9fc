import { act, fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';

import { ApiError } from '@/core/api';
import { createRequiredTextSchema } from '@/core/format';

import { renderElement } from '../../../test/render';

import { FormTextField } from './form-fields';
import { FormSheet } from './form-sheet';
import { useZodForm } from './use-zod-form';

const schema = z.object({ food: createRequiredTextSchema(20) });

function FoodSheet(props) {
  const form = useZodForm(schema, { food: '' });
  return (
    <FormSheet title="Log a meal" form={form} {...props}>
      <FormTextField name="food" label="Food" />
    </FormSheet>
  );
}

async function renderSheet(onSubmit = jest.fn()) {
  const onClose = jest.fn();
  await renderElement(<FoodSheet onSubmit={onSubmit} onClose={onClose} />);
  return { onSubmit, onClose };
}

const typeFood = (text) => act(async () => fireEvent.changeText(screen.getByLabelText('Food'), text));
const pressButton = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('submits the parsed values and closes', async () => {
  const { onSubmit, onClose } = await renderSheet();
  await typeFood(' Kibble ');

  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({ food: 'Kibble' });
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('submits once for three taps before the next render', async () => {
  const { onSubmit } = await renderSheet();
  await typeFood('Kibble');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => [1, 2, 3].forEach(() => fireEvent.press(saveButton)));

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('ignores a tap after a successful submit', async () => {
  const { onSubmit } = await renderSheet();
  await typeFood('Kibble');
  await pressButton('Save');

  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('shows a validation error instead of submitting', async () => {
  const { onSubmit } = await renderSheet();

  await pressButton('Save');

  expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('stays open with the translated error when the submit fails', async () => {
  const { onClose } = await renderSheet(
    jest.fn().mockRejectedValue(new ApiError({ status: 404, code: 'not_found' })),
  );
  await typeFood('Kibble');

  await pressButton('Save');

  expect(screen.getByText('This no longer exists.')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('can be submitted again after a failure', async () => {
  const { onClose } = await renderSheet(
    jest.fn().mockRejectedValueOnce(new ApiError({ status: null, code: 'timeout' })),
  );
  await typeFood('Kibble');
  await pressButton('Save');

  await pressButton('Save');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('closes without a question when nothing changed', async () => {
  const { onClose } = await renderSheet();

  await pressButton('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['Keep editing', 0],
  ['Discard', 1],
])('after an edit, Close and then %s calls onClose %i times', async (answer, expectedCallCount) => {
  const { onClose } = await renderSheet();
  await typeFood('Kibble');

  await pressButton('Close');
  await pressButton(answer);

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});
