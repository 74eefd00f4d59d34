import { authEndpoints } from '@rotaloom/core/contract/auth';
import {
  notificationEndpoints,
  type Notification,
} from '@rotaloom/core/contract/notifications';
import {
  organisationEndpoints,
  type Membership,
} from '@rotaloom/core/contract/organisations';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import type { LiveHandlers } from '@/services/liveClient';
import type { PushMessage } from '@/services/pushGateway';
import type { Services } from '@/services/services';
import { createPage, FakeApiClient } from './fakeApiClient';
import { FakeAuthClient } from './fakeAuthClient';
import { renderApp, signIn } from './renderApp';
import {
  createMembership,
  pressButton,
  seedSignedInDevice,
  TEST_SESSION,
} from './renderScreen';

const membership = createMembership({ role: 'worker' });
const notification: Notification = {
  id: 'n1',
  memberId: membership.memberId,
  kind: 'shift_offered',
  refId: 's1',
  text: 'Carer at Elm House',
  read: false,
  push: true,
  createdAt: '2027-01-08T09:00:00.000Z',
};

function createApi(memberships: Membership[] = [membership]) {
  return new FakeApiClient()
    .stubResponse(
      organisationEndpoints.listMemberships,
      createPage(memberships),
    )
    .stubResponse(notificationEndpoints.list, createPage([notification]))
    .stubResponse(notificationEndpoints.countUnread, { unreadCount: 1 });
}

async function openSignedIn(
  path: string,
  {
    api = createApi(),
    ...services
  }: Partial<Services> & { api?: FakeApiClient } = {},
) {
  await seedSignedInDevice(api, membership);
  renderApp({ api, ...services }, path);
  return api;
}

describe('sign-in', () => {
  test('an invalid address is reported beside its field and not sent', async () => {
    const auth = new FakeAuthClient();
    renderApp({ auth });
    fireEvent.changeText(
      await screen.findByLabelText('E-mail address'),
      'amara',
    );
    await pressButton('Send code');
    expect(await screen.findByText(/like name@example.com/)).toBeOnTheScreen();
    expect(auth.codeRecipients).toEqual([]);
  });

  test('a wrong code is rejected', async () => {
    renderApp({});
    await signIn(TEST_SESSION.email, '99999999');
    expect(
      await screen.findByText('Code not valid or expired'),
    ).toBeOnTheScreen();
  });

  test('a pasted code with spaces leads to the organisation list', async () => {
    renderApp({ api: createApi() });
    await signIn(TEST_SESSION.email, '0123 4567');
    expect(await screen.findByText('Harbour Care')).toBeOnTheScreen();
  });

  test('a link from mail selects its organisation after sign-in', async () => {
    renderApp({ api: createApi() }, `open?organisationId=${membership.id}`);
    await signIn(TEST_SESSION.email);
    expect(await screen.findByText('Mark all read')).toBeOnTheScreen();
  });

  test('a link opened while signed out continues after sign-in', async () => {
    renderApp({ api: createApi() }, 'notifications');
    await signIn(TEST_SESSION.email);
    await pressButton(/Harbour Care/);
    expect(await screen.findByText('Mark all read')).toBeOnTheScreen();
  });
});

describe('organisations', () => {
  test("Create organisation defaults to the device's zone and currency", async () => {
    const api = await openSignedIn('', { api: createApi([]) });
    await pressButton('Create organisation');
    fireEvent.changeText(
      await screen.findByLabelText('Organisation name'),
      'Quay Staffing',
    );
    fireEvent.changeText(screen.getByLabelText('Your name'), 'Amara');
    await pressButton('Create organisation');
    await waitFor(() =>
      expect(api.listRequests(organisationEndpoints.create)).toMatchObject([
        {
          body: {
            name: 'Quay Staffing',
            displayName: 'Amara',
            timeZone: 'Europe/London',
            currency: 'GBP',
          },
        },
      ]),
    );
  });

  test('a member whose organisation is no longer listed is notified that access has ended', async () => {
    await openSignedIn('', { api: createApi([]) });
    expect(await screen.findByText('Your access has ended')).toBeOnTheScreen();
  });

  test('the currency picker is ordered by name', async () => {
    const currencies = [
      { code: 'EUR', name: 'Euro' },
      { code: 'GBP', name: 'British Pound' },
    ];
    await openSignedIn('organisations/new', {
      api: createApi().stubResponse(organisationEndpoints.getRegionOptions, {
        timeZones: [],
        currencies,
      }),
    });
    await screen.findByText('British Pound');
    await pressButton(/^Currency/);
    const codes = await screen.findAllByText(/^(EUR|GBP)$/);
    expect(codes.map((code) => code.props.children)).toEqual(['GBP', 'EUR']);
  });

  test('the time zone picker shows an error when its options fail to load', async () => {
    await openSignedIn('organisations/new', {
      api: createApi().stubError(organisationEndpoints.getRegionOptions, {
        status: 500,
      }),
    });
    await pressButton(/^Time zone/);
    expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
  });

  test("a link to someone else's organisation is not reported as lost access", async () => {
    await openSignedIn('open?organisationId=unknown');
    expect(
      await screen.findByText('This is for another organisation'),
    ).toBeOnTheScreen();
  });

  test('a launch link that switches organisation opens its destination there', async () => {
    await openSignedIn('open?organisationId=other', {
      api: createApi([membership, { ...membership, id: 'other' }]),
    });
    expect(await screen.findByText('Mark all read')).toBeOnTheScreen();
  });

  test('the account rows are hidden while the memberships load', async () => {
    const api = createApi().stubHandler(
      organisationEndpoints.listMemberships,
      () => new Promise(() => undefined),
    );
    await openSignedIn('', { api });
    await screen.findByText('Your organisations');
    expect(screen.queryByText('Sign out')).toBeNull();
  });

  test('Sign out stays while failed memberships are refetched', async () => {
    const api = await openSignedIn('', {
      api: createApi().stubError(organisationEndpoints.listMemberships, {
        status: 500,
      }),
    });
    await screen.findByText('Sign out');
    api.stubHandler(
      organisationEndpoints.listMemberships,
      () => new Promise(() => undefined),
    );
    await pressButton('Retry');
    await screen.findByLabelText('Loading');
    expect(screen.getByText('Sign out')).toBeOnTheScreen();
  });

  test('a closed organisation shows its deadline for reopening', async () => {
    await openSignedIn('', {
      api: createApi([
        { ...membership, role: 'admin', closedAt: '2027-01-08T09:00:00.000Z' },
      ]),
    });
    expect(
      await screen.findByText('Admin · reopen before 7 February 2027'),
    ).toBeOnTheScreen();
  });

  test('Join opens the organisation', async () => {
    const api = createApi([{ ...membership, status: 'invited' }]).stubHandler(
      organisationEndpoints.join,
      () => {
        api.stubResponse(
          organisationEndpoints.listMemberships,
          createPage([membership]),
        );
        return membership;
      },
    );
    await openSignedIn('more', { api });
    await pressButton('Join Harbour Care');
    expect(await screen.findByText('Worker at Harbour Care')).toBeOnTheScreen();
  });

  test.each([
    ['worker', ['Home', 'Shifts', 'Board', 'Documents', 'More']],
    ['manager', ['Home', 'Rota', 'People', 'Approvals', 'More']],
  ] as const)('a %s has their own tabs', async (role, expected) => {
    await openSignedIn('more', { api: createApi([{ ...membership, role }]) });
    const tabs = await screen.findAllByRole('tab');
    expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(expected);
  });
});

describe('notifications', () => {
  test('pressing one marks it as read', async () => {
    const api = await openSignedIn('notifications');
    await pressButton(/Unread. New shift/);
    await waitFor(() =>
      expect(api.listRequests(notificationEndpoints.markRead)).toMatchObject([
        { params: { id: 'n1' } },
      ]),
    );
  });

  test.each<[string, (handlers: LiveHandlers) => void]>([
    ['a live event', (handlers) => handlers.onChange(['notifications'])],
    ['a reconnect', (handlers) => handlers.onConnect()],
  ])('the list is refetched after %s', async (_, emitEvent) => {
    const subscribe = jest.fn().mockReturnValue(() => undefined);
    const api = await openSignedIn('notifications', { live: { subscribe } });
    await screen.findByText(notification.text);
    api.stubResponse(
      notificationEndpoints.list,
      createPage([{ ...notification, text: 'Cook at Quayside' }]),
    );
    act(() => emitEvent(subscribe.mock.lastCall[1]));
    expect(await screen.findByText('Cook at Quayside')).toBeOnTheScreen();
  });

  test('a push message shows as a banner', async () => {
    const onMessage = jest.fn().mockReturnValue(() => undefined);
    await openSignedIn('more', {
      push: { register: async () => 'token', onMessage },
    });
    await waitFor(() => expect(onMessage).toHaveBeenCalled());
    const message: PushMessage = {
      ...notification,
      notificationId: 'n1',
      organisationId: membership.id,
    };
    act(() => onMessage.mock.lastCall[0](message));
    expect(await screen.findByText(notification.text)).toBeOnTheScreen();
  });

  test('the list works when push is denied', async () => {
    await openSignedIn('notifications', {
      push: { register: async () => null, onMessage: jest.fn() },
    });
    expect(await screen.findByText(notification.text)).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('a switch updates one channel of one category', async () => {
    const api = createApi().stubResponse(notificationEndpoints.getPreferences, {
      preferences: [{ category: 'swaps', push: true, mail: true }],
    });
    await openSignedIn('settings/notifications', { api });
    fireEvent.press(
      await screen.findByRole('switch', { name: 'Swaps: E-mail' }),
    );
    await waitFor(() =>
      expect(
        api
          .listRequests(notificationEndpoints.updatePreference)
          .map(({ body }) => body),
      ).toEqual([{ category: 'swaps', mail: false }]),
    );
  });

  test('choosing a theme applies it', async () => {
    const setColorScheme = jest.spyOn(colorScheme, 'set');
    await openSignedIn('settings');
    fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  test('another device can be signed out', async () => {
    const session = {
      id: 'd1',
      deviceName: 'iPad',
      current: false,
      createdAt: notification.createdAt,
      lastUsedAt: notification.createdAt,
    };
    const api = createApi()
      .stubResponse(authEndpoints.listSessions, createPage([session]))
      .stubResponse(authEndpoints.revokeSession, undefined);
    await openSignedIn('settings/devices', { api });
    await pressButton('Sign out iPad');
    expect(await screen.findByText('iPad is signed out')).toBeOnTheScreen();
  });

  test('signing out revokes the token', async () => {
    const auth = new FakeAuthClient();
    await openSignedIn('settings', { auth });
    await pressButton('Sign out');
    await screen.findByLabelText('E-mail address');
    expect(auth.revokedTokens).toEqual([TEST_SESSION.token]);
  });
});
