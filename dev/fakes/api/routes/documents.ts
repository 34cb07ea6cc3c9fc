import { buildDocument } from '../health-builders';
import type { FakeResponse, FakeRoute, RouteRequest } from '../route';

function createDocument({ api, body, getParam }: RouteRequest): FakeResponse {
  const { id, title, file } = body as { id: string; title: string; file: Blob };
  const document = buildDocument({
    id,
    title,
    dog_id: getParam('dog_id'),
    mime: file.type === 'application/pdf' ? 'application/pdf' : 'image/jpeg',
    size_bytes: file.size,
  });
  api.files.set(`/dogs/${document.dog_id}/documents/${id}/file`, file);
  api.records.put({ documents: [document] });
  return { status: 201, data: document };
}

export const documentRoutes: FakeRoute[] = [
  { method: 'post', pattern: '/dogs/{dog_id}/documents', handle: createDocument },
];
