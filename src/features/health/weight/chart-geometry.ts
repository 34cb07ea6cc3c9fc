import { scaleLinear, scaleTime } from 'd3-scale';
import { area, line } from 'd3-shape';

import { convertFromKg, formatDate, formatNumber, toDate } from '@/core/format';
import type { Language } from '@/core/i18n';

import type { Weight } from './weights';

const MARGIN = { top: 10, right: 38, bottom: 24, left: 8 };
const DATE_TICK_SPACING = 64;
const VALUE_TICK_SPACING = 40;
// Keeps a centred date label inside the chart.
const DATE_LABEL_INSET = 22;
// The axis spans at least this share of the weight, so that a scale's noise does not look like a trend.
const MIN_RELATIVE_SPAN = 0.04;
const MAX_MARKER_COUNT = 24;

export interface ChartSize {
  width: number;
  height: number;
}

export interface ChartLabel {
  x: number;
  y: number;
  text: string;
}

/** What the screen and the PDF draw. */
export interface ChartGeometry {
  linePath: string;
  areaPath: string;
  gridPath: string;
  markers: { x: number; y: number; radius: number }[];
  /** Anchored at their end. */
  weightLabels: ChartLabel[];
  /** Anchored at their middle. */
  dateLabels: ChartLabel[];
}

/** `sortedWeights` are newest first and not empty. */
export function buildChartGeometry(
  sortedWeights: readonly Weight[],
  { width, height }: ChartSize,
  language?: Language,
): ChartGeometry {
  const dates = sortedWeights.map(({ on }) => toDate(on)).reverse();
  const values = sortedWeights.map(({ kg }) => convertFromKg(kg)).reverse();
  const [firstDate, lastDate] = [dates[0] as Date, dates.at(-1) as Date];
  const [right, bottom] = [width - MARGIN.right, height - MARGIN.bottom];

  const valueTickCount = Math.floor(height / VALUE_TICK_SPACING);
  const scaleX = scaleTime([firstDate, lastDate], [MARGIN.left, right - MARGIN.left]);
  const scaleY = scaleLinear(getValueDomain(values), [bottom, MARGIN.top]).nice(valueTickCount);
  const points = dates.map((date, index): [number, number] => [
    scaleX(date),
    scaleY(values[index] as number),
  ]);
  const valueTicks = scaleY.ticks(valueTickCount);
  const dateTicks = scaleX
    .ticks(Math.max(Math.floor(right / DATE_TICK_SPACING), 2))
    .filter((tick) => tick.getHours() === 0);

  return {
    linePath: line()(points) ?? '',
    areaPath: area().y0(bottom)(points) ?? '',
    gridPath: valueTicks.map((tick) => `M0,${scaleY(tick)}H${right}`).join(''),
    markers: points
      .map(([x, y], index) => ({ x, y, radius: index === points.length - 1 ? 5 : 3 }))
      .slice(points.length > MAX_MARKER_COUNT ? -1 : 0),
    weightLabels: valueTicks.map((tick) => ({ x: width, y: scaleY(tick) + 4, text: formatNumber(tick) })),
    dateLabels: dateTicks.map((tick) => ({
      x: Math.max(scaleX(tick), DATE_LABEL_INSET),
      y: height - 4,
      text: formatDateTick(tick, dateTicks, language),
    })),
  };
}

function getValueDomain(values: number[]): [number, number] {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(max * MIN_RELATIVE_SPAN - (max - min), 0) / 2;
  return [min - padding, max + padding];
}

function formatDateTick(tick: Date, ticks: Date[], language?: Language): string {
  if (ticks.length === 1 || ticks.some((other) => other.getDate() !== 1)) {
    return formatDate(tick, 'dayMonthShort', language);
  }
  // January is labelled with its year, which also names the year of the months around it.
  return tick.getMonth() === 0 ? String(tick.getFullYear()) : formatDate(tick, 'monthShort', language);
}
