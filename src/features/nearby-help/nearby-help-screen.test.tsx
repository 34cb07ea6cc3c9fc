import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { BRUNO, createErrorResponse, LUNA } from '../../../dev/fakes/api';
import { buildClinic } from '../../../dev/fakes/api/routes/clinics';
import { pressControl, typeText } from '../../../test/interactions';
import { advanceTime, renderApp, renderElement } from '../../../test/render';

import { NearbyHelpScreen } from './nearby-help-screen';

const CONTACT = {
  id: 'contact-1',
  dog_id: BRUNO.id,
  kind: 'vet' as const,
  name: 'Dr. Sample',
  phone: '040 66969 130',
  address: 'Weg 1',
  lat: 53.5,
  lng: 10,
  created_at: '2027-01-01T10:00:00Z',
};

async function renderScreen(options = {}) {
  const environment = await renderElement(<NearbyHelpScreen />, options);
  await advanceTime(1);
  return environment;
}

function respondWithClinics(results) {
  return {
    configureApi: (api) => api.addRoute('get', '/clinics', () => ({ status: 200, data: { results } })),
  };
}

test('the list appears without a map and without a position fix', async () => {
  const location = {
    getPermission: async () => 'granted',
    getLastKnownPosition: async () => ({ lat: 53.55, lng: 9.99 }),
    getCurrentPosition: () => new Promise(() => {}),
  };

  await renderScreen({ services: { MapView: null, location } });

  expect(screen.getByText('Sample Practice')).toBeOnTheScreen();
});

test('the position is sent with three decimals', async () => {
  const { api } = await renderScreen({ device: { position: { lat: 53.551234, lng: 9.993456 } } });

  const { query } = api.requests.find(({ path }) => path === '/clinics')!;
  expect(`${query.lat},${query.lng}`).toBe('53.551,9.993');
});

test('a failed position fix leaves the search', async () => {
  await renderScreen({ device: { positionMode: 'failing' } });

  expect(screen.getByText(/Your location isn’t available/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Town or postcode')).toBeOnTheScreen();
});

test('granting the location permission shows the list', async () => {
  await renderScreen({ device: { permissions: { location: 'undetermined' } } });

  await pressControl('Use my location');
  await advanceTime(1);

  expect(screen.getByText('Sample Practice')).toBeOnTheScreen();
});

test('tapping a marker moves its clinic to the top', async () => {
  await renderScreen();

  fireEvent.press(within(screen.getByTestId('map')).getByRole('button', { name: 'Sample Animal Hospital' }));

  expect(screen.getAllByTestId('clinic-card')[0]).toHaveTextContent(/^Sample Animal Hospital/);
});

test('a status that cannot be refreshed becomes unknown at closing time', async () => {
  const clinic = buildClinic({ status: 'open', next_change_at: '2027-01-15T09:43:00+01:00' });
  const { api } = await renderScreen(respondWithClinics([clinic]));
  expect(screen.getByText('Open until 09:43')).toBeOnTheScreen();
  api.isReachable = false;

  await advanceTime(3 * 60_000);

  expect(screen.getByText('Hours unknown')).toBeOnTheScreen();
});

test('an area without clinics says that there is no data', async () => {
  await renderScreen(respondWithClinics([]));

  expect(screen.getByText('No data for this area')).toBeOnTheScreen();
});

test('a server error offers Retry above the saved contacts', async () => {
  await renderScreen({
    records: { contacts: [CONTACT] },
    configureApi: (api) => api.addRoute('get', '/clinics', () => createErrorResponse(500, 'server_error')),
  });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call Dr. Sample' })).toBeOnTheScreen();
});

test('a device that cannot call shows the number', async () => {
  await renderScreen({ services: { linking: { openUrl: () => Promise.reject(new Error('No handler')) } } });

  await pressControl('Call Sample Practice');

  expect(screen.getByText(/The number is 040 66969 101/)).toBeOnTheScreen();
});

test('a new address of a contact replaces its coordinates', async () => {
  const { api } = await renderScreen({ records: { contacts: [CONTACT] } });
  await pressControl('Saved', 'radio');
  await pressControl(/^Dr. Sample/);

  await typeText('Address', 'Allee 2');
  await pressControl('Save');

  expect(api.records.list('contacts')).toEqual([{ ...CONTACT, address: 'Allee 2', lat: null, lng: null }]);
});

describe('at night', () => {
  const closedClinics = ['1', '2', '3'].map((id) =>
    buildClinic({ id, name: `Practice ${id}`, status: 'closed' }),
  );
  const hospital = buildClinic({ id: '4', name: 'Hospital', status: 'open', distance_km: 24 });

  function respondWithOpenClinics(openClinics) {
    const handle = ({ query }) => ({
      status: 200,
      data: { results: String(query.only_open) === 'true' ? openClinics : closedClinics },
    });
    return { configureApi: (api) => api.addRoute('get', '/clinics', handle) };
  }

  test('the nearest open clinic precedes the closed practices', async () => {
    await renderScreen(respondWithOpenClinics([hospital]));

    expect(screen.getByText('Nearest open vet')).toBeOnTheScreen();
    expect(screen.getAllByTestId('clinic-card')[0]).toHaveTextContent(/^Hospital/);
  });

  test('without an open clinic the list says whom to call', async () => {
    await renderScreen(respondWithOpenClinics([]));

    expect(screen.getByText(/is listed as open now. Call a practice nearby/)).toBeOnTheScreen();
  });
});

describe('after the connection is lost', () => {
  test.each(['Open now', 'Emergency'])('the filter "%s" works on the loaded list', async (filter) => {
    const { api } = await renderScreen();
    api.isReachable = false;

    await pressControl(filter, 'radio');
    await advanceTime(1);

    expect(screen.getByTestId('clinic-card')).toHaveTextContent(/^Sample Animal Hospital/);
  });

  test('a new position keeps the loaded list and says that it is outdated', async () => {
    let resolvePosition;
    const location = {
      getPermission: async () => 'granted',
      getLastKnownPosition: async () => ({ lat: 53.55, lng: 9.99 }),
      getCurrentPosition: () => new Promise((resolve) => (resolvePosition = resolve)),
    };
    const { api } = await renderScreen({ services: { location } });
    api.isReachable = false;

    await act(async () => resolvePosition({ lat: 53.6, lng: 9.99 }));
    await advanceTime(1);

    expect(screen.getByText('Sample Practice')).toBeOnTheScreen();
    expect(screen.getByText(/Distances are from where you were before/)).toBeOnTheScreen();
  });

  test('the list is still there after 10 minutes on another screen', async () => {
    const { api } = await renderApp('/nearby-help');
    await advanceTime(1);
    api.isReachable = false;

    await act(async () => router.navigate('/'));
    await advanceTime(10 * 60_000);
    await act(async () => router.navigate('/nearby-help'));
    await advanceTime(1);

    expect(screen.getByText('Sample Practice')).toBeOnTheScreen();
  });

  test('a failed search keeps the saved contacts in view', async () => {
    const { api } = await renderScreen({
      records: { contacts: [CONTACT] },
      device: { permissions: { location: 'denied' } },
    });
    api.isReachable = false;

    await typeText('Town or postcode', 'Hamburg');
    await advanceTime(300);

    expect(screen.getByRole('button', { name: 'Call Dr. Sample' })).toBeOnTheScreen();
  });
});

test('a failed search offers the emergency contact, once for all dogs that share it', async () => {
  await renderScreen({
    records: { dogs: [BRUNO, LUNA].map((dog) => ({ ...dog, emergency_contact: 'Anna 040 66969 120' })) },
    configureApi: (api) => api.addRoute('get', '/clinics', () => createErrorResponse(503, 'server_error')),
  });

  expect(screen.getByRole('button', { name: 'Call Anna 040 66969 120' })).toBeOnTheScreen();
});

test('signing out removes the clinics found earlier from the phone', async () => {
  const readStorage = async () =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  const { runtime } = await renderScreen();
  expect(await readStorage()).toContain('Sample Practice');

  await act(() => runtime.session.clear());
  await advanceTime(1);

  expect(await readStorage()).not.toContain('Sample Practice');
});

describe('a search for another place', () => {
  async function searchHamburg(handleClinicRequest) {
    const { api } = await renderScreen({ device: { position: { lat: 52.52, lng: 13.4 } } });
    api.addRoute('get', '/clinics', handleClinicRequest);
    await pressControl('Search for a place');
    await typeText('Town or postcode', 'Hamburg');
    await advanceTime(300);
    await advanceTime(1);
    await pressControl('Hamburg');
    await advanceTime(1);
  }

  test('that fails lists the clinics found earlier', async () => {
    await searchHamburg(() => createErrorResponse(500, 'server_error'));

    expect(screen.getByText(/^Near where you were on 15 Jan 2027/)).toBeOnTheScreen();
  });

  test('that is slow lists them after 3 seconds', async () => {
    await searchHamburg(() => new Promise(() => {}));
    expect(screen.queryByText('Vets found earlier')).toBeNull();

    await advanceTime(3000);

    expect(screen.getByText('Vets found earlier')).toBeOnTheScreen();
  });
});

test("a failed search offers the phone's maps app", async () => {
  const { device } = await renderScreen({
    configureApi: (api) => api.addRoute('get', '/clinics', () => createErrorResponse(503, 'server_error')),
  });

  await pressControl(/Search in maps app/);

  expect(device.state.openedUrls).toEqual([expect.stringMatching(/=Veterinarian$/)]);
});
