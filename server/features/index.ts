import type { Feature } from '../platform/feature';
import { accountFeature } from './account';
import { assignmentsFeature } from './assignments';
import { auditFeature } from './audit';
import { authFeature } from './auth';
import { autoFillFeature } from './autoFill';
import { calendarFeature } from './calendar';
import { clientsFeature } from './clients';
import { complianceFeature } from './compliance';
import { complianceTypesFeature } from './complianceTypes';
import { coverFeature } from './cover';
import { dashboardFeature } from './dashboard';
import { documentsFeature } from './documents';
import { erasureFeature } from './erasure';
import { exportsFeature } from './exports';
import { importsFeature } from './imports';
import { jobsFeature } from './jobs';
import { locationsFeature } from './locations';
import { membersFeature } from './members';
import { notificationsFeature } from './notifications';
import { openShiftsFeature } from './openShifts';
import { organisationsFeature } from './organisations';
import { payRunsFeature } from './payRuns';
import { reportsFeature } from './reports';
import { repricingFeature } from './repricing';
import { rotasFeature } from './rotas';
import { shiftsFeature } from './shifts';
import { siteRulesFeature } from './siteRules';
import { swapsFeature } from './swaps';
import { templatesFeature } from './templates';
import { timeOffFeature } from './timeOff';
import { timesheetsFeature } from './timesheets';
import { upliftsFeature } from './uplifts';

export const features: Feature[] = [
  accountFeature,
  assignmentsFeature,
  auditFeature,
  authFeature,
  autoFillFeature,
  calendarFeature,
  clientsFeature,
  complianceFeature,
  complianceTypesFeature,
  coverFeature,
  dashboardFeature,
  documentsFeature,
  erasureFeature,
  exportsFeature,
  importsFeature,
  jobsFeature,
  locationsFeature,
  membersFeature,
  notificationsFeature,
  openShiftsFeature,
  organisationsFeature,
  payRunsFeature,
  reportsFeature,
  repricingFeature,
  rotasFeature,
  shiftsFeature,
  siteRulesFeature,
  swapsFeature,
  templatesFeature,
  timeOffFeature,
  timesheetsFeature,
  upliftsFeature,
];
