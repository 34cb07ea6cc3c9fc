import type { Language } from '@/core/i18n';
import type { RecordOf } from '@/core/sync';
import { buildChartGeometry, describeWeightTrend } from '@/features/health';
import { lightTheme } from '@/ui';
import { html, renderPdfText, type Html } from '@/ui/pdf';

const SIZE = { width: 700, height: 170 };

/** `sortedWeights` are newest first, at least two. */
export function renderWeightFigure(sortedWeights: readonly RecordOf<'weights'>[], language: Language): Html {
  const { colors } = lightTheme;
  const chart = buildChartGeometry(sortedWeights, SIZE, language);
  const markers = chart.markers.map(({ x, y, radius }) => html`<circle cx="${x}" cy="${y}" r="${radius}" />`);
  const [weightLabels, dateLabels] = [chart.weightLabels, chart.dateLabels].map((labels) =>
    labels.map(({ x, y, text }) => html`<text x="${x}" y="${y}">${text}</text>`),
  );
  return html`<figure>
    ${renderPdfText(describeWeightTrend(sortedWeights, language))}
    <svg viewBox="0 0 ${SIZE.width} ${SIZE.height}" font-size="11">
      <path d="${chart.gridPath}" stroke="${colors.border}" />
      <path d="${chart.areaPath}" fill="${colors.primary}" fill-opacity="0.1" />
      <path
        d="${chart.linePath}"
        fill="none"
        stroke="${colors.primary}"
        stroke-width="2"
        stroke-linejoin="round"
      />
      <g fill="${colors.primary}">${markers}</g>
      <g fill="${colors.muted}" text-anchor="end">${weightLabels}</g>
      <g fill="${colors.muted}" text-anchor="middle">${dateLabels}</g>
    </svg>
  </figure>`;
}
