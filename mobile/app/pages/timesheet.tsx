import type { ReactNode } from 'react';
import { Screen } from '@/components/common';
import { TimesheetDetails } from '@/components/timesheets/TimesheetDetails';
import { useAppNavigation, useRouteParams } from '@/hooks';

export function TimesheetScreen(): ReactNode {
  const { timesheetId } = useRouteParams<'Timesheet'>();
  const { goBack } = useAppNavigation();
  return (
    <Screen title="Timesheet" width="narrow">
      <TimesheetDetails timesheetId={timesheetId} onDone={goBack} />
    </Screen>
  );
}
