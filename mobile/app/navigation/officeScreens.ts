// The screens that only Managers and Admins open. Register them through `getOfficeScreen`.
export { CloseOrganisationScreen } from '@/app/forms/close-organisation';
export { ImportScreen } from '@/app/forms/import';
export { InvitePersonScreen } from '@/app/forms/invite-person';
export { OrganisationSettingsScreen } from '@/app/forms/organisation-settings';
export { PayCodesScreen } from '@/app/forms/pay-codes';
export { RepriceScreen } from '@/app/forms/reprice';
export { AuditTrailScreen } from '@/app/pages/audit-trail';
export { AutoFillScreen } from '@/app/pages/auto-fill';
export { AutoFillRunScreen } from '@/app/pages/auto-fill-run';
export { ClientScreen, ClientsScreen } from '@/app/pages/clients';
export { ComplianceScreen } from '@/app/pages/compliance';
export { ComplianceTypesScreen } from '@/app/pages/compliance-types';
export { CoverBoardScreen } from '@/app/pages/cover-board';
export { ExportScreen } from '@/app/pages/export';
export { JobsScreen } from '@/app/pages/jobs';
export { LocationsScreen } from '@/app/pages/locations';
export { PersonDetailScreen } from '@/app/pages/person-detail';
export { ReportsScreen } from '@/app/pages/reports';
export { ReviewUploadScreen } from '@/app/pages/review-upload';
export {
  ChargeRunScreen,
  ChargeRunsScreen,
  PayRunScreen,
  PayRunsScreen,
} from '@/app/pages/runs';
export { SetupScreen } from '@/app/pages/setup';
export { SiteRulesScreen } from '@/app/pages/site-rules';
export { TemplateDetailScreen } from '@/app/pages/template-detail';
export { TemplatesScreen } from '@/app/pages/templates';
export { TimesheetsScreen } from '@/app/pages/timesheets';
export { UpliftsScreen } from '@/app/pages/uplifts';
export { WeekOverviewScreen } from '@/app/pages/week-overview';
export { ApprovalsScreen } from '@/app/tabs/approvals';
export { PeopleScreen } from '@/app/tabs/people';
export { RotaScreen } from '@/app/tabs/rota';
