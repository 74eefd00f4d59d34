import { FlashList } from '@shopify/flash-list';
import { act, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createRegistry } from '@/app/navigation/registry';
import { EmptyState } from '@/components/common';
import { RegistryContext } from '@/contexts/RegistryContext';
import { RouteStatusProvider } from '@/contexts/RouteStatusContext';
import { createApiError } from './fakeApiClient';
import { REGISTERED_SCREENS } from './registeredScreens';
import { renderScreen } from './renderScreen';
import { createSample, createSampleApi } from './sampleData';

// OpenNotification only redirects, and shows a spinner until it has.
const SCREENS = REGISTERED_SCREENS.filter(
  ({ name }) => name !== 'OpenNotification',
);

function createEmptySample(endpoint: Parameters<typeof createSample>[0]) {
  return JSON.parse(JSON.stringify(createSample(endpoint)), (_key, value) =>
    Array.isArray(value) ? [] : value,
  );
}

function rejectWithServerError(): Promise<never> {
  return Promise.reject(createApiError({ status: 500 }));
}

/** Large text can push the button of such a state off screen. An error state is an `EmptyState` too. */
function listUnscrollableStateTitles(): string[] {
  const scrollableStates = [
    ...screen.UNSAFE_queryAllByType(ScrollView),
    ...screen.UNSAFE_queryAllByType(FlashList),
  ].flatMap((view) => within(view).UNSAFE_queryAllByType(EmptyState));
  return screen
    .UNSAFE_queryAllByType(EmptyState)
    .filter((state) => state.props.action && !scrollableStates.includes(state))
    .map((state) => state.props.title);
}

describe.each(SCREENS)(
  'the screen $name, for the role $role,',
  ({ component: ScreenComponent, role, params }) => {
    async function renderWithResponses(
      respond: Parameters<typeof createSampleApi>[0],
    ) {
      await renderScreen(
        <RegistryContext value={createRegistry(role)}>
          <RouteStatusProvider>
            <ScreenComponent />
          </RouteStatusProvider>
        </RegistryContext>,
        { api: createSampleApi(respond), role, params },
      );
      // Each pass lets one more level of dependent queries start and settle.
      for (let pass = 0; pass < 4; pass++)
        await act(() => jest.advanceTimersByTimeAsync(300));
    }

    it('shows no empty state while it loads', async () => {
      await renderWithResponses(() => new Promise(() => undefined));

      expect(screen.UNSAFE_queryAllByType(EmptyState)).toHaveLength(0);
    });

    it('renders when every list is empty', async () => {
      await renderWithResponses(createEmptySample);

      // The root's error boundary would have replaced it.
      expect(screen.getByTestId('screen-under-test')).toBeOnTheScreen();
      expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
    });

    it('shows one Retry button in place of its spinners if its queries fail', async () => {
      const respond = jest.fn(rejectWithServerError);
      await renderWithResponses(respond);
      const hasQueries = respond.mock.calls.length > 0;

      expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
      expect(screen.queryAllByText('Retry')).toHaveLength(hasQueries ? 1 : 0);
    });

    it.each([
      { state: 'empty', respond: createEmptySample },
      { state: 'error', respond: rejectWithServerError },
    ])('can scroll to the button of its $state state', async ({ respond }) => {
      await renderWithResponses(respond);

      expect(listUnscrollableStateTitles()).toEqual([]);
    });
  },
);
