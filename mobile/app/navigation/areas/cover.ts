import { AvailabilityScreen } from '@/app/pages/availability';
import { MyTimeOffScreen, TeamTimeOffScreen } from '@/app/pages/time-off';
import { HomeScreen } from '@/app/tabs/home';
import type { Area } from '../area';
import { getOfficeScreen } from '../getOfficeScreen';

export type CoverRoutes = {
  Home: undefined;
  CoverBoard: { issue?: string } | undefined;
  WeekOverview: { weekStart?: string } | undefined;
  AutoFill: { weekStart?: string; locationId?: string } | undefined;
  AutoFillRun: { autoFillId: string };
  Availability: undefined;
  MyTimeOff: undefined;
  TeamTimeOff: undefined;
};

export const coverArea: Area<CoverRoutes> = {
  tabs: { Home: { component: HomeScreen } },
  pages: {
    CoverBoard: {
      component: getOfficeScreen('CoverBoardScreen'),
      path: 'cover',
      title: 'Cover board',
      access: 'manager',
    },
    WeekOverview: {
      component: getOfficeScreen('WeekOverviewScreen'),
      path: 'week',
      title: 'Week overview',
      access: 'manager',
    },
    AutoFill: {
      component: getOfficeScreen('AutoFillScreen'),
      path: 'auto-fill',
      title: 'Auto-fill',
      access: 'manager',
      railItem: 'Rota',
    },
    AutoFillRun: {
      component: getOfficeScreen('AutoFillRunScreen'),
      path: 'auto-fill/:autoFillId',
      title: 'Auto-fill',
      access: 'manager',
      railItem: 'Rota',
    },
    Availability: {
      component: AvailabilityScreen,
      path: 'availability',
      title: 'My availability',
      access: 'member',
    },
    MyTimeOff: {
      component: MyTimeOffScreen,
      path: 'time-off',
      title: 'My time off',
      access: 'member',
    },
    TeamTimeOff: {
      component: TeamTimeOffScreen,
      path: 'time-off/team',
      title: 'Time off',
      access: 'manager',
    },
  },
  menu: [
    {
      group: 'My work',
      title: 'My availability',
      subtitle: 'When you can work each week',
      icon: 'calendar',
      tone: 'info',
      destination: { name: 'Availability' },
    },
    {
      group: 'My work',
      title: 'My time off',
      subtitle: 'Holiday, sickness and other days away',
      icon: 'sun',
      tone: 'warning',
      destination: { name: 'MyTimeOff' },
    },
    {
      group: 'Team',
      title: 'Cover board',
      subtitle: 'Open places, drop-outs and risks',
      icon: 'life-buoy',
      tone: 'danger',
      destination: { name: 'CoverBoard' },
    },
    {
      group: 'Team',
      title: 'Week overview',
      subtitle: 'Copy and publish every location',
      icon: 'grid',
      tone: 'info',
      destination: { name: 'WeekOverview' },
    },
    {
      group: 'Team',
      title: 'Auto-fill',
      subtitle: 'Staff a whole week in seconds',
      icon: 'zap',
      tone: 'accent',
      destination: { name: 'AutoFill' },
    },
    {
      group: 'Team',
      title: 'Time off',
      subtitle: 'Who is away, and sick calls',
      icon: 'thermometer',
      tone: 'warning',
      destination: { name: 'TeamTimeOff' },
    },
  ],
  notifications: {
    offer_reminder: (shiftId) => ({ name: 'ShiftDetail', params: { shiftId } }),
    booking_at_risk: () => ({
      name: 'CoverBoard',
      params: { issue: 'at_risk' },
    }),
    time_off_requested: () => ({
      name: 'Approvals',
      params: { tab: 'timeOff' },
    }),
    time_off_decided: () => ({ name: 'MyTimeOff' }),
  },
};
