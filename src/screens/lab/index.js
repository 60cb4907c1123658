import LabKeeper from './LabKeeper';

export const screens = {
  Lab: () => require('./LabScreen').default,
  LabReport: () => require('./LabReportScreen').default,
  PageCamera: () => require('./PageCameraScreen').default,
  ReportPages: () => require('./ReportPagesScreen').default,
  MarkerForm: () => require('./MarkerFormScreen').default,
  MarkerTrend: () => require('./MarkerTrendScreen').default,
  Paywall: () => require('./subscription/PaywallScreen').default,
};

export const keepers = [LabKeeper];
