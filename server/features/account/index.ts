import { accountEndpoints } from '@rotaloom/core/contract/account';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { deleteAccount } from './deleteAccount';

export const accountFeature: Feature = {
  routes: [defineRoute(accountEndpoints.delete, deleteAccount)],
};
