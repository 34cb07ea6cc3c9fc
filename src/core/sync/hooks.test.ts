import { act } from '@testing-library/react-native';
import { z } from 'zod';

import { ANNA, BEN, BRUNO, buildFeeding, buildMember } from '../../../dev/fakes/api';
import { advanceTime, renderAppHook } from '../../../test/render';

import { useRecordHistory, useRecordRange } from './use-history';
import { useMemberNames } from './use-members';
import { usePreference } from './use-preference';
import { buildUpdateWrite } from './write-builders';

const OLD_MEAL = buildFeeding({ label: 'Old', at: '2026-10-05T08:00:00Z' });
const records = { feedings: [OLD_MEAL, buildFeeding({ label: 'Recent', at: '2027-01-14T08:00:00Z' })] };
const COUNTER = { key: 'counter', schema: z.number(), defaultValue: 0 };

const listFoods = ({ current }) => current.records.map(({ label }) => label);

test('useRecordHistory appends the records before the synced window', async () => {
  const { result } = await renderAppHook(() => useRecordHistory('feedings', BRUNO.id), { records });

  expect(listFoods(result)).toEqual(['Recent', 'Old']);
});

test('useRecordHistory shows a pending edit of an older record', async () => {
  const { result, runtime, setOnline } = await renderAppHook(() => useRecordHistory('feedings', BRUNO.id), {
    records,
  });
  await setOnline(false);
  const write = buildUpdateWrite({
    collection: 'feedings',
    record: OLD_MEAL,
    changes: { label: 'Edited' },
    label: '',
  });

  await act(() => runtime.sync.getEngine().submitWrites(write));
  await advanceTime();

  expect(listFoods(result)).toEqual(['Recent', 'Edited']);
});

test('useRecordRange loads a month before the synced window', async () => {
  const range = { since: new Date('2026-10-01'), until: new Date('2026-11-01') };

  const { result } = await renderAppHook(() => useRecordRange('feedings', [BRUNO.id], range), { records });

  expect(listFoods(result)).toEqual(['Old']);
});

test('useRecordRange makes no request within the synced window', async () => {
  const range = { since: new Date('2027-01-01'), until: new Date('2027-02-01') };

  const { api } = await renderAppHook(() => useRecordRange('feedings', [BRUNO.id], range), { records });

  expect(api.requests.filter(({ method }) => method === 'get')).toEqual([]);
});

test('useMemberNames names a removed member, and not a deleted account', async () => {
  const members = [buildMember(BRUNO, ANNA), buildMember(BRUNO, BEN, { is_former: true })];

  const { result } = await renderAppHook(() => useMemberNames(BRUNO.id), { records: { members } });

  expect([BEN.id, null].map(result.current)).toEqual(['Ben', 'Former member']);
});

test('usePreference applies updates in order', async () => {
  const { result } = await renderAppHook(() => usePreference(COUNTER));
  const [, setCount] = result.current;

  await act(() => Promise.all([setCount((count) => count + 1), setCount((count) => count + 1)]));

  expect(result.current[0]).toBe(2);
});
