export { ReportScreen as default } from '../../features/health/report-screen';
