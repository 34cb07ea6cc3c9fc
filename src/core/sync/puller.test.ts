import { ANNA, BRUNO, buildFeeding, buildTask, LUNA } from '../../../dev/fakes/api';
import { buildDocument } from '../../../dev/fakes/api/health-builders';
import { buildMealWrite, startHeadlessPhone } from '../../../test/headless-phone';

import { selectRecords } from './selectors';

const BRUNO_PREFIX = `users/${ANNA.id}/dogs/${BRUNO.id}`;
const NOTIFICATION = {
  id: 'push-1',
  dog_id: BRUNO.id,
  kind: 'task_done',
  record_id: null,
  title: 'Bruno',
  body: '',
};

function respondWithDelta(phone, delta) {
  const dog = { id: BRUNO.id, cursor: 'delta', is_snapshot: false, records: {}, deleted_ids: {}, ...delta };
  const data = { dogs: [dog], notifications: [], window_start: '2026-12-01T00:00:00Z' };
  phone.api.addRoute('post', '/sync', () => ({ status: 200, data }));
}

async function readCursorsAfterRestart(phone) {
  await phone.restart();
  await phone.engine.pull();
  return phone.api.requests.at(-1).body.cursors;
}

test('a restart shows the cache without a request', async () => {
  const phone = await startHeadlessPhone({ feedings: [buildFeeding({ label: 'Kibble' })] });

  await phone.restart();

  expect(phone.listFoods()).toEqual(['Kibble']);
  expect(phone.api.requests).toEqual([]);
});

test('a delta adds, replaces and deletes records', async () => {
  const [kept, edited, deleted] = ['Kept', 'Old', 'Deleted'].map((label) => buildFeeding({ label }));
  const phone = await startHeadlessPhone({ feedings: [kept, edited, deleted] });
  const feedings = [{ ...edited, label: 'Edited' }, buildFeeding({ label: 'Added' })];
  respondWithDelta(phone, { records: { feedings }, deleted_ids: { feedings: [deleted.id] } });

  await phone.engine.pull();

  expect(phone.listFoods()).toEqual(['Kept', 'Edited', 'Added']);
});

test('a pull without changes keeps every reference, also under a pending write', async () => {
  const phone = await startHeadlessPhone({ feedings: [buildFeeding()] });
  phone.api.addRoute('post', '/dogs/{dog_id}/feedings', () => new Promise(() => {}));
  await phone.submit(buildMealWrite('Pending'));
  const { dogs } = phone.state;

  await phone.engine.pull();

  expect(phone.state.dogs).toBe(dogs);
});

test('the cache keeps only the window and the open prevention and appointment tasks', async () => {
  const phone = await startHeadlessPhone();
  const oldTask = { due_at: '2026-11-30T23:59:00Z' };
  const tasks = [
    buildTask({ ...oldTask, title: 'Missed meal' }),
    buildTask({ ...oldTask, title: 'Open deworming', category: 'prevention' }),
    buildTask({ ...oldTask, title: 'Done deworming', category: 'prevention', state: 'done' }),
    buildTask({ title: 'Recent meal', due_at: '2026-12-01T00:00:00Z' }),
  ];
  respondWithDelta(phone, { records: { tasks } });
  await phone.engine.pull();

  await phone.restart();

  expect(
    selectRecords(phone.state, 'tasks', BRUNO.id)
      .map(({ title }) => title)
      .sort(),
  ).toEqual(['Open deworming', 'Recent meal']);
});

test('the stored cursor does not advance when a collection cannot be stored', async () => {
  const phone = await startHeadlessPhone();
  phone.failingKeys = /feedings/;
  respondWithDelta(phone, { records: { feedings: [buildFeeding()] } });
  await phone.engine.pull();

  expect(await readCursorsAfterRestart(phone)).toEqual({ [BRUNO.id]: 'snapshot' });
});

test('a later pull stores what an earlier one could not', async () => {
  const phone = await startHeadlessPhone();
  phone.failingKeys = /feedings/;
  respondWithDelta(phone, { records: { feedings: [buildFeeding({ label: 'Kibble' })] } });
  await phone.engine.pull();
  phone.failingKeys = null;
  respondWithDelta(phone, { cursor: 'next-delta' });
  await phone.engine.pull();

  await phone.restart();

  expect(phone.listFoods()).toEqual(['Kibble']);
});

test.each([
  ['feedings', '[{"id":'],
  ['feedings', '[null]'],
  ['cursor', '{"version":0,"cursor":"old","collections":[]}'],
])('a cache whose %s entry is %s is refetched', async (name, value) => {
  const phone = await startHeadlessPhone({ feedings: [buildFeeding()] });
  phone.storedValues.set(`${BRUNO_PREFIX}/${name}`, value);

  expect(await readCursorsAfterRestart(phone)).toEqual({});
});

test('every photo is on the phone after a pull', async () => {
  const phone = await startHeadlessPhone({ dogs: [{ ...BRUNO, photo_path: 'photos/a.jpg' }] });

  expect(await phone.services.files.findUri(`${BRUNO_PREFIX}/${BRUNO.id}/a.jpg`)).not.toBeNull();
});

test('the five newest documents are on the phone after a pull', async () => {
  const documents = [1, 2, 3, 4, 5, 6].map((day) =>
    buildDocument({ created_at: `2027-01-0${day}T10:00:00Z` }),
  );

  const { services } = await startHeadlessPhone({ documents });
  await jest.advanceTimersByTimeAsync(0);

  const uris = await Promise.all(
    documents.map(({ id }) => services.files.findUri(`${BRUNO_PREFIX}/${id}/file.pdf`)),
  );
  expect(uris.map(Boolean)).toEqual([false, true, true, true, true, true]);
});

test.each([
  [9, 1],
  [10, 2],
])(
  'after a failed document download and a pull %i minutes later, the attempt count is %i',
  async (minutes, expectedCount) => {
    const phone = await startHeadlessPhone();
    const downloadFile = jest
      .spyOn(phone.services.files, 'downloadFile')
      .mockRejectedValue(new Error('Reset'));
    phone.api.records.put({ documents: [buildDocument()] });
    await phone.engine.pull();
    await jest.advanceTimersByTimeAsync(minutes * 60_000);

    await phone.engine.pull();
    await jest.advanceTimersByTimeAsync(0);

    expect(downloadFile).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a document that is deleted during its download leaves no file', async () => {
  const phone = await startHeadlessPhone();
  const { files } = phone.services;
  const document = buildDocument();
  jest.spyOn(files, 'downloadFile').mockImplementation(async (url, _headers, path) => {
    phone.api.records.remove('documents', document.id);
    await phone.engine.pull();
    await files.copyFile(url, path);
  });
  phone.api.records.put({ documents: [document] });

  await phone.engine.pull();
  await jest.advanceTimersByTimeAsync(0);

  expect(await files.findUri(`${BRUNO_PREFIX}/${document.id}/file.pdf`)).toBeNull();
});

test('a dog that is missing from the response is purged with its files', async () => {
  const phone = await startHeadlessPhone({ dogs: [{ ...BRUNO, photo_path: 'photos/a.jpg' }, LUNA] });
  phone.api.records.remove('dogs', BRUNO.id);

  await phone.engine.pull();

  expect(Object.keys(phone.state.dogs)).toEqual([LUNA.id]);
  expect([...phone.storedValues.keys()].filter((key) => key.includes(BRUNO.id))).toEqual([]);
  expect(await phone.services.files.findUri(`${BRUNO_PREFIX}/${BRUNO.id}/a.jpg`)).toBeNull();
});

test('the file of a deleted document is removed', async () => {
  const phone = await startHeadlessPhone({ documents: [{ id: 'report', dog_id: BRUNO.id }] });
  const path = await phone.engine.fetchFile({
    dogId: BRUNO.id,
    recordId: 'report',
    name: 'a.pdf',
    apiPath: '/file',
  });
  phone.api.records.remove('documents', 'report');

  await phone.runtime.synchronize();

  expect(await phone.services.files.findUri(path)).toBeNull();
});

test('triggers during a pull share one further pull', async () => {
  const phone = await startHeadlessPhone();
  const firstPull = phone.engine.pull();
  await Promise.resolve();

  await Promise.all([firstPull, phone.engine.pull(), phone.engine.pull(), phone.engine.pull()]);

  expect(phone.countRequests('/sync')).toBe(2);
});

test('a notification is presented once, and acknowledged after a restart', async () => {
  const phone = await startHeadlessPhone();
  phone.api.notifications = [NOTIFICATION];
  await phone.engine.pull();
  await phone.restart();

  await phone.engine.pull();

  expect(phone.presentedNotifications).toEqual([NOTIFICATION]);
  expect(phone.api.notifications).toEqual([]);
});

test('the tasks of 100 daily routines are stored in values below Android’s limit of 2 MB', async () => {
  const tasks = Array.from({ length: 100 * 75 }, () => buildTask());

  const phone = await startHeadlessPhone({ tasks });

  const valueLengths = [...phone.storedValues.values()].map((value) => value.length);
  expect(Math.max(...valueLengths)).toBeLessThan(2_000_000);
});
