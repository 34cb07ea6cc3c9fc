import { BRUNO, LUNA } from '../../../dev/fakes/api';
import { pressControl } from '../../../test/interactions';
import { renderElement } from '../../../test/render';

import { DogSelector } from './dog-selector';

test('the selected dogs are in the order of the chips', async () => {
  const onChange = jest.fn();
  await renderElement(<DogSelector value={[LUNA.id]} onChange={onChange} />, {
    records: { dogs: [BRUNO, LUNA] },
  });

  await pressControl('Bruno', 'checkbox');

  expect(onChange).toHaveBeenCalledWith([BRUNO.id, LUNA.id]);
});
