export { ReportSheetHost } from './components/ReportSheet';
export { REASON_ICONS } from './reasons';
export { openReportSheet, type ReportTarget } from './store/reportSheetStore';
