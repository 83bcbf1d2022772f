export { ReportScreen as default } from '@/features/team/report/report-screen';
