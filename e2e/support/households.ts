import type { ApiClient, Schemas } from './api-client';
import type { ServerStack } from './server-stack';

export interface Household {
  owner: ApiClient;
  caregiver: ApiClient;
  dog: Schemas['Dog'];
}

/** Two new users without phones, who share a dog that has no records. */
export async function createEmptyHousehold(server: ServerStack): Promise<Household> {
  const [owner, caregiver] = [await server.createUser('Anna'), await server.createUser('Ben')];
  const dog = await owner.createDog();
  await owner.shareDog(dog.id, caregiver);
  return { owner, caregiver, dog };
}
