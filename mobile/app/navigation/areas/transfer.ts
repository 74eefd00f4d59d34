import type { ImportKind } from '@rotaloom/core/contract/imports';
import { CalendarFeedScreen } from '@/app/pages/calendar-feed';
import { PersonalDataScreen } from '@/app/pages/personal-data';
import type { Area } from '../area';
import { getOfficeScreen } from '../getOfficeScreen';

export type TransferRoutes = {
  Import: { kind?: ImportKind } | undefined;
  Export: undefined;
  CalendarFeed: undefined;
  PersonalData: undefined;
};

export const transferArea: Area<TransferRoutes> = {
  pages: {
    Import: {
      component: getOfficeScreen('ImportScreen'),
      path: 'import',
      title: 'Import',
      access: 'admin',
    },
    Export: {
      component: getOfficeScreen('ExportScreen'),
      path: 'export',
      title: 'Export',
      access: 'manager',
    },
    CalendarFeed: {
      component: CalendarFeedScreen,
      path: 'calendar',
      title: 'Calendar link',
      access: 'member',
    },
    PersonalData: {
      component: PersonalDataScreen,
      path: 'my-data',
      title: 'Download my data',
      access: 'member',
    },
  },
  menu: [
    {
      group: 'My work',
      title: 'Calendar link',
      subtitle: 'Your shifts in your own calendar',
      icon: 'link',
      tone: 'accent',
      destination: { name: 'CalendarFeed' },
    },
    {
      group: 'Data',
      title: 'Import',
      subtitle: 'Bring in a spreadsheet',
      icon: 'upload',
      tone: 'info',
      destination: { name: 'Import' },
    },
    {
      group: 'Data',
      title: 'Export',
      subtitle: 'People, rotas and compliance',
      icon: 'download',
      tone: 'success',
      destination: { name: 'Export' },
    },
    {
      group: 'Account',
      title: 'Download my data',
      subtitle: 'A copy of your records and files',
      icon: 'download-cloud',
      tone: 'success',
      destination: { name: 'PersonalData' },
    },
  ],
};
