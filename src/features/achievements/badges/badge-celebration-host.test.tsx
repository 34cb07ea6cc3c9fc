import { render, screen } from '@testing-library/react-native';

import { buildBadge } from '../../../../dev/fakes/api/activity-builders';
import { advanceTime, renderElement } from '../../../../test/render';

import { BadgeCelebrationHost } from './badge-celebration-host';

async function earnBadges(api, codes) {
  api.records.put({ badges: codes.map((code) => buildBadge({ code })) });
  await advanceTime(10);
}

test('badges that the dog had at sign-in are not celebrated', async () => {
  await renderElement(<BadgeCelebrationHost />, { records: { badges: [buildBadge()] } });

  expect(screen.queryByText('New badge for Bruno')).toBeNull();
});

test('new badges are celebrated one after another', async () => {
  const { api } = await renderElement(<BadgeCelebrationHost />);

  await earnBadges(api, ['first_walk', 'early_bird']);
  expect(screen.getByText('First walk')).toBeOnTheScreen();
  await advanceTime(5000);
  expect(screen.getByText('Early bird')).toBeOnTheScreen();
  await advanceTime(5000);

  expect(screen.queryByText('New badge for Bruno')).toBeNull();
});

test('a celebration that was interrupted is not repeated', async () => {
  const { api, Providers } = await renderElement(<BadgeCelebrationHost />);
  await earnBadges(api, ['first_walk']);
  expect(screen.getByText('First walk')).toBeOnTheScreen();
  screen.unmount();

  render(<BadgeCelebrationHost />, { wrapper: Providers });

  expect(screen.queryByText('First walk')).toBeNull();
});

test('a badge that this version does not know is not celebrated', async () => {
  const { api } = await renderElement(<BadgeCelebrationHost />);

  await earnBadges(api, ['distance_5000']);

  expect(screen.queryByText('New badge for Bruno')).toBeNull();
});
