import { buildDocument } from '../health-builders';
import type { FakeResponse, FakeRoute, RouteRequest } from '../route';

/** Stores the record of an upload, and not its file. */
function createDocument({ api, body, getParam }: RouteRequest): FakeResponse {
  const { id, title, file } = body as { id: string; title: string; file: Blob };
  const document = buildDocument({
    id,
    title,
    dog_id: getParam('dog_id'),
    mime: file.type === 'application/pdf' ? 'application/pdf' : 'image/jpeg',
    size_bytes: file.size,
  });
  api.records.put({ documents: [document] });
  return { status: 201, data: document };
}

export const documentRoutes: FakeRoute[] = [
  { method: 'post', pattern: '/dogs/{dog_id}/documents', handle: createDocument },
];
