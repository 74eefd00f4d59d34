import { complianceEndpoints } from '@rotaloom/core/contract/compliance';
import { runInEveryOrganisation } from '../../platform/actions/organisationAction';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import {
  getComplianceSummary,
  listBookingRisks,
  listComplianceDocuments,
} from './overview';
import { sendReminders } from './reminders';
import { alertBookingRisks } from './riskAlerts';

export const complianceFeature: Feature = {
  routes: [
    defineRoute(complianceEndpoints.getSummary, (context, { query }) =>
      getComplianceSummary(context, query),
    ),
    defineRoute(complianceEndpoints.listDocuments, (context, { query }) =>
      listComplianceDocuments(context, query),
    ),
    defineRoute(complianceEndpoints.listBookingRisks, (context, { query }) =>
      listBookingRisks(context, query),
    ),
    defineRoute(complianceEndpoints.sendReminders, (context, { body }) =>
      sendReminders(context, body),
    ),
  ],
  runNightlyStep: (services) =>
    runInEveryOrganisation(services, [], alertBookingRisks),
};
