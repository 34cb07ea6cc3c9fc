import type { Schemas } from '@/core/api';
import { DAY_MS } from '@/core/format';

import { createErrorResponse, type FakeResponse, type FakeRoute, type RouteRequest } from '../route';

type Invite = Schemas['Invite'];

const invitesByApi = new WeakMap<RouteRequest['api'], Invite[]>();

function getInvites({ api }: RouteRequest): Invite[] {
  return invitesByApi.get(api) ?? [];
}

function listInvites(request: RouteRequest): FakeResponse {
  const results = getInvites(request).filter((invite) => invite.dog_ids.includes(request.getParam('dog_id')));
  return { status: 200, data: { next: null, results } };
}

function createInvite(request: RouteRequest): FakeResponse {
  const invites = getInvites(request);
  const code = `K7M4Q${'XYZABCDEFGH'[invites.length % 11]}`;
  const { ends_on = null, other_dog_ids = [] } = request.body as Schemas['InviteCreationRequest'];
  const invite: Invite = {
    id: `invite-${request.api.requests.length}`,
    dog_ids: [request.getParam('dog_id'), ...other_dog_ids],
    code,
    url: `https://rudel.example/invite/${code}`,
    ends_on,
    created_at: new Date().toISOString(),
    expires_at: new Date(Date.now() + 7 * DAY_MS).toISOString(),
  };
  invitesByApi.set(request.api, [invite, ...invites]);
  return { status: 201, data: invite };
}

function revokeInvite(request: RouteRequest): FakeResponse {
  const remainingInvites = getInvites(request).filter(({ id }) => id !== request.getParam('id'));
  invitesByApi.set(request.api, remainingInvites);
  return { status: 204 };
}

/** The fake has one user, so the only valid codes are that user's own, and there is never a dog to join. */
function previewInvite(request: RouteRequest): FakeResponse {
  const { api, body } = request;
  const invite = getInvites(request).find(({ code }) => code === body.code);
  if (!invite) {
    return createErrorResponse(404, 'invite_not_found');
  }
  const offer: Schemas['InviteOffer'] = {
    owner_id: api.user.id,
    owner_name: api.user.display_name,
    ends_on: invite.ends_on,
    dogs: api.records.list('dogs').filter(({ id }) => invite.dog_ids.includes(id)),
    new_dogs: [],
  };
  return { status: 200, data: offer };
}

function acceptInvite(request: RouteRequest): FakeResponse {
  const { api, body } = request;
  const invite = getInvites(request).find(({ code }) => code === body.code);
  const member = api.records
    .list('members')
    .find(({ dog_id, user_id }) => dog_id === invite?.dog_ids[0] && user_id === api.user.id);
  return member ? { status: 200, data: member } : createErrorResponse(404, 'invite_not_found');
}

function removeMember({ api, getParam }: RouteRequest): FakeResponse {
  if (api.records.find('members', getParam('id'))?.user_id === api.user.id) {
    api.records.remove('dogs', getParam('dog_id'));
  } else {
    api.records.update('members', getParam('id'), { is_former: true });
  }
  return { status: 204 };
}

function transferOwnership({ api, getParam }: RouteRequest): FakeResponse {
  const dogId = getParam('dog_id');
  for (const member of api.records.list('members').filter(({ dog_id }) => dog_id === dogId)) {
    if (member.id === getParam('id')) {
      api.records.update('members', member.id, { role: 'owner', ends_on: null });
      api.records.update('dogs', dogId, { owner_id: member.user_id });
    } else {
      api.records.update('members', member.id, { role: 'caregiver' });
    }
  }
  return { status: 200, data: api.records.find('members', getParam('id')) };
}

export const memberRoutes: FakeRoute[] = [
  { method: 'get', pattern: '/dogs/{dog_id}/invites', handle: listInvites },
  { method: 'post', pattern: '/dogs/{dog_id}/invites', handle: createInvite },
  { method: 'delete', pattern: '/dogs/{dog_id}/invites/{id}', handle: revokeInvite },
  { method: 'post', pattern: '/invites/preview', handle: previewInvite },
  { method: 'post', pattern: '/invites/accept', handle: acceptInvite },
  { method: 'delete', pattern: '/dogs/{dog_id}/members/{id}', handle: removeMember },
  { method: 'post', pattern: '/dogs/{dog_id}/members/{id}/transfer-ownership', handle: transferOwnership },
];
