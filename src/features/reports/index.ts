export { openReportSheet, type ReportTarget } from './store/reportSheetStore';
