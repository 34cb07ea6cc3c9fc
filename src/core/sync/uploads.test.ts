import { BRUNO, createErrorResponse } from '../../../dev/fakes/api';
import { buildMealWrite, startHeadlessPhone } from '../../../test/headless-phone';

import { buildCreateWrite } from './write-builders';

const DOCUMENT = { id: '0e000000-0000-4000-8000-000000000001', dog_id: BRUNO.id, title: 'Lab report' };
const FILE = {
  uri: 'file:///cache/report.pdf',
  name: 'report.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 1,
};
const UPLOAD = buildCreateWrite({
  collection: 'documents',
  record: DOCUMENT,
  file: FILE,
  label: 'Lab report',
});
const PHOTO_PATH = `/dogs/${BRUNO.id}/photo`;

let phone;

beforeEach(async () => {
  phone = await startHeadlessPhone();
});

test('an upload blocks only the writes that reference it', async () => {
  phone.api.addRoute('post', '/dogs/{dog_id}/documents', () => new Promise(() => {}));
  const vaccination = { id: 'vaccination-id', dog_id: BRUNO.id, document_id: DOCUMENT.id };

  await phone.submit(
    UPLOAD,
    buildCreateWrite({ collection: 'vaccinations', record: vaccination, label: 'Rabies' }),
    buildMealWrite('Kibble'),
  );

  expect(phone.listWrites()).toEqual(['Lab report: queued', 'Rabies: queued']);
});

test('removing a photo waits for the upload of that photo', async () => {
  phone.api.addRoute('put', PHOTO_PATH, () => createErrorResponse(503, 'unavailable'));
  const target = { dogId: BRUNO.id, path: PHOTO_PATH, effects: [] };

  await phone.submit(
    { ...target, label: 'Upload', method: 'put', file: FILE },
    { ...target, label: 'Remove', method: 'delete' },
  );

  expect(phone.listWrites()).toEqual(['Upload: queued', 'Remove: queued']);
});

test('an upload survives a restart, and its copy is removed once it has synced', async () => {
  phone.api.isReachable = false;
  await phone.submit(UPLOAD);
  const { path } = phone.state.writes[0].file;
  await phone.restart();
  phone.api.isReachable = true;

  await phone.runtime.synchronize();

  expect(phone.api.records.list('documents')).toMatchObject([{ title: 'Lab report' }]);
  expect(await phone.services.files.findUri(path)).toBeNull();
});

test('an upload whose file is gone fails instead of blocking the outbox', async () => {
  phone.api.isReachable = false;
  await phone.submit(UPLOAD);
  await phone.services.files.removePath(phone.state.writes[0].file.path);

  await phone.runtime.synchronize();

  expect(phone.state.writes).toMatchObject([{ status: 'failed', error: { code: 'upload_file_missing' } }]);
});
