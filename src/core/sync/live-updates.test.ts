import { buildFeeding } from '../../../dev/fakes/api';
import { buildMealWrite, startHeadlessPhone } from '../../../test/headless-phone';

let phone;

async function enterForeground() {
  phone.runtime.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
}

async function countPullsDuring(durationMs) {
  const previousCount = phone.countRequests('/sync');
  await jest.advanceTimersByTimeAsync(durationMs);
  return phone.countRequests('/sync') - previousCount;
}

beforeEach(async () => {
  phone = await startHeadlessPhone();
});

test('a signal on the socket brings in a change at once', async () => {
  await enterForeground();

  phone.api.records.put({ feedings: [buildFeeding({ label: 'Kibble' })] });
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.listFoods()).toEqual(['Kibble']);
});

test('an idle app pulls once a minute', async () => {
  await enterForeground();

  expect(await countPullsDuring(180_000)).toBe(3);
});

test('the app pulls every 5 s while the socket does not connect', async () => {
  phone.api.transport.createSocket = () => ({ close() {} });
  await enterForeground();

  expect(await countPullsDuring(30_000)).toBe(6);
});

test('the app does not poll in the background', async () => {
  await enterForeground();

  phone.runtime.setForeground(false);

  expect(await countPullsDuring(180_000)).toBe(0);
});

test('a regained connection sends the outbox without waiting for the backoff', async () => {
  phone.api.isReachable = false;
  phone.runtime.setConnected(false);
  await enterForeground();
  await phone.submit(buildMealWrite('Kibble'));
  phone.api.isReachable = true;

  phone.runtime.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.api.records.list('feedings')).toHaveLength(1);
  expect(phone.state.isOffline).toBe(false);
});
