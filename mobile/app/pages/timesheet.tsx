import { timesheetEndpoints } from '@rotaloom/core/contract/timesheets';
import type { ReactNode } from 'react';
import { QueryView, Screen } from '@/components/common';
import {
  TimesheetDetails,
  TimesheetFooter,
} from '@/components/timesheets/TimesheetDetails';
import { useApiQuery, useAppNavigation, useRouteParams } from '@/hooks';

export function TimesheetScreen(): ReactNode {
  const { timesheetId } = useRouteParams<'Timesheet'>();
  const { goBack } = useAppNavigation();
  const query = useApiQuery(timesheetEndpoints.get, {
    params: { id: timesheetId },
  });
  return (
    <Screen
      title="Timesheet"
      width="narrow"
      onRefresh={query.refetch}
      footer={
        query.data && <TimesheetFooter timesheet={query.data} onDone={goBack} />
      }
    >
      <QueryView query={query}>
        {(timesheet) => <TimesheetDetails timesheet={timesheet} />}
      </QueryView>
    </Screen>
  );
}
