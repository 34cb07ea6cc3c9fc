import type { Schemas } from '@/core/api';

import { createErrorResponse, type FakeResponse, type FakeRoute, type RouteRequest } from '../route';

function updateUser({ api, body }: RouteRequest): FakeResponse {
  api.user = { ...api.user, ...body };
  for (const member of api.records.list('members')) {
    if (member.user_id === api.user.id) {
      api.records.update('members', member.id, { display_name: api.user.display_name });
    }
  }
  return { status: 200, data: api.user };
}

function listDevices({ api }: RouteRequest): FakeResponse {
  const device: Schemas['Device'] = {
    id: 'current-device',
    name: '',
    created_at: api.user.created_at,
    last_seen_at: new Date().toISOString(),
    is_current: true,
  };
  return { status: 200, data: [device] };
}

const rejectPasskey = (): FakeResponse => createErrorResponse(503, 'unavailable');

/** The fake sends no e-mail, so it accepts any code. Passkeys need the real server. */
export const accountRoutes: FakeRoute[] = [
  { method: 'post', pattern: '/auth/code', handle: () => ({ status: 202 }) },
  {
    method: 'post',
    pattern: '/auth/verify',
    handle: ({ api }) => ({ status: 200, data: { token: 'fake-token', user: api.user } }),
  },
  { method: 'post', pattern: '/auth/sign-out', handle: () => ({ status: 204 }) },
  { method: 'get', pattern: '/auth/passkeys', handle: () => ({ status: 200, data: [] }) },
  { method: 'post', pattern: '/auth/passkeys/registration-options', handle: rejectPasskey },
  { method: 'post', pattern: '/auth/passkeys/sign-in-options', handle: rejectPasskey },
  { method: 'get', pattern: '/me', handle: ({ api }) => ({ status: 200, data: api.user }) },
  { method: 'patch', pattern: '/me', handle: updateUser },
  { method: 'delete', pattern: '/me', handle: () => ({ status: 204 }) },
  { method: 'get', pattern: '/me/devices', handle: listDevices },
  { method: 'put', pattern: '/me/push-token', handle: () => ({ status: 204 }) },
];
