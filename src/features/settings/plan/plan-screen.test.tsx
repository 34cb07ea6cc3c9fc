import { act, screen } from '@testing-library/react-native';

import { pressControl } from '../../../../test/interactions';
import { advanceTime, renderElement } from '../../../../test/render';

import { PlanScreen } from './plan-screen';

test('a purchase changes the plan', async () => {
  await renderElement(<PlanScreen />, { device: { entitlements: [] } });

  await pressControl('Support Rudel');

  expect(screen.getByRole('heading', { name: 'Supporter' })).toBeOnTheScreen();
});

test('a slow store keeps the last known plan', async () => {
  const { device } = await renderElement(<PlanScreen />, { device: { entitlements: ['supporter'] } });
  act(() => device.configure({ billingMode: 'slow' }));

  await pressControl('Restore purchases');
  await advanceTime(16_000);

  expect(screen.getByText(/This is your last known plan/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Supporter' })).toBeOnTheScreen();
});

test('an unreachable store gives the free plan, a message and no purchase button', async () => {
  await renderElement(<PlanScreen />, {
    device: { entitlements: ['supporter'], billingMode: 'unreachable' },
  });

  expect(screen.getByRole('heading', { name: 'Free' })).toBeOnTheScreen();
  expect(screen.getByText(/The store isn’t available/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Support Rudel' })).toBeNull();
});

test('a declined purchase keeps the free plan and says so', async () => {
  const { device } = await renderElement(<PlanScreen />, { device: { entitlements: [] } });
  act(() => device.configure({ billingMode: 'declined' }));

  await pressControl('Support Rudel');

  expect(screen.getByRole('heading', { name: 'Free' })).toBeOnTheScreen();
  expect(screen.getByText(/The store declined the request/)).toBeOnTheScreen();
});
