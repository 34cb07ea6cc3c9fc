import { BRUNO, buildDog, buildFeeding, createErrorResponse } from '../../../dev/fakes/api';
import { buildMealWrite, startHeadlessPhone } from '../../../test/headless-phone';

import { buildCreateWrite, buildDeleteWrite, buildUpdateWrite } from './write-builders';

const FEEDINGS_ROUTE = '/dogs/{dog_id}/feedings';
const FEEDINGS_PATH = `/dogs/${BRUNO.id}/feedings`;

let phone;

beforeEach(async () => {
  phone = await startHeadlessPhone();
});

function refuseFood(food, status, code) {
  return phone.api.addRoute('post', FEEDINGS_ROUTE, ({ body, api }) => {
    if (body.label === food) {
      return createErrorResponse(status, code);
    }
    api.records.put({ feedings: [body] });
    return { status: 201 };
  });
}

function listKeys() {
  return phone.api.requests
    .filter(({ path }) => path === FEEDINGS_PATH)
    .map((request) => request.idempotencyKey);
}

describe('without a connection', () => {
  beforeEach(() => {
    phone.api.isReachable = false;
  });

  test('a write shows at once and survives a restart', async () => {
    await phone.submit(buildMealWrite('Kibble'));

    await phone.restart();

    expect(phone.listFoods()).toEqual(['Kibble']);
  });

  test('writes are sent in order once the server is reachable', async () => {
    await phone.submit(buildMealWrite('First'), buildMealWrite('Second'));
    await phone.restart();
    await phone.submit(buildMealWrite('Third'));
    phone.api.isReachable = true;

    await jest.advanceTimersByTimeAsync(1000);

    expect(phone.api.records.list('feedings').map(({ label }) => label)).toEqual([
      'First',
      'Second',
      'Third',
    ]);
    expect(phone.listWrites()).toEqual([]);
  });

  test('a pull keeps a dog whose creation is still queued', async () => {
    const dog = buildDog({ name: 'Luna' });
    await phone.submit(buildCreateWrite({ collection: 'dogs', record: dog, label: 'Luna' }));
    phone.api.isReachable = true;
    phone.api.addRoute('post', '/dogs', () => createErrorResponse(503, 'unavailable'));

    await phone.runtime.synchronize();

    expect(Object.keys(phone.state.dogs)).toEqual([BRUNO.id, dog.id]);
  });
});

test('a record never disappears between its write and the pull that delivers it', async () => {
  const recordCounts = new Set();
  phone.runtime.sync.store.subscribe(() => recordCounts.add(phone.listFoods().length));

  await phone.submit(buildMealWrite('Kibble'));

  expect([...recordCounts]).toEqual([1]);
  expect(phone.listWrites()).toEqual([]);
});

test('a pull that started before the acknowledgement does not settle the write', async () => {
  const staleResponse = { status: 200, data: await phone.runtime.api.post('/sync', { body: {} }) };
  const responders = [];
  phone.api.addRoute('post', '/sync', () => new Promise((resolve) => responders.push(resolve)));
  void phone.engine.pull();
  await jest.advanceTimersByTimeAsync(0);
  await phone.submit(buildMealWrite('Kibble'));

  responders[0](staleResponse);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.listFoods()).toEqual(['Kibble']);
});

test.each([429, 502, 503, 504])('a write is retried with the same key after status %d', async (status) => {
  refuseFood('Kibble', status, 'unavailable');
  await phone.submit(buildMealWrite('Kibble'));

  await jest.advanceTimersByTimeAsync(5 * 60_000);

  expect(listKeys().length).toBeGreaterThan(5);
  expect(new Set(listKeys()).size).toBe(1);
  expect(phone.listWrites()).toEqual(['Kibble: queued']);
});

test('a retry waits for Retry-After', async () => {
  phone.api.addRoute('post', FEEDINGS_ROUTE, () => ({ status: 429, headers: { 'retry-after': '30' } }));
  await phone.submit(buildMealWrite('Kibble'));

  await jest.advanceTimersByTimeAsync(29_999);

  expect(phone.countRequests(FEEDINGS_PATH)).toBe(1);
});

test('a request without a response times out after 15 s', async () => {
  phone.api.addRoute('post', FEEDINGS_ROUTE, () => new Promise(() => {}));
  await phone.submit(buildMealWrite('Kibble'));

  await jest.advanceTimersByTimeAsync(15_000);

  expect(phone.state.isOffline).toBe(true);
});

test.each([403, 409, 413])(
  'status %d drops the write and keeps its notice over a restart',
  async (status) => {
    refuseFood('Kibble', status, 'some_code');
    await phone.submit(buildMealWrite('Kibble'));

    await phone.restart();

    expect(phone.listFoods()).toEqual([]);
    expect(phone.state.notices).toMatchObject([{ label: 'Kibble', error: { code: 'some_code' } }]);
  },
);

test('the fifth status 500 fails the write', async () => {
  refuseFood('Kibble', 500, 'server_error');
  await phone.submit(buildMealWrite('Kibble'));

  await jest.advanceTimersByTimeAsync(5 * 60_000);

  expect(phone.countRequests(FEEDINGS_PATH)).toBe(5);
  expect(phone.listWrites()).toEqual(['Kibble: failed']);
});

test('deleting a record that is already gone succeeds', async () => {
  phone.api.addRoute('delete', `${FEEDINGS_ROUTE}/{id}`, () => createErrorResponse(404, 'not_found'));

  await phone.submit(buildDeleteWrite({ collection: 'feedings', record: buildFeeding(), label: 'Kibble' }));

  expect(phone.listWrites()).toEqual([]);
});

describe('after status 400', () => {
  let removeRoute;

  beforeEach(async () => {
    const record = buildFeeding({ label: 'Invalid' });
    removeRoute = refuseFood('Invalid', 400, 'invalid');
    await phone.submit(
      buildCreateWrite({ collection: 'feedings', record, label: 'Create' }),
      buildUpdateWrite({ collection: 'feedings', record, changes: { label: 'Edited' }, label: 'Edit' }),
      buildMealWrite('Unrelated'),
    );
  });

  test('the write and its dependents fail, and later writes go on', () => {
    expect(phone.listWrites()).toEqual(['Create: failed', 'Edit: failed']);
    expect(phone.listFoods()).toEqual(['Unrelated']);
  });

  test('the crash report holds neither ids nor content', () => {
    expect(phone.device.state.crashReports).toEqual([
      'Write failed with method=post route=/dogs/{id}/feedings status=400 code=invalid',
    ]);
  });

  test('a retry sends the write under a new key, then its dependents', async () => {
    removeRoute();

    await phone.engine.retryWrite(phone.state.writes[0].id);
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.listFoods()).toEqual(['Unrelated', 'Edited']);
    expect(new Set(listKeys()).size).toBe(3);
  });

  test('discarding removes the write and its dependents for good', async () => {
    await phone.engine.discardWrite(phone.state.writes[0].id);

    await phone.restart();

    expect(phone.listWrites()).toEqual([]);
  });
});

test('a full storage confirms, shows and sends nothing', async () => {
  phone.failingKeys = /outbox/;

  await expect(phone.submit(buildMealWrite('Kibble'))).rejects.toMatchObject({ code: 'storage_failed' });

  expect(phone.listFoods()).toEqual([]);
  expect(phone.api.requests).toEqual([]);
  expect(phone.state.notices).toMatchObject([{ error: { code: 'storage_failed' } }]);
});

test('an unreadable outbox entry is kept and reported, and the others load', async () => {
  phone.api.isReachable = false;
  await phone.submit(buildMealWrite('Damaged'), buildMealWrite('Intact'));
  const damagedKey = [...phone.storedValues.keys()].find((key) => key.includes('outbox'));
  phone.storedValues.set(damagedKey, '{');

  await phone.restart();

  expect(phone.listFoods()).toEqual(['Intact']);
  expect(phone.storedValues.has(damagedKey)).toBe(true);
  expect(phone.device.state.crashReports).toEqual(['The outbox has unreadable entries, count=1']);
});
