export { renderDogPdf } from './dog-pdf';
export { buildDogProfile } from './dog-profile';
export { PassScreen } from './pass/pass-screen';
export { ReportScreen } from './report/report-screen';
export { SharePdfButton } from './share-pdf-button';
