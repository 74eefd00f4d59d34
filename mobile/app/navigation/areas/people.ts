import { ProfileScreen } from '@/app/forms/profile';
import { DeleteAccountScreen } from '@/app/pages/delete-account';
import type { Area } from '../area';
import { getOfficeScreen } from '../getOfficeScreen';

export type PeopleRoutes = {
  /** `memberId` is the person shown beside the list in a wide window. */
  People: { memberId?: string } | undefined;
  PersonDetail: { memberId: string };
  InvitePerson: undefined;
  Locations: undefined;
  Jobs: undefined;
  Profile: undefined;
  Setup: undefined;
  OrganisationSettings: undefined;
  CloseOrganisation: undefined;
  DeleteAccount: undefined;
};

export const peopleArea: Area<PeopleRoutes> = {
  tabs: { People: { component: getOfficeScreen('PeopleScreen') } },
  pages: {
    PersonDetail: {
      component: getOfficeScreen('PersonDetailScreen'),
      path: 'people/:memberId',
      title: 'Person',
      access: 'manager',
      railItem: 'People',
    },
    InvitePerson: {
      component: getOfficeScreen('InvitePersonScreen'),
      path: 'invite',
      title: 'Invite',
      access: 'admin',
      railItem: 'People',
    },
    Locations: {
      component: getOfficeScreen('LocationsScreen'),
      path: 'locations',
      title: 'Locations',
      access: 'admin',
    },
    Jobs: {
      component: getOfficeScreen('JobsScreen'),
      path: 'jobs',
      title: 'Job structure',
      access: 'admin',
    },
    Profile: {
      component: ProfileScreen,
      path: 'profile',
      title: 'My profile',
      access: 'member',
    },
    Setup: {
      component: getOfficeScreen('SetupScreen'),
      path: 'setup',
      title: 'Setup',
      access: 'admin',
    },
    OrganisationSettings: {
      component: getOfficeScreen('OrganisationSettingsScreen'),
      path: 'settings/organisation',
      title: 'Organisation settings',
      access: 'admin',
    },
    CloseOrganisation: {
      component: getOfficeScreen('CloseOrganisationScreen'),
      path: 'settings/close-organisation',
      title: 'Close organisation',
      access: 'admin',
    },
    DeleteAccount: {
      component: DeleteAccountScreen,
      path: 'settings/delete-account',
      title: 'Delete account',
      access: 'member',
    },
  },
  menu: [
    {
      group: 'Organisation',
      title: 'Locations',
      subtitle: 'The sites you staff',
      icon: 'map-pin',
      tone: 'info',
      destination: { name: 'Locations' },
    },
    {
      group: 'Organisation',
      title: 'Job structure',
      subtitle: 'Jobs and their pay rates',
      icon: 'briefcase',
      tone: 'accent',
      destination: { name: 'Jobs' },
    },
    {
      group: 'Organisation',
      title: 'Organisation settings',
      subtitle: 'Swap approval, rest and holiday pay',
      icon: 'sliders',
      tone: 'neutral',
      destination: { name: 'OrganisationSettings' },
    },
  ],
  notifications: {
    member_removed: () => ({ name: 'CoverBoard' }),
    hours_exceeded: (memberId) => ({
      name: 'PersonDetail',
      params: { memberId },
    }),
    member_borrowed: (memberId) => ({
      name: 'PersonDetail',
      params: { memberId },
    }),
  },
};
