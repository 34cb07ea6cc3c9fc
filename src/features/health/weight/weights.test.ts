import { buildWeight } from '../../../../dev/fakes/api/health-builders';
import { setLocale } from '../../../../test/locale';

import { buildChartGeometry } from './chart-geometry';
import { formatWeightChange, selectRecentWeights, sortWeights } from './weights';

const SIZE = { width: 354, height: 120 };

const buildWeights = (...dates: string[]) => dates.map((on) => buildWeight({ on }));

test('of two weights on one day, the one entered last is the latest', () => {
  const first = buildWeight({ created_at: '2027-01-15T07:00:00Z' });
  const correction = buildWeight({ created_at: '2027-01-15T07:01:00Z' });

  expect(sortWeights([first, correction])).toEqual([correction, first]);
});

test('recent weights keep the entry before the latest, however old it is', () => {
  const weights = selectRecentWeights(buildWeights('2027-01-09', '2025-01-01', '2024-01-01'), 6);

  expect(weights.map(({ on }) => on)).toEqual(['2027-01-09', '2025-01-01']);
});

test.each([
  [28.7, '−0.3 kg'],
  [28.4, '±0 kg'],
  [28.1, '+0.3 kg'],
])('the change from %d kg to 28.4 kg is %s', (kg, expectedText) => {
  expect(formatWeightChange(buildWeight({ kg }), buildWeight({ kg: 28.4 }))).toBe(expectedText);
});

test('the chart spaces entries by their dates', () => {
  const { markers } = buildChartGeometry(buildWeights('2027-01-11', '2027-01-02', '2027-01-01'), SIZE);

  expect(markers.map(({ x }) => x)).toEqual([8, 38, 308]);
});

test('the chart draws equal weights of one day inside its bounds', () => {
  const { markers, dateLabels } = buildChartGeometry(buildWeights('2027-01-09', '2027-01-09'), SIZE);

  expect(markers.map(({ x, y }) => [x, Math.round(y)])).toEqual([
    [158, 44],
    [158, 44],
  ]);
  expect(dateLabels.map(({ text }) => text)).toEqual(['9 Jan']);
});

test('the chart labels January with its year', () => {
  const { dateLabels } = buildChartGeometry(buildWeights('2027-02-09', '2026-10-20'), SIZE);

  expect(dateLabels.map(({ text }) => text)).toEqual(['Nov', 'Dec', '2027', 'Feb']);
});

test('the chart uses pounds in the US', () => {
  setLocale('en-US');

  const { weightLabels } = buildChartGeometry(buildWeights('2027-01-09', '2027-01-01'), SIZE);

  expect(weightLabels.map(({ text }) => text)).toEqual(['61', '62', '63', '64']);
});
