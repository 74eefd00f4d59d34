import { CloseOrganisationScreen } from '@/app/forms/close-organisation';
import { InvitePersonScreen } from '@/app/forms/invite-person';
import { OrganisationSettingsScreen } from '@/app/forms/organisation-settings';
import { ProfileScreen } from '@/app/forms/profile';
import { DeleteAccountScreen } from '@/app/pages/delete-account';
import { JobsScreen } from '@/app/pages/jobs';
import { LocationsScreen } from '@/app/pages/locations';
import { PersonDetailScreen } from '@/app/pages/person-detail';
import { SetupScreen } from '@/app/pages/setup';
import { PeopleScreen } from '@/app/tabs/people';
import type { Area } from '../area';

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
  tabs: { People: { component: PeopleScreen } },
  pages: {
    PersonDetail: {
      component: PersonDetailScreen,
      path: 'people/:memberId',
      title: 'Person',
      access: 'manager',
    },
    InvitePerson: {
      component: InvitePersonScreen,
      path: 'invite',
      title: 'Invite',
      access: 'admin',
    },
    Locations: {
      component: LocationsScreen,
      path: 'locations',
      title: 'Locations',
      access: 'admin',
    },
    Jobs: {
      component: JobsScreen,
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
      component: SetupScreen,
      path: 'setup',
      title: 'Setup',
      access: 'admin',
    },
    OrganisationSettings: {
      component: OrganisationSettingsScreen,
      path: 'settings/organisation',
      title: 'Organisation settings',
      access: 'admin',
    },
    CloseOrganisation: {
      component: CloseOrganisationScreen,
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
    member_borrowed: (memberId) => ({
      name: 'PersonDetail',
      params: { memberId },
    }),
  },
};
