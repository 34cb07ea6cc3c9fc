import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import type { User } from '@/core/auth';
import { RuntimeProvider } from '@/core/runtime';
import type { Services } from '@/core/services';
import { startRuntime } from '@/start-runtime';

import { ANNA, BEN, BRUNO, buildMember, FakeApi, type RecordSet } from '../dev/fakes/api';
import { FakeDevice } from '../dev/fakes/device';
import { createMemoryServices } from '../dev/fakes/memory';

export interface EnvironmentOptions {
  /** `dogs` defaults to Bruno, and `members` to Anna and Ben for each dog. */
  records?: RecordSet;
  /** Defaults to Anna, the owner. Null starts signed out. */
  user?: User | null;
  device?: ConstructorParameters<typeof FakeDevice>[0];
  services?: Partial<Services>;
  /** Runs before the first request, for example to add a route. */
  configureApi?: (api: FakeApi) => void;
}

/** Runs the pending promises and the timers that are due within `durationMs`, then renders. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** The real runtime on the API fake and the device fakes, signed in and synced. */
export async function createAppEnvironment(options: EnvironmentOptions = {}) {
  const { records = {}, user = ANNA } = options;
  const dogs = records.dogs ?? [BRUNO];
  const members = dogs.flatMap((dog) => [buildMember(dog, ANNA), buildMember(dog, BEN)]);
  const api = new FakeApi(user ?? ANNA, { dogs, members, ...records });
  options.configureApi?.(api);
  const device = new FakeDevice(options.device);
  const services = { ...createMemoryServices(device), api: api.transport, ...options.services };

  await AsyncStorage.clear();
  const runtime = startRuntime(services);
  if (user) {
    await runtime.session.signIn({ token: 'test-token', user });
  }
  await runtime.synchronize();

  function Providers({ children }: { children: ReactNode }) {
    return (
      <RuntimeProvider runtime={runtime} services={services}>
        {children}
      </RuntimeProvider>
    );
  }

  async function setOnline(isOnline: boolean) {
    api.isReachable = isOnline;
    await act(async () => device.configure({ isConnected: isOnline }));
    await advanceTime();
  }

  return { api, device, runtime, services, setOnline, Providers };
}
