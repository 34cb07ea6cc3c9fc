import { ANNA, BEN, BRUNO, buildMember, LUNA } from '../builders';
import { FakeApi } from '../fake-api';

/** The API fake with a sample household, for `npm run demo`. */
export function createDemoApi(): FakeApi {
  const dogs = [BRUNO, LUNA];
  return new FakeApi(ANNA, {
    dogs,
    members: dogs.flatMap((dog) => [buildMember(dog, ANNA), buildMember(dog, BEN)]),
  });
}
