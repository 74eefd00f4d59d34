import { dashboardEndpoints } from '@rotaloom/core/contract/dashboard';
import {
  openShiftEndpoints,
  type OpenShift,
} from '@rotaloom/core/contract/openShifts';
import { swapEndpoints, type Swap } from '@rotaloom/core/contract/swaps';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ApprovalsScreen } from '@/app/tabs/approvals';
import { BoardScreen } from '@/app/tabs/board';
import { OpenShiftControls } from '@/components/openShifts/OpenShiftControls';
import { OpenWeekSheet } from '@/components/openShifts/OpenWeekSheet';
import { createApiError, createPage, FakeApiClient } from './fakeApiClient';
import { createMembership, renderScreen } from './renderScreen';
import { buildShift, buildSwap, TEST_PAY } from './shiftFixtures';

const { memberId } = createMembership();

function buildOpenShift(dayCount: number): OpenShift {
  return {
    ...buildShift(dayCount),
    ...TEST_PAY,
    vacancyCount: 1,
    claimId: null,
  };
}

function createApi(
  swapsByView: Record<string, Swap[]>,
  openShifts = createPage<OpenShift>([]),
): FakeApiClient {
  return new FakeApiClient()
    .stubResponse(openShiftEndpoints.list, openShifts)
    .stubHandler(swapEndpoints.list, ({ query }) =>
      createPage(swapsByView[swapEndpoints.list.query.parse(query).view] ?? []),
    );
}

describe('Board', () => {
  it('orders swaps and open shifts together by start', async () => {
    const api = createApi(
      { board: [buildSwap()] },
      createPage([buildOpenShift(0), buildOpenShift(2)]),
    );
    await renderScreen(<BoardScreen />, { api, role: 'worker' });
    await screen.findByText('Open shifts');
    // The first match is the label of the "1 Swap" figure.
    const [, ...badges] = screen.getAllByText(/^(Swap|Open shift)$/);
    expect(badges.map((badge) => badge.props.children)).toEqual([
      'Open shift',
      'Swap',
      'Open shift',
    ]);
  });

  it('shows an error instead of an empty board when the incoming swaps fail to load', async () => {
    const api = createApi({}).stubHandler(swapEndpoints.list, ({ query }) =>
      swapEndpoints.list.query.parse(query).view === 'mine'
        ? Promise.reject(createApiError({ status: 500 }))
        : createPage([]),
    );
    await renderScreen(<BoardScreen />, { api, role: 'worker' });
    expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
  });

  it('labels a proposed trade as a trade', async () => {
    const trade = buildSwap({
      status: 'pending_target',
      fromMemberId: memberId,
      toMemberId: 'target',
      returnAssignmentId: 'return',
      returnShift: { ...buildShift(2), ...TEST_PAY },
    });
    await renderScreen(<BoardScreen />, {
      api: createApi({ mine: [trade] }),
      role: 'worker',
    });
    expect(await screen.findByText('Trade offered')).toBeOnTheScreen();
  });

  it('omits a swap that starts after the loaded page of open shifts', async () => {
    const api = createApi(
      { board: [buildSwap()] },
      { items: [buildOpenShift(0)], nextCursor: 'next', total: 60 },
    );
    await renderScreen(<BoardScreen />, { api, role: 'worker' });
    await screen.findByText('Show more');
    expect(screen.queryByText('From Ann Reid')).not.toBeOnTheScreen();
  });

  it('allows a trade on a shift offered to the user', async () => {
    const api = createApi({
      mine: [buildSwap({ status: 'pending_target', toMemberId: memberId })],
    });
    await renderScreen(<BoardScreen />, { api, role: 'worker' });
    fireEvent.press(await screen.findByText('Propose a trade'));
    expect(
      await screen.findByText(/Choose a shift of yours for Ann Reid/),
    ).toBeOnTheScreen();
  });

  it("queues the cancellation of the user's own offer while offline", async () => {
    const api = createApi({ mine: [buildSwap({ fromMemberId: memberId })] });
    await renderScreen(<BoardScreen />, {
      api,
      role: 'worker',
      params: { tab: 'mine' },
    });
    const cancelButton = await screen.findByText('Cancel swap');
    api.isOffline = true;
    fireEvent.press(cancelButton);
    expect(await screen.findByText('Cancel pending')).toBeOnTheScreen();
  });
});

describe('Approvals', () => {
  function renderApprovals(reasons: string[]) {
    const target = {
      memberId: 'target',
      displayName: 'Ben Costa',
      hoursBefore: 36,
      hoursAfter: 44,
      reasons,
      warnings: [],
    };
    const impact = {
      costChange: '0.00',
      overtimeChange: '24.00',
      parties: [target],
    };
    return renderScreen(<ApprovalsScreen />, {
      api: createApi({
        approvals: [buildSwap({ status: 'pending_manager', impact })],
      }),
    });
  }

  it("shows a swap's effect on hours and overtime", async () => {
    await renderApprovals([]);
    expect(await screen.findByText('36 h → 44 h that week')).toBeOnTheScreen();
    expect(screen.getAllByText('+£24.00')).toHaveLength(2);
  });

  it('opens on the first queue that has something waiting', async () => {
    await renderScreen(<ApprovalsScreen />, {
      api: createApi({})
        .stubResponse(openShiftEndpoints.listClaims, createPage([]))
        .stubResponse(dashboardEndpoints.get, {
          vacancyCount: 0,
          expiringDocumentCount: 0,
          approvalCounts: { swaps: 0, documents: 0, timeOff: 0, requests: 2 },
        }),
    });
    expect(
      await screen.findByRole('tab', {
        name: /^Shift requests/,
        selected: true,
      }),
    ).toBeOnTheScreen();
  });

  it('disables Approve while the target is ineligible', async () => {
    await renderApprovals(['No approved First aid']);
    expect(
      await screen.findByRole('button', { name: 'Approve' }),
    ).toBeDisabled();
  });
});

describe('posting to the board', () => {
  const result = { shiftCount: 3, notifiedCount: 12 };

  it('sends the chosen mode for a shift', async () => {
    const api = new FakeApiClient().stubResponse(
      openShiftEndpoints.openShift,
      result,
    );
    await renderScreen(
      <OpenShiftControls shift={{ id: 'shift', open: 'no' }} />,
      { api },
    );
    fireEvent.press(screen.getByText('I pick'));
    await waitFor(() =>
      expect(api.listRequests(openShiftEndpoints.openShift)).toMatchObject([
        { body: { open: 'manager_picks' } },
      ]),
    );
  });

  it('reports how many people were notified of a week', async () => {
    const api = new FakeApiClient().stubResponse(
      openShiftEndpoints.openWeek,
      result,
    );
    await renderScreen(<OpenWeekSheet rotaId="rota" onClose={jest.fn()} />, {
      api,
    });
    fireEvent.press(screen.getByText('Post all'));
    expect(
      await screen.findByText('3 shifts on the board · 12 people told'),
    ).toBeOnTheScreen();
  });
});
