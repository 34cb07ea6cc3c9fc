import { buildChallenge } from '../activity-builders';
import type { FakeResponse, FakeRoute, RouteRequest } from '../route';

function startChallenge({ api, body, getParam }: RouteRequest): FakeResponse {
  const challenge = buildChallenge({ ...body, dog_id: getParam('dog_id') });
  api.records.put({ challenges: [challenge] });
  return { status: 201, data: challenge };
}

export const challengeRoutes: FakeRoute[] = [
  { method: 'post', pattern: '/dogs/{dog_id}/challenges', handle: startChallenge },
];
