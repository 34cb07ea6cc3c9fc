import { once } from 'node:events';

import { expect, test } from '@playwright/test';

import { runManageCommand } from '../../scripts/server-commands';
import { openChangeSocket } from '../support/change-socket';
import { createEmptyHousehold } from '../support/households';
import { ProductionStack } from '../support/production-stack';

let server: ProductionStack;

test.beforeAll(async () => {
  server = new ProductionStack();
  server.productionEnvironment.PUSH_SENDER = 'rudel_dev.senders.FailOnceSender';
  await server.setUp();
});

test.afterAll(() => server.tearDown());

test('the settings pass check --deploy', async () => {
  await server.runCommand(['seed_clinics']);
  const environment = { ...server.environment, ...server.productionEnvironment };

  const output = await runManageCommand(['check', '--deploy', '--fail-level', 'WARNING'], environment);

  expect(output).toContain('no issues');
});

test('a write through gunicorn signals a socket of the ASGI process', async () => {
  const { owner, caregiver, dog } = await createEmptyHousehold(server);
  const task = await owner.createTask(dog.id);
  const socket = await openChangeSocket(server.socketUrl, owner);
  const signal = once(socket, 'message');

  await caregiver.completeTask(task);

  const [message] = await signal;
  expect(JSON.parse(String(message))).toEqual({ type: 'changed' });
  socket.close();
});

test('the worker retries a failed push', async () => {
  const { owner, caregiver, dog } = await createEmptyHousehold(server);
  const task = await owner.createTask(dog.id);

  await caregiver.completeTask(task);

  const getPushedRecordIds = async () => (await owner.pull()).notifications.map((item) => item.record_id);
  await expect.poll(getPushedRecordIds, { timeout: 60_000 }).toContain(task.id);
});

test('a request without TLS is redirected', async () => {
  const response = await fetch(`${server.apiUrl}/api/v1/health-check`, { redirect: 'manual' });

  expect(response.status).toBe(301);
});
