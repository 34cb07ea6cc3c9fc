import type { User } from '../../src/core/auth/session';
import { DAY_MS } from '../../src/core/format/dates';
import type { DogRecords } from '../../src/core/sync/records';
import type { Schemas } from '../support/api-client';
import { expect, test } from '../support/fixtures';

import { Network } from './network';
import { Random } from './random';
import { SimulatedPhone } from './simulated-phone';
import { Simulation } from './simulation';

const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATIONS ?? 200);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);

// A write may be refused only because its record or its author's access is gone. Any other code, such as
// duplicate_record, means that a write took effect twice or out of order.
const EXPECTED_REFUSAL_CODES = ['not_found', 'dog_not_found', 'dependency_failed'];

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
  const clients = [
    await server.createUser('Anna'),
    await server.createUser('Ben'),
    await server.createUser('Mia'),
  ];
  const [owner] = clients;
  const dog = await owner.createDog();
  const phones: SimulatedPhone[] = [];
  for (const client of clients) {
    if (client !== owner) {
      await owner.shareDog(dog.id, client);
    }
    const phone = new SimulatedPhone(
      await client.request<User>('GET', '/me'),
      client.token!,
      server.apiUrl,
      network,
    );
    await phone.restart();
    await phone.signIn();
    phones.push(phone);
  }
  const [anna, ben, mia] = phones;
  const startTime = new Date(server.getTime().getTime() - 10 * DAY_MS);
  const simulation = new Simulation({ dogId: dog.id, phones, network, random, startTime });

  await simulation.runOperations(Math.floor(OPERATION_COUNT * 0.9));
  const members = await owner.list<Schemas['Member']>(`/dogs/${dog.id}/members`);
  await owner.request(
    'DELETE',
    `/dogs/${dog.id}/members/${members.find(({ user_id }) => user_id === mia.user.id)!.id}`,
  );
  await simulation.runOperations(Math.ceil(OPERATION_COUNT * 0.1));
  await simulation.settle();
  // What a phone shows after a restart is what it has stored.
  await Promise.all(phones.map((phone) => phone.restart()));

  const { ledger, vanishedWrites, counts } = simulation;
  const serverRecords = (await owner.pull()).dogs[0].records as DogRecords;
  const confirmedWrites = ledger.entries.filter(({ result }) => result === 'confirmed').length;
  console.log(
    `seed=${SEED}`,
    JSON.stringify({
      confirmedWrites,
      refusedWrites: ledger.refusalCodes.size,
      ...counts,
      ...network.counts,
    }),
  );
  expect(confirmedWrites).toBeGreaterThan(OPERATION_COUNT / 2);
  expect(ledger.findViolations(serverRecords)).toEqual([]);
  expect([...vanishedWrites]).toEqual([]);
  expect([...ledger.refusalCodes].filter(([, code]) => !EXPECTED_REFUSAL_CODES.includes(code))).toEqual([]);
  expect(indexRecords(anna.state.dogs[dog.id])).toEqual(indexRecords(serverRecords));
  expect(indexRecords(ben.state.dogs[dog.id])).toEqual(indexRecords(serverRecords));
  expect(mia.state.serverDogs).toEqual({});
});
