import type { User } from '../../src/core/auth/session';
import { DAY_MS } from '../../src/core/format/dates';
import type { DogRecords } from '../../src/core/sync/records';
import type { ApiClient } from '../support/api-client';
import { expect, test } from '../support/fixtures';
import { createEmptyHousehold } from '../support/households';

import { Network } from './network';
import { Random } from './random';
import { SimulatedPhone } from './simulated-phone';
import { Simulation } from './simulation';

const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATIONS ?? 200);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);

// A write may be refused only because its record or its author's access is gone. Any other code, such as
// duplicate_record, means that a write took effect twice or out of order.
const EXPECTED_REFUSAL_CODES = ['not_found', 'dog_not_found', 'dependency_failed'];

async function startPhone(api: ApiClient, network: Network) {
  const phone = new SimulatedPhone(await api.request<User>('GET', '/me'), api.token!, api.serverUrl, network);
  await phone.restart();
  await phone.signIn();
  return phone;
}

function indexRecords(records: DogRecords = {}) {
  return Object.fromEntries(
    Object.entries(records).flatMap(([collection, items]) =>
      items.map((item) => [`${collection}/${item.id}`, item]),
    ),
  );
}

test('three phones converge, and each confirmed write exists once or was shown as refused', async ({
  server,
}) => {
  test.setTimeout(120_000 + OPERATION_COUNT * 1000);
  const random = new Random(SEED);
  const network = new Network(random);
  const { owner, caregiver, dog } = await createEmptyHousehold(server);
  const sitter = await server.createUser('Mia');
  await owner.shareDog(dog.id, sitter);
  const phones = [
    await startPhone(owner, network),
    await startPhone(caregiver, network),
    await startPhone(sitter, network),
  ];
  const [anna, ben, mia] = phones;
  const startTime = new Date(server.getTime().getTime() - 10 * DAY_MS);
  const simulation = new Simulation({ dogId: dog.id, phones, network, random, startTime });

  await simulation.runOperations(Math.floor(OPERATION_COUNT * 0.9));
  await owner.request('DELETE', await sitter.getMemberPath(dog.id));
  await simulation.runOperations(Math.ceil(OPERATION_COUNT * 0.1));
  await simulation.drainOutboxes();
  // What a phone shows after a restart is what it has stored.
  await Promise.all(phones.map((phone) => phone.restart()));

  const { actionLog, missingWrites, counts } = simulation;
  const serverRecords = (await owner.pull()).dogs[0].records as DogRecords;
  const confirmedWrites = actionLog.entries.filter(({ result }) => result === 'confirmed').length;
  console.log(
    `seed=${SEED}`,
    JSON.stringify({
      confirmedWrites,
      refusedWrites: actionLog.refusalCodes.size,
      ...counts,
      ...network.counts,
    }),
  );
  expect(confirmedWrites).toBeGreaterThan(OPERATION_COUNT / 2);
  expect(actionLog.findViolations(serverRecords)).toEqual([]);
  expect([...missingWrites]).toEqual([]);
  expect([...actionLog.refusalCodes].filter(([, code]) => !EXPECTED_REFUSAL_CODES.includes(code))).toEqual(
    [],
  );
  expect(indexRecords(anna.state.dogs[dog.id])).toEqual(indexRecords(serverRecords));
  expect(indexRecords(ben.state.dogs[dog.id])).toEqual(indexRecords(serverRecords));
  expect(mia.state.serverDogs).toEqual({});
});
