import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { notificationEndpoints } from '@rotaloom/core/contract/notifications';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  AppState,
  DeviceEventEmitter,
  Linking,
  Modal,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import addAppLinks from '@/app.config';
import { DateTimeInput } from '@/components/common';
import { InputScrollView } from '@/components/common/InputScrollView';
import { Sheet } from '@/components/modals';
import { useDisclosure } from '@/hooks';
import { ConnectionError } from '@/services/apiErrors';
import { FakeAuthClient } from './fakeAuthClient';
import { renderApp } from './renderApp';
import {
  createMembership,
  pressButton,
  renderScreen,
  seedSignedInDevice,
  TEST_SESSION,
} from './renderScreen';
import { createSampleApi } from './sampleData';

process.env.EXPO_PUBLIC_API_URL = 'https://rota.example.com';

beforeEach(() => jest.clearAllMocks());

async function openSignedIn(path: string, auth = new FakeAuthClient()) {
  const api = createSampleApi();
  await seedSignedInDevice(api, createMembership({ role: 'worker' }));
  renderApp({ api, auth }, path);
  await screen.findAllByRole('heading');
  return api;
}

/** Calls every listener that was passed to the mocked `addListener`. */
async function emitEvent(addListener: unknown, event: unknown) {
  const { calls } = (addListener as jest.Mock).mock;
  await act(async () => calls.forEach((call) => call.at(-1)(event)));
}

describe('links', () => {
  test.each(['rotaloom://app', 'https://rota.example.com/app'])(
    'a link to %s opens its screen in the running app',
    async (prefix) => {
      await openSignedIn('more');
      await emitEvent(Linking.addEventListener, {
        url: `${prefix}/notifications`,
      });
      expect(await screen.findByText('Mark all read')).toBeOnTheScreen();
    },
  );

  test("both platforms claim the server's domain", () => {
    const { ios, android } = addAppLinks({ config: {} });
    expect(ios?.associatedDomains).toEqual(['applinks:rota.example.com']);
    expect(android?.intentFilters?.[0]?.data).toContainEqual({
      scheme: 'https',
      host: 'rota.example.com',
      pathPrefix: '/app/',
    });
  });
});

describe('going back', () => {
  /** The system's button on Android, and the header's on iOS. */
  async function pressBack() {
    if (Platform.OS === 'ios') await pressButton('Back');
    else await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  }

  test('from a page that a link opened leads to Home', async () => {
    await openSignedIn('settings');
    await pressBack();
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('from an edited form asks before discarding it', async () => {
    await openSignedIn('organisations/new');
    fireEvent.changeText(screen.getByLabelText('Organisation name'), 'Quay');
    await pressBack();
    await pressButton('Keep editing');
    expect(screen.getByDisplayValue('Quay')).toBeOnTheScreen();
  });
});

test('returning to the foreground refetches fresh data too', async () => {
  const api = await openSignedIn('notifications');
  await screen.findByText('Mark all read');
  await emitEvent(AppState.addEventListener, 'background');
  await emitEvent(AppState.addEventListener, 'active');
  await waitFor(() =>
    expect(api.listRequests(notificationEndpoints.list)).toHaveLength(2),
  );
});

describe('a sign-out made offline', () => {
  async function signOutOffline() {
    const auth = new FakeAuthClient();
    jest
      .spyOn(auth, 'signOut')
      .mockRejectedValueOnce(new ConnectionError('network'));
    const api = await openSignedIn('settings', auth);
    api.isOffline = true;
    await emitEvent(NetInfo.addEventListener, { isConnected: false });
    await pressButton('Sign out');
    await screen.findByLabelText('E-mail address');
    expect(auth.revokedTokens).toEqual([]);
    return auth;
  }

  test('revokes the token on reconnect', async () => {
    const auth = await signOutOffline();
    await emitEvent(NetInfo.addEventListener, { isConnected: true });
    await waitFor(() =>
      expect(auth.revokedTokens).toEqual([TEST_SESSION.token]),
    );
  });

  test('revokes the token after a restart', async () => {
    const auth = await signOutOffline();
    screen.unmount();
    renderApp({ auth });
    await waitFor(() =>
      expect(auth.revokedTokens).toEqual([TEST_SESSION.token]),
    );
  });
});

describe('modals', () => {
  function listVisibleModals() {
    return screen
      .UNSAFE_getAllByType(Modal)
      .filter(({ props }) => props.visible);
  }

  async function renderNestedSheets() {
    const onClose = jest.fn();
    await renderScreen(
      <Sheet title="Outer" onClose={() => onClose('Outer')}>
        <Sheet title="Inner" onClose={() => onClose('Inner')} />
      </Sheet>,
    );
    await screen.findByText('Inner');
    return onClose;
  }

  function SiblingSheets() {
    const firstClosed = useDisclosure();
    return (
      <>
        {!firstClosed.isOpen && (
          <Sheet title="First" onClose={firstClosed.open} />
        )}
        <Sheet title="Second" onClose={jest.fn()} />
      </>
    );
  }

  if (Platform.OS === 'ios') {
    test('a nested sheet shares the view controller of its parent', async () => {
      await renderNestedSheets();
      expect(listVisibleModals()).toHaveLength(1);
    });

    test('a sibling sheet is presented only after the first has closed', async () => {
      await renderScreen(<SiblingSheets />);
      expect(screen.queryByText('Second')).toBeNull();
      await pressButton('Close');
      expect(await screen.findByText('Second')).toBeOnTheScreen();
    });
  } else {
    test('the back button closes only the top sheet', async () => {
      const onClose = await renderNestedSheets();
      fireEvent(listVisibleModals().at(-1)!, 'requestClose');
      expect(onClose.mock.calls).toEqual([['Inner']]);
    });
  }
});

describe('when the keyboard opens', () => {
  function createMeasurable(top: number, height: number) {
    return {
      measureInWindow: (callback: (...frame: number[]) => void) =>
        callback(0, top, 390, height),
    };
  }

  /** The viewport ends at 400, and is scrolled by 30. */
  async function showKeyboard(inputTop: number) {
    await renderScreen(<InputScrollView />);
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    scrollView.instance.getNativeScrollRef = () => createMeasurable(100, 300);
    jest
      .spyOn(TextInput.State, 'currentlyFocusedInput')
      .mockReturnValueOnce(createMeasurable(inputTop, 50) as never);
    fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 30 } } });
    fireEvent(scrollView, 'focus');
    act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
    return scrollView.instance.scrollTo;
  }

  test('a covered field scrolls into view, with room for its error', async () => {
    expect(await showKeyboard(500)).toHaveBeenCalledWith({ y: 220 });
  });

  test('a visible field stays where it is', async () => {
    expect(await showKeyboard(200)).not.toHaveBeenCalled();
  });
});

test.each([
  [{ value: '', maxDate: '2020-05-04' }, new Date(2020, 4, 4)],
  [{ value: '2020-05-04', minDate: '2020-06-01' }, new Date(2020, 5, 1)],
])('the date picker starts within its limits: %j', async (props, expected) => {
  await renderScreen(
    <DateTimeInput label="Start" mode="date" onChange={jest.fn()} {...props} />,
  );
  await pressButton(/^Start/);
  const { value } =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  expect(value).toEqual(expected);
});
