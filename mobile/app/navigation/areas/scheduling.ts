import type { Area } from '../area';
import { getOfficeScreen } from '../getOfficeScreen';
import type { Destination } from '../routes';

export type SchedulingRoutes = {
  Rota:
    { locationId?: string; weekStart?: string; shiftId?: string } | undefined;
  Templates: undefined;
  TemplateDetail: { templateId: string };
};

function toShiftDetail(shiftId: string): Destination {
  return { name: 'ShiftDetail', params: { shiftId } };
}

export const schedulingArea: Area<SchedulingRoutes> = {
  tabs: { Rota: { component: getOfficeScreen('RotaScreen') } },
  pages: {
    Templates: {
      component: getOfficeScreen('TemplatesScreen'),
      path: 'templates',
      title: 'Templates',
      access: 'manager',
      railItem: 'Rota',
    },
    TemplateDetail: {
      component: getOfficeScreen('TemplateDetailScreen'),
      path: 'templates/:templateId',
      title: 'Template',
      access: 'manager',
      railItem: 'Rota',
    },
  },
  menu: [
    {
      group: 'Team',
      title: 'Templates',
      subtitle: 'Weekly patterns that fill a rota',
      icon: 'layout',
      tone: 'info',
      destination: { name: 'Templates' },
    },
  ],
  notifications: {
    rota_published: () => ({ name: 'Shifts' }),
    shift_offered: toShiftDetail,
    shift_booked: toShiftDetail,
    shift_changed: toShiftDetail,
    shift_cancelled: toShiftDetail,
    shift_reminder: toShiftDetail,
    no_show_recorded: toShiftDetail,
    shift_declined: (shiftId) => ({ name: 'Rota', params: { shiftId } }),
  },
};
