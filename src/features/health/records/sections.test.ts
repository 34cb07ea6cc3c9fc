import { groupByPeriod, sortNewestFirst } from './sections';

test('sortNewestFirst compares instants with different offsets', () => {
  const instants = ['2027-01-15T09:00:00+02:00', '2027-01-15T08:00:00Z'];

  expect(sortNewestFirst(instants, (instant) => instant)).toEqual([instants[1], instants[0]]);
});

test('groupByPeriod puts an instant into its local month', () => {
  const sections = groupByPeriod(['2026-12-31T23:30:00Z', '2026-12-31T22:30:00Z'], 'month', (at) => at);

  expect(sections.map(({ title }) => title)).toEqual(['January 2027', 'December 2026']);
});
