import {
  assignmentEndpoints,
  type AssignmentWithShift,
} from '@rotaloom/core/contract/assignments';
import {
  shiftEndpoints,
  type ShiftDetail,
} from '@rotaloom/core/contract/shifts';
import { swapEndpoints } from '@rotaloom/core/contract/swaps';
import { timesheetEndpoints } from '@rotaloom/core/contract/timesheets';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ShiftDetailScreen } from '@/app/pages/shift-detail';
import { MyShiftsScreen } from '@/app/tabs/shifts';
import { createPage, FakeApiClient } from './fakeApiClient';
import { pressButton, renderScreen } from './renderScreen';
import { setWindow } from './setWindow';
import { buildAssignment, TEST_PAY } from './shiftFixtures';

const offer = buildAssignment('offered');
const booking = buildAssignment('accepted');
const shiftDetail: ShiftDetail = {
  ...booking.shift,
  ...TEST_PAY,
  rotaStatus: 'published',
  addressText: '4 Elm Road',
  assignment: booking,
  colleagues: [{ displayName: 'Ben Costa', jobName: 'Carer' }],
};

function createApi(assignment: AssignmentWithShift): FakeApiClient {
  return new FakeApiClient()
    .stubResponse(assignmentEndpoints.list, createPage([assignment]))
    .stubResponse(swapEndpoints.list, createPage([]));
}

function renderMyShifts(api = createApi(offer)) {
  return renderScreen(<MyShiftsScreen />, { api, role: 'worker' });
}

function renderShiftDetail(api = createApi(booking)) {
  return renderScreen(<ShiftDetailScreen />, {
    api,
    role: 'worker',
    params: { shiftId: booking.shiftId },
  });
}

beforeEach(() => setWindow(360));

describe('My shifts', () => {
  it('shows a shift and its pay under its day', async () => {
    await renderMyShifts();
    expect(await screen.findByText('Tomorrow')).toBeOnTheScreen();
    expect(screen.getByText('Carer · £12.00/h · £96.00')).toBeOnTheScreen();
  });

  it('sends the displayed terms with an accept', async () => {
    const { api } = await renderMyShifts(
      createApi(offer).stubResponse(assignmentEndpoints.accept, booking),
    );
    fireEvent.press(await screen.findByText('Accept'));
    const seen = {
      start: offer.shift.start,
      end: offer.shift.end,
      rate: '12.00',
    };
    await waitFor(() =>
      expect(api.listRequests(assignmentEndpoints.accept)).toMatchObject([
        { body: { seen } },
      ]),
    );
  });

  it('accepts every offer at once, each with its own terms', async () => {
    const offers = ['11.00', '13.00'].map((rate) => ({
      ...offer,
      id: rate,
      rate,
    }));
    const { api } = await renderMyShifts(
      createApi(offer)
        .stubResponse(
          assignmentEndpoints.list,
          createPage([booking, ...offers]),
        )
        .stubResponse(assignmentEndpoints.accept, booking),
    );
    await pressButton('Accept both offers');
    await pressButton('Accept 2 shifts');
    await waitFor(() =>
      expect(api.listRequests(assignmentEndpoints.accept)).toMatchObject([
        { body: { seen: { rate: '11.00' } } },
        { body: { seen: { rate: '13.00' } } },
      ]),
    );
  });

  it('replaces the buttons with a pending badge after an offline accept', async () => {
    const { api } = await renderMyShifts();
    const acceptButton = await screen.findByText('Accept');
    api.isOffline = true;
    fireEvent.press(acceptButton);
    expect(await screen.findByText('Accept pending')).toBeOnTheScreen();
    expect(screen.queryByText('Decline')).not.toBeOnTheScreen();
  });

  it('shows the new terms when an accept fails because they changed', async () => {
    const { api } = await renderMyShifts();
    const acceptButton = await screen.findByText('Accept');
    api
      .stubError(assignmentEndpoints.accept, {
        code: 'terms_changed',
        detail: 'This shift has changed.',
      })
      .stubResponse(
        assignmentEndpoints.list,
        createPage([{ ...offer, rate: '11.00', pay: '88.00' }]),
      );
    fireEvent.press(acceptButton);
    expect(
      await screen.findByText(/This shift has changed\.$/),
    ).toBeOnTheScreen();
    expect(
      await screen.findByText('Carer · £11.00/h · £88.00'),
    ).toBeOnTheScreen();
  });
});

describe('My shifts in a wide window', () => {
  beforeEach(() => setWindow(1440));

  it('clears the selected shift when the period changes', async () => {
    await renderMyShifts(
      createApi(booking).stubHandler(assignmentEndpoints.list, ({ query }) =>
        createPage(
          assignmentEndpoints.list.query.parse(query).when === 'past'
            ? []
            : [booking],
        ),
      ),
    );
    await pressButton(/22:00–06:00/);
    fireEvent.press(screen.getByRole('tab', { name: 'Past' }));
    await screen.findByText('No past shifts');
    expect(screen.queryByText('Shift detail')).toBeNull();
  });
});

describe('Shift detail', () => {
  it('states the part of the pay that is above the hourly rate', async () => {
    await renderShiftDetail(createApi({ ...booking, pay: '120.00' }));
    expect(
      await screen.findByText('Pay includes an uplift of £24.00'),
    ).toBeOnTheScreen();
  });

  it('states no uplift for a shift at the hourly rate', async () => {
    await renderShiftDetail();
    await screen.findByText('£96.00');
    expect(screen.queryByText(/uplift/)).toBeNull();
  });

  describe('while the clock state loads,', () => {
    async function renderStartedShift() {
      const shift = { ...booking.shift, start: new Date().toISOString() };
      const api = createApi({ ...booking, shift }).stubHandler(
        timesheetEndpoints.listCurrent,
        () => new Promise(() => undefined),
      );
      await renderShiftDetail(api);
      await screen.findByText('Use the side door');
      return api;
    }

    it('offers no Clock in online', async () => {
      await renderStartedShift();
      expect(screen.queryByText('Clock in')).toBeNull();
    });

    it('offers Clock in offline', async () => {
      const api = await renderStartedShift();
      api.isOffline = true;
      act(() => onlineManager.setOnline(false));
      expect(await screen.findByText('Clock in')).toBeOnTheScreen();
    });
  });

  it('warns that an offline decline does not reach the manager yet', async () => {
    const { api } = await renderShiftDetail();
    await pressButton('Can’t make it');
    api.isOffline = true;
    act(() => onlineManager.setOnline(false));
    expect(
      await screen.findByText(/won’t hear until you reconnect/),
    ).toBeOnTheScreen();
  });

  it('loads a failed address on Retry', async () => {
    const { api } = await renderShiftDetail(
      createApi(booking).stubError(shiftEndpoints.get, { status: 503 }),
    );
    await screen.findByText('Couldn’t load the address and colleagues');
    api.stubResponse(shiftEndpoints.get, shiftDetail);
    await pressButton('Retry');
    expect(await screen.findByText('4 Elm Road')).toBeOnTheScreen();
  });

  it('shows the address and colleagues', async () => {
    await renderShiftDetail(
      createApi(booking).stubResponse(shiftEndpoints.get, shiftDetail),
    );
    expect(await screen.findByText('4 Elm Road')).toBeOnTheScreen();
    expect(screen.getByText('Ben Costa')).toBeOnTheScreen();
  });

  it('omits the colleague list for a former assignee', async () => {
    await renderShiftDetail(
      createApi(booking).stubResponse(shiftEndpoints.get, {
        ...shiftDetail,
        assignment: buildAssignment('cancelled'),
        colleagues: [],
      }),
    );
    await screen.findByText('4 Elm Road');
    expect(screen.queryByText('Also on this shift')).toBeNull();
  });

  it('falls back on the list of assignments when its request fails', async () => {
    await renderShiftDetail(
      createApi(booking).stubError(shiftEndpoints.get, { status: 503 }),
    );
    expect(await screen.findByText('Use the side door')).toBeOnTheScreen();
  });

  it('sends the reason when an accepted shift is declined', async () => {
    const { api } = await renderShiftDetail(
      createApi(booking).stubResponse(
        assignmentEndpoints.decline,
        buildAssignment('declined'),
      ),
    );
    fireEvent.press(await screen.findByText('Can’t make it'));
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'Unwell');
    fireEvent.press(screen.getByText('Give up shift'));
    await waitFor(() =>
      expect(api.listRequests(assignmentEndpoints.decline)).toMatchObject([
        { body: { reason: 'Unwell' } },
      ]),
    );
  });

  it('queues a board post while offline', async () => {
    const { api } = await renderShiftDetail();
    const swapButton = await screen.findByText('Swap');
    api.isOffline = true;
    fireEvent.press(swapButton);
    fireEvent.press(await screen.findByText('Post to the board'));
    expect(await screen.findByText('Swap pending')).toBeOnTheScreen();
  });
});
