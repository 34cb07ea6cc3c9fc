export { PassScreen } from './pass/pass-screen';
export { ReportScreen } from './report/report-screen';
export { SharePdfButton } from './share-pdf-button';
