import { buildClinic } from '../../../../dev/fakes/api/routes/clinics';
import { NOW } from '../../../../test/time';

import { describeStatus, getStatusNote, selectPhone } from './clinic';
import { buildClinicListing } from './clinic-listing';

test.each([
  [{ status: 'open', next_change_at: '2027-01-15T18:00:00+01:00' }, 'Open until 18:00'],
  [{ status: 'open', next_change_at: '2027-01-15T06:00:00-05:00' }, 'Open until 06:00'],
  [{ status: 'open' }, 'Open 24 hours'],
  [{ status: 'closed', next_change_at: '2027-01-18T08:00:00+01:00' }, 'Closed until Mon 08:00'],
  [{ status: 'closed', next_change_at: '2027-01-22T08:00:00+01:00' }, 'Closed until 22 Jan 08:00'],
  [{ status: 'closed' }, 'Closed'],
  [{ status: 'unknown', next_change_at: '2027-01-15T18:00:00+01:00' }, 'Hours unknown'],
  [{ status: 'unknown', is_holiday: true }, 'Holiday · hours unknown'],
] as const)('the status %j reads "%s"', (fields, expectedLabel) => {
  expect(describeStatus(buildClinic(fields), new Date(NOW)).label).toBe(expectedLabel);
});

test('unreadable hours are shown as mapped', () => {
  expect(getStatusNote(buildClinic({ opening_hours: 'nach Vereinbarung' }))).toBe('nach Vereinbarung');
});

test.each([
  ['open', '101'],
  ['closed', '112'],
  ['unknown', '112'],
] as const)('a clinic that is %s is called on %s', (status, expectedPhone) => {
  expect(selectPhone(buildClinic({ status, phones: ['101'], emergency_phones: ['112'] }))).toBe(
    expectedPhone,
  );
});

describe('the emergency filter', () => {
  const practice = buildClinic({ id: 'practice' });
  const nearestClinics = [buildClinic({ id: 'without-phone', phones: [] }), practice];
  const getFallback = (fields) =>
    buildClinicListing('emergency', { all: nearestClinics, emergency: [buildClinic(fields)] })?.sections.find(
      ({ titleKey }) => titleKey === 'nearestPractices',
    )?.clinics;

  test('offers practices with a phone when its clinics are far away', () => {
    expect(getFallback({ status: 'open', distance_km: 31 })).toEqual([practice]);
  });

  test('offers practices when its clinics are closed', () => {
    expect(getFallback({ status: 'closed' })).toEqual([practice]);
  });

  test('offers no practices when a closed clinic has an emergency number', () => {
    expect(getFallback({ status: 'closed', emergency_phones: ['112'] })).toBeUndefined();
  });

  test('claims no shortage before its own result has loaded', () => {
    expect(buildClinicListing('emergency', { all: nearestClinics })).toBeNull();
  });
});
