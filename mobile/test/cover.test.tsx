import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import { autoFillEndpoints } from '@rotaloom/core/contract/autoFills';
import { coverEndpoints } from '@rotaloom/core/contract/cover';
import { dashboardEndpoints } from '@rotaloom/core/contract/dashboard';
import { memberEndpoints } from '@rotaloom/core/contract/members';
import { openShiftEndpoints } from '@rotaloom/core/contract/openShifts';
import { timeOffEndpoints } from '@rotaloom/core/contract/timeOff';
import { timesheetEndpoints } from '@rotaloom/core/contract/timesheets';
import { weekOverviewEndpoints } from '@rotaloom/core/contract/weekOverview';
import type { Endpoint } from '@rotaloom/core/contract/endpoint';
import { addDays, getWeekStart } from '@rotaloom/core/rules/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { peopleArea } from '@/app/navigation/areas/people';
import { AutoFillScreen } from '@/app/pages/auto-fill';
import { AutoFillRunScreen } from '@/app/pages/auto-fill-run';
import { AvailabilityScreen } from '@/app/pages/availability';
import { CoverBoardScreen } from '@/app/pages/cover-board';
import { MyTimeOffScreen, TeamTimeOffScreen } from '@/app/pages/time-off';
import { WeekOverviewScreen } from '@/app/pages/week-overview';
import { HomeScreen } from '@/app/tabs/home';
import { TimeOffApprovals } from '@/components/timeOff/TimeOffApprovals';
import { getToday } from '@/utils/format';
import {
  buildCoverShift,
  buildLocationWeek,
  HOLIDAY,
  PREVIEW_SHIFT,
  READY_RUN,
  OVERDUE_OFFER,
} from './coverFixtures';
import { createPage, FakeApiClient } from './fakeApiClient';
import { TOM } from './peopleFixtures';
import { renderScreen } from './renderScreen';
import { buildAssignment } from './shiftFixtures';

async function pressText(text: string): Promise<void> {
  fireEvent.press(await screen.findByText(text));
}

async function expectRequest(
  api: FakeApiClient,
  endpoint: Endpoint,
  request: object,
): Promise<void> {
  await waitFor(() =>
    expect(api.listRequests(endpoint)).toMatchObject([request]),
  );
}

describe('Home', () => {
  it('totals the approval queues, and opens Approvals', async () => {
    const api = new FakeApiClient().stubResponse(dashboardEndpoints.get, {
      vacancyCount: 14,
      expiringDocumentCount: 9,
      approvalCounts: { swaps: 0, documents: 0, timeOff: 2, requests: 3 },
    });
    const { onNavigate } = await renderScreen(<HomeScreen />, {
      api,
      role: 'manager',
    });
    await pressText('5');
    expect(onNavigate).toHaveBeenCalledWith('Approvals', undefined);
  });

  it("leads to last week's unapproved timesheets", async () => {
    const weekStart = addDays(getWeekStart(getToday('Europe/London')), -7);
    const api = new FakeApiClient().stubResponse(timesheetEndpoints.getTotals, {
      plannedMinutes: 480,
      paidMinutes: 480,
      statuses: [{ status: 'planned', count: 1 }],
    });
    const { onNavigate } = await renderScreen(<HomeScreen />, {
      api,
      role: 'manager',
    });
    await pressText('Last week’s hours');
    expect(onNavigate).toHaveBeenCalledWith('Timesheets', { weekStart });
  });

  it('leads to the rota when no shifts are planned', async () => {
    const api = new FakeApiClient()
      .stubResponse(coverEndpoints.list, createPage([]))
      .stubResponse(weekOverviewEndpoints.listUpcoming, { weeks: [] });
    const { onNavigate } = await renderScreen(<HomeScreen />, {
      api,
      role: 'manager',
    });
    await pressText('Add shifts');
    expect(onNavigate).toHaveBeenCalledWith('Rota', undefined);
  });

  it('posts a vacancy to the board in one tap', async () => {
    const api = new FakeApiClient().stubResponse(
      coverEndpoints.list,
      createPage([buildCoverShift()]),
    );
    await renderScreen(<HomeScreen />, { api, role: 'manager' });
    await pressText('Post to board');
    await expectRequest(api, openShiftEndpoints.openShift, {
      body: { open: 'first_come' },
    });
  });

  it('shows a worker the offers that need a response', async () => {
    const api = new FakeApiClient().stubResponse(
      assignmentEndpoints.list,
      createPage([buildAssignment('offered')]),
    );
    await renderScreen(<HomeScreen />, { api, role: 'worker' });
    expect(await screen.findByText('Needs your answer')).toBeOnTheScreen();
    expect(screen.getByText('Accept')).toBeOnTheScreen();
  });
});

it('routes the "Person removed" notification to the cover board', () => {
  expect(peopleArea.notifications?.member_removed?.('m1')).toEqual({
    name: 'CoverBoard',
  });
});

it('nudges an overdue offer from the cover board', async () => {
  const shift = buildCoverShift({
    vacancyCount: 0,
    flaggedAssignments: [OVERDUE_OFFER],
  });
  const api = new FakeApiClient().stubResponse(
    coverEndpoints.list,
    createPage([shift]),
  );
  await renderScreen(<CoverBoardScreen />, { api });
  await pressText('Nudge');
  await expectRequest(api, coverEndpoints.nudge, {
    params: { id: OVERDUE_OFFER.id },
  });
});

it('publishes only the selected locations of the week overview', async () => {
  const api = new FakeApiClient().stubResponse(
    weekOverviewEndpoints.list,
    createPage([buildLocationWeek('Elm'), buildLocationWeek('Oak')]),
  );
  await renderScreen(<WeekOverviewScreen />, { api });
  fireEvent.press(await screen.findByLabelText('Include Elm'));
  await pressText('Publish 1 rota');
  await pressText('Publish');
  await expectRequest(api, weekOverviewEndpoints.publish, {
    body: { locationIds: ['Oak'] },
  });
});

it('has no week actions without a location', async () => {
  const api = new FakeApiClient().stubResponse(
    weekOverviewEndpoints.list,
    createPage([]),
  );
  await renderScreen(<WeekOverviewScreen />, { api });
  await screen.findByText('Add a location first');
  expect(screen.queryByText('Copy last week')).toBeNull();
});

it("keeps the other weekdays when one weekday's availability is saved", async () => {
  const fridayPeriod = { weekday: 5, start: '18:00', end: '23:00' };
  const api = new FakeApiClient().stubResponse(memberEndpoints.get, {
    ...TOM,
    unavailable: [fridayPeriod],
  });
  await renderScreen(<AvailabilityScreen />, { api, role: 'worker' });
  await pressText('Monday');
  await pressText('Not at all');
  await pressText('Save');
  await expectRequest(api, memberEndpoints.update, {
    body: {
      unavailable: [fridayPeriod, { weekday: 1, start: '00:00', end: '00:00' }],
    },
  });
});

describe('time off', () => {
  it('shows a worker why a request was rejected', async () => {
    const api = new FakeApiClient().stubResponse(
      timeOffEndpoints.list,
      createPage([{ ...HOLIDAY, status: 'rejected', reason: 'Too few staff' }]),
    );
    await renderScreen(<MyTimeOffScreen />, { api, role: 'worker' });
    expect(await screen.findByText('Too few staff')).toBeOnTheScreen();
  });

  it('requires a member before a manager records it', async () => {
    const api = new FakeApiClient().stubResponse(
      timeOffEndpoints.list,
      createPage([]),
    );
    await renderScreen(<TeamTimeOffScreen />, { api });
    await pressText('Record time off');
    await pressText('Record');
    expect(
      await screen.findByText('Choose one from the list'),
    ).toBeOnTheScreen();
  });

  it('reports the shifts that approving released', async () => {
    const conflicts = [
      {
        ...PREVIEW_SHIFT,
        assignmentId: 'assignment',
        status: 'accepted',
      } as const,
    ];
    const api = new FakeApiClient()
      .stubResponse(
        timeOffEndpoints.list,
        createPage([{ ...HOLIDAY, conflicts }]),
      )
      .stubResponse(timeOffEndpoints.approve, {
        ...HOLIDAY,
        status: 'approved',
        released: conflicts,
      });
    await renderScreen(<TimeOffApprovals />, { api });
    await pressText('Approve');
    expect(
      await screen.findByText('Time off approved · 1 shift freed'),
    ).toBeOnTheScreen();
  });
});

describe('auto-fill', () => {
  const params = { autoFillId: READY_RUN.id };

  it('starts with the week and location that it was opened for', async () => {
    const api = new FakeApiClient().stubResponse(
      weekOverviewEndpoints.list,
      createPage([buildLocationWeek('Elm'), buildLocationWeek('Oak')]),
    );
    await renderScreen(<AutoFillScreen />, {
      api,
      params: { weekStart: '2027-01-11', locationId: 'Oak' },
    });
    await screen.findByText('6 open places');
    await pressText('Preview a plan');
    await expectRequest(api, autoFillEndpoints.create, {
      body: { weekStart: '2027-01-11', locationIds: ['Oak'] },
    });
  });

  it.each([
    { headcount: 0, title: 'No shifts to fill' },
    { headcount: 4, title: 'Nothing to fill' },
  ])(
    'says "$title" for a headcount of $headcount with no vacancy',
    async ({ headcount, title }) => {
      const api = new FakeApiClient().stubResponse(
        weekOverviewEndpoints.list,
        createPage([
          { ...buildLocationWeek('Elm'), headcount, upcomingVacancyCount: 0 },
        ]),
      );
      await renderScreen(<AutoFillScreen />, { api });
      expect(await screen.findByText(title)).toBeOnTheScreen();
    },
  );

  it('asks before applying a plan to a published rota', async () => {
    const api = new FakeApiClient()
      .stubResponse(autoFillEndpoints.get, READY_RUN)
      .stubResponse(
        weekOverviewEndpoints.list,
        createPage([{ ...buildLocationWeek('Elm'), status: 'published' }]),
      );
    await renderScreen(<AutoFillRunScreen />, { api, params });
    await pressText('Apply 5');
    expect(await screen.findByText('Send offers now?')).toBeOnTheScreen();
  });

  it('cannot apply a plan while the status of its rotas is unknown', async () => {
    const api = new FakeApiClient()
      .stubResponse(autoFillEndpoints.get, READY_RUN)
      .stubError(weekOverviewEndpoints.list, { status: 500 });
    await renderScreen(<AutoFillRunScreen />, { api, params });
    await screen.findByText('Places filled');
    expect(screen.queryByText('Apply 5')).toBeNull();
  });

  it('can publish a draft rota that has no draft left from the run', async () => {
    const api = new FakeApiClient()
      .stubResponse(autoFillEndpoints.get, { ...READY_RUN, status: 'applied' })
      .stubResponse(
        weekOverviewEndpoints.list,
        createPage([buildLocationWeek('Elm')]),
      );
    await renderScreen(<AutoFillRunScreen />, { api, params });
    expect(await screen.findByText('Publish 1 rota')).toBeOnTheScreen();
  });

  it('cancels a run in progress', async () => {
    const api = new FakeApiClient().stubResponse(autoFillEndpoints.get, {
      ...READY_RUN,
      status: 'running',
      totals: null,
    });
    await renderScreen(<AutoFillRunScreen />, { api, params });
    await pressText('Cancel');
    await expectRequest(api, autoFillEndpoints.cancel, {
      params: { id: READY_RUN.id },
    });
  });

  it('starts one run when Run again is pressed twice', async () => {
    const api = new FakeApiClient()
      .stubResponse(autoFillEndpoints.get, { ...READY_RUN, status: 'failed' })
      .stubHandler(autoFillEndpoints.create, () => new Promise(() => {}));
    await renderScreen(<AutoFillRunScreen />, { api, params });
    await pressText('Run again');
    fireEvent.press(await screen.findByRole('button', { busy: true }));
    await expectRequest(api, autoFillEndpoints.create, {
      body: { locationIds: READY_RUN.locationIds },
    });
  });

  it("states a person's proposed overtime in words", async () => {
    const api = new FakeApiClient()
      .stubResponse(autoFillEndpoints.get, READY_RUN)
      .stubResponse(
        autoFillEndpoints.listWorkloads,
        createPage([
          {
            memberId: TOM.id,
            displayName: TOM.displayName,
            existingMinutes: 2040,
            proposedMinutes: 480,
            overtimeMinutes: 120,
          },
        ]),
      );
    await renderScreen(<AutoFillRunScreen />, { api, params });
    await pressText('Hours');
    expect(await screen.findByText('2 h of overtime')).toBeOnTheScreen();
  });

  it('says why a shift is left unfilled', async () => {
    const explanation = '2 qualified: 2 at their cap';
    const api = new FakeApiClient()
      .stubResponse(autoFillEndpoints.get, READY_RUN)
      .stubResponse(
        autoFillEndpoints.listUnfilledShifts,
        createPage([
          {
            ...PREVIEW_SHIFT,
            unfilledCount: 1,
            explanation,
            suggestion: 'Raise a cap.',
          },
        ]),
      );
    await renderScreen(<AutoFillRunScreen />, { api, params });
    await pressText('Left empty');
    expect(await screen.findByText(explanation)).toBeOnTheScreen();
  });

  it('lists the stale proposals after applying', async () => {
    const skipped = [
      {
        code: 'shift_full',
        shiftId: 'shift',
        memberId: 'member',
        label: 'Carer at Elm House',
        detail: 'Shift full',
      },
    ];
    const api = new FakeApiClient()
      .stubResponse(autoFillEndpoints.get, READY_RUN)
      .stubResponse(
        weekOverviewEndpoints.list,
        createPage([buildLocationWeek('Elm')]),
      )
      .stubResponse(autoFillEndpoints.apply, {
        ...READY_RUN,
        status: 'applied',
        skipped,
      });
    await renderScreen(<AutoFillRunScreen />, { api, params });
    await pressText('Apply 5');
    expect(await screen.findByText('1 proposal left out')).toBeOnTheScreen();
  });
});
