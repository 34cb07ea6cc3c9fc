import { lightTheme } from '../theme';

const { colors, tones } = lightTheme;

// The print view cannot load the app's fonts, so the page uses the system's.
export const STYLESHEET = `
  @page { size: A4; margin: 36pt; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    color: ${colors.text};
    font: 10.5pt/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
    overflow-wrap: break-word;
  }
  header {
    display: flex; align-items: center; gap: 16pt; padding: 16pt; border-radius: 14pt;
    color: ${colors.onPrimary}; background: ${colors.primary};
  }
  header img { width: 76pt; height: 76pt; flex: none; border-radius: 12pt; object-fit: cover; }
  header div { min-width: 0; }
  h1 { font-size: 24pt; line-height: 1.2; }
  h2 { flex: none; color: ${colors.primary}; font-size: 12.5pt; }
  section { margin-top: 13pt; }
  .section-header { display: flex; align-items: baseline; justify-content: space-between; gap: 16pt; margin-bottom: 4pt; }
  .section-header p, footer { font-size: 8.5pt; }
  .facts, .alert { margin-top: 8pt; }
  section, tr, .facts, .alert { break-inside: avoid; }
  .label, th { font-size: 8pt; font-weight: 700; letter-spacing: 0.6pt; text-transform: uppercase; }
  .facts { display: flex; gap: 8pt; }
  .facts div { flex: 1 1 auto; min-width: 0; padding: 8pt 12pt; border: 1px solid ${colors.border}; border-radius: 10pt; }
  .facts .label, th, .muted, .section-header p, footer { color: ${colors.muted}; }
  .value { font-size: 12.5pt; font-weight: 700; }
  .alert { padding: 10pt 12pt; border-radius: 10pt; color: ${tones.danger.strong}; background: ${tones.danger.soft}; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 3pt 10pt 3pt 0; border-bottom: 1px solid ${colors.border}; text-align: left; vertical-align: top; }
  td, .text { white-space: pre-line; }
  td:first-child { font-weight: 600; }
  svg { display: block; width: 100%; }
  footer { margin-top: 18pt; }
`;
