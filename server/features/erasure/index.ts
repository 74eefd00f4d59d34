import { runInEveryOrganisation } from '../../platform/actions/organisationAction';
import { runTransaction } from '../../platform/actions/transaction';
import type { Feature } from '../../platform/feature';
import { deleteOrphanFiles } from '../documents/storage';
import {
  eraseClosedOrganisations,
  eraseExpiredMemberData,
  eraseUnreferencedUsers,
} from './retention';

export const erasureFeature: Feature = {
  async runNightlyStep(services) {
    await runTransaction(services, eraseClosedOrganisations);
    await runInEveryOrganisation(
      services,
      ['members', 'documents'],
      eraseExpiredMemberData,
    );
    await runTransaction(services, eraseUnreferencedUsers);
    await deleteOrphanFiles(services);
  },
};
