import { MyPayScreen } from '@/app/pages/my-pay';
import { TimesheetScreen } from '@/app/pages/timesheet';
import type { Area } from '../area';
import { getOfficeScreen } from '../getOfficeScreen';

export type PayRoutes = {
  MyPay: undefined;
  Timesheets: { weekStart?: string } | undefined;
  Timesheet: { timesheetId: string };
  PayRuns: undefined;
  PayRun: { runId: string };
  ChargeRuns: undefined;
  ChargeRun: { runId: string };
  Reports: undefined;
  Clients: undefined;
  Client: { clientId: string };
  Uplifts: undefined;
  Reprice: { jobId?: string; from?: string; to?: string } | undefined;
  PayCodes: undefined;
};

export const payArea: Area<PayRoutes> = {
  pages: {
    MyPay: {
      component: MyPayScreen,
      path: 'my-pay',
      title: 'My pay',
      access: 'member',
    },
    Timesheets: {
      component: getOfficeScreen('TimesheetsScreen'),
      path: 'timesheets',
      title: 'Timesheets',
      access: 'manager',
    },
    Timesheet: {
      component: TimesheetScreen,
      path: 'timesheets/:timesheetId',
      title: 'Timesheet',
      access: 'member',
      railItem: 'Timesheets',
    },
    PayRuns: {
      component: getOfficeScreen('PayRunsScreen'),
      path: 'pay-runs',
      title: 'Pay runs',
      access: 'admin',
    },
    PayRun: {
      component: getOfficeScreen('PayRunScreen'),
      path: 'pay-runs/:runId',
      title: 'Pay run',
      access: 'admin',
      railItem: 'PayRuns',
    },
    ChargeRuns: {
      component: getOfficeScreen('ChargeRunsScreen'),
      path: 'charges',
      title: 'Client charges',
      access: 'admin',
    },
    ChargeRun: {
      component: getOfficeScreen('ChargeRunScreen'),
      path: 'charges/:runId',
      title: 'Charge run',
      access: 'admin',
    },
    Reports: {
      component: getOfficeScreen('ReportsScreen'),
      path: 'reports',
      title: 'Reports',
      access: 'manager',
    },
    Clients: {
      component: getOfficeScreen('ClientsScreen'),
      path: 'clients',
      title: 'Clients',
      access: 'admin',
    },
    Client: {
      component: getOfficeScreen('ClientScreen'),
      path: 'clients/:clientId',
      title: 'Client',
      access: 'admin',
    },
    Uplifts: {
      component: getOfficeScreen('UpliftsScreen'),
      path: 'uplifts',
      title: 'Uplifts',
      access: 'admin',
    },
    Reprice: {
      component: getOfficeScreen('RepriceScreen'),
      path: 'reprice',
      title: 'Reprice shifts',
      access: 'admin',
    },
    PayCodes: {
      component: getOfficeScreen('PayCodesScreen'),
      path: 'pay-codes',
      title: 'Pay codes',
      access: 'admin',
    },
  },
  menu: [
    {
      group: 'My work',
      title: 'My pay',
      subtitle: 'Your hours and pay, week by week',
      icon: 'credit-card',
      tone: 'success',
      destination: { name: 'MyPay' },
    },
    {
      group: 'Pay',
      title: 'Timesheets',
      subtitle: 'Check and approve hours',
      icon: 'clock',
      tone: 'warning',
      destination: { name: 'Timesheets' },
    },
    {
      group: 'Pay',
      title: 'Pay runs',
      subtitle: 'Files for payroll',
      icon: 'send',
      tone: 'success',
      destination: { name: 'PayRuns' },
    },
    {
      group: 'Pay',
      title: 'Client charges',
      subtitle: 'Files for accounts',
      icon: 'file-text',
      tone: 'info',
      destination: { name: 'ChargeRuns' },
    },
    {
      group: 'Pay',
      title: 'Reports',
      subtitle: 'Fill rate, cost and margin',
      icon: 'bar-chart-2',
      tone: 'accent',
      destination: { name: 'Reports' },
    },
    {
      group: 'Pay',
      title: 'Clients',
      subtitle: 'Who you supply, and their rates',
      icon: 'tag',
      tone: 'info',
      destination: { name: 'Clients' },
    },
    {
      group: 'Pay',
      title: 'Uplifts',
      subtitle: 'Nights, weekends and holidays',
      icon: 'trending-up',
      tone: 'accent',
      destination: { name: 'Uplifts' },
    },
    {
      group: 'Pay',
      title: 'Reprice shifts',
      subtitle: 'Apply new rates to unpaid shifts',
      icon: 'refresh-cw',
      tone: 'warning',
      destination: { name: 'Reprice' },
    },
    {
      group: 'Pay',
      title: 'Pay codes',
      subtitle: 'Match your payroll package',
      icon: 'hash',
      tone: 'neutral',
      destination: { name: 'PayCodes' },
    },
  ],
  notifications: {
    timesheet_updated: (timesheetId) => ({
      name: 'Timesheet',
      params: { timesheetId },
    }),
    timesheet_queried: (timesheetId) => ({
      name: 'Timesheet',
      params: { timesheetId },
    }),
    pay_changed: () => ({ name: 'MyPay' }),
    pay_run_created: () => ({ name: 'MyPay' }),
  },
};
