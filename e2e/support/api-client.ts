import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import type { components } from '../../src/core/api/schema';

export type Schemas = components['schemas'];

/** Reports the requests of all clients, for the benchmarks. */
export const requestEvents = new EventEmitter<{
  success: [{ method: string; path: string; durationMs: number }];
}>();

/** Calls the API as one user, to arrange a test or to inspect its result. Paths start after /api/v1. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly token: string | null = null,
  ) {}

  /** Returns the response whatever its status. */
  send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(`${this.serverUrl}/api/v1${path}`, {
      method,
      headers: {
        // The production settings redirect a request that bypasses the proxy without this header.
        'X-Forwarded-Proto': 'https',
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
  }

  /** Returns the parsed body, and throws unless the status is 2xx. */
  async request<Body = { id: string }>(method: string, path: string, body?: unknown): Promise<Body> {
    const content = await this.readResponse(method, path, body);
    return content.length > 0 ? JSON.parse(content.toString()) : (undefined as Body);
  }

  download(path: string): Promise<Buffer> {
    return this.readResponse('GET', path);
  }

  private async readResponse(method: string, path: string, body?: unknown): Promise<Buffer> {
    const startTime = performance.now();
    // The app's outbox sends a key with each write, and storing it is part of the write's duration.
    const headers: Record<string, string> = method === 'GET' ? {} : { 'Idempotency-Key': randomUUID() };
    const response = await this.send(method, path, body, headers);
    const content = Buffer.from(await response.arrayBuffer());
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${content}`);
    }
    requestEvents.emit('success', { method, path, durationMs: performance.now() - startTime });
    return content;
  }

  /** Posts `fields` with a new id. */
  create<Body = { id: string }>(path: string, fields: object): Promise<Body> {
    return this.request<Body>('POST', path, { id: randomUUID(), ...fields });
  }

  /** Returns the first page of a list route. */
  async list<Item = { id: string }>(path: string): Promise<Item[]> {
    return (await this.request<{ results: Item[] }>('GET', path)).results;
  }

  createDog(fields: Partial<Schemas['DogRequest']> = {}): Promise<Schemas['Dog']> {
    return this.create('/dogs', { name: 'Bruno', sex: 'male', time_zone: 'Europe/Berlin', ...fields });
  }

  /** Creates a one-off task. */
  createTask(dogId: string, fields: Partial<Schemas['TaskRequest']> = {}): Promise<Schemas['Task']> {
    const defaults = { title: 'Dinner', category: 'feeding', due_at: new Date().toISOString() };
    return this.create(`/dogs/${dogId}/tasks`, { ...defaults, ...fields });
  }

  completeTask(task: Schemas['Task']): Promise<Schemas['Task']> {
    return this.create(`/dogs/${task.dog_id}/tasks/${task.id}/complete`, {
      done_at: new Date().toISOString(),
    });
  }

  pull(cursors: Record<string, string> = {}): Promise<Schemas['SyncResponse']> {
    return this.request('POST', '/sync', { cursors });
  }

  /** Returns the path of this user's own membership of the dog. */
  async getMemberPath(dogId: string): Promise<string> {
    const user = await this.request('GET', '/me');
    const members = await this.list<Schemas['Member']>(`/dogs/${dogId}/members`);
    return `/dogs/${dogId}/members/${members.find((member) => member.user_id === user.id)!.id}`;
  }

  /** Invites the user of `caregiver`, who accepts. */
  async shareDog(dogId: string, caregiver: ApiClient): Promise<void> {
    const { code } = await this.create<{ code: string }>(`/dogs/${dogId}/invites`, {});
    await caregiver.request('POST', '/invites/accept', { code });
  }
}

export function getCursors({ dogs }: Schemas['SyncResponse']): Record<string, string> {
  return Object.fromEntries(dogs.map((dog) => [dog.id, dog.cursor]));
}

export function generateEmail(name: string): string {
  return `${name.toLowerCase().replace(/[^a-z]/g, '')}.${randomUUID().slice(0, 8)}@example.com`;
}
