import type { Area } from '../area';

export type PeopleRoutes = {
  People: undefined;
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

export const peopleArea: Area<PeopleRoutes> = {};
