export { PassScreen } from './pass/pass-screen';
export { ReportScreen } from './report/report-screen';
