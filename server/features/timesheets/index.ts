import { timesheetEndpoints } from '@rotaloom/core/contract/timesheets';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import {
  approveMatchingTimesheets,
  approvePlannedTimesheets,
  approveTimesheet,
} from './approval';
import { raiseTimesheetQuery, updateTimesheet } from './changes';
import { recordClockIn, recordClockOut } from './clock';
import {
  getTimesheet,
  getTimesheetTotals,
  listCurrentTimesheets,
  listTimesheets,
} from './queries';

export const timesheetsFeature: Feature = {
  routes: [
    defineRoute(timesheetEndpoints.list, (context, { query }) =>
      listTimesheets(context, query),
    ),
    defineRoute(timesheetEndpoints.listCurrent, (context, { query }) =>
      listCurrentTimesheets(context, query.cursor),
    ),
    defineRoute(timesheetEndpoints.getTotals, (context, { query }) =>
      getTimesheetTotals(context, query),
    ),
    defineRoute(timesheetEndpoints.get, (context, { params }) =>
      getTimesheet(context, params.id),
    ),
    defineRoute(timesheetEndpoints.clockIn, (context, { params, body }) =>
      recordClockIn(context, params.id, body.at),
    ),
    defineRoute(timesheetEndpoints.clockOut, (context, { params, body }) =>
      recordClockOut(context, params.id, body.at),
    ),
    defineRoute(timesheetEndpoints.update, (context, { params, body }) =>
      updateTimesheet(context, params.id, body),
    ),
    defineRoute(timesheetEndpoints.raiseQuery, (context, { params, body }) =>
      raiseTimesheetQuery(context, params.id, body.reason),
    ),
    defineRoute(timesheetEndpoints.approve, (context, { params, body }) =>
      approveTimesheet(context, params.id, body),
    ),
    defineRoute(timesheetEndpoints.approveMatching, (context, { body }) =>
      approveMatchingTimesheets(context, body),
    ),
    defineRoute(timesheetEndpoints.approvePlanned, (context, { body }) =>
      approvePlannedTimesheets(context, body.timesheetIds),
    ),
  ],
};
