import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import { documentEndpoints } from '@rotaloom/core/contract/documents';
import { organisationEndpoints } from '@rotaloom/core/contract/organisations';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createPage, type FakeApiClient } from './fakeApiClient';
import { renderApp } from './renderApp';
import {
  createMembership,
  pressButton,
  seedSignedInDevice,
} from './renderScreen';
import { createSampleApi } from './sampleData';

const SERVER_ERROR = { status: 500 };
const PARTIAL_FAILURE_TEXT = 'Some of this didn’t load';

async function openWorkerHome(api: FakeApiClient) {
  const membership = createMembership({ role: 'worker' });
  const subscribe = jest.fn().mockReturnValue(() => undefined);
  await seedSignedInDevice(api, membership);
  renderApp({ api, live: { subscribe } });
  return {
    emitReconnect: () => act(() => subscribe.mock.lastCall[1].onConnect()),
  };
}

function getDocumentFigure() {
  return screen.getByRole('button', { name: /To upload/ });
}

describe('when a secondary query fails,', () => {
  function createApi(): FakeApiClient {
    return createSampleApi().stubError(documentEndpoints.list, SERVER_ERROR);
  }

  test('its figure shows a dash instead of 0', async () => {
    await openWorkerHome(createApi());
    await screen.findByText(PARTIAL_FAILURE_TEXT);
    expect(getDocumentFigure()).toHaveTextContent(/^–/);
  });

  test('a successful Retry removes the notice', async () => {
    const api = createApi();
    await openWorkerHome(api);
    await screen.findByText(PARTIAL_FAILURE_TEXT);
    api.stubResponse(documentEndpoints.list, createPage([]));
    await pressButton('Retry');
    await waitFor(() => expect(getDocumentFigure()).toHaveTextContent(/^0/));
    expect(screen.queryByText(PARTIAL_FAILURE_TEXT)).toBeNull();
  });

  test('an error state on the same screen replaces the notice', async () => {
    await openWorkerHome(
      createApi().stubError(assignmentEndpoints.list, SERVER_ERROR),
    );
    await screen.findByText('Couldn’t load this');
    expect(screen.queryByText(PARTIAL_FAILURE_TEXT)).toBeNull();
  });

  test('an error state without Retry does not replace the notice', async () => {
    await openWorkerHome(
      createApi().stubError(assignmentEndpoints.list, { status: 404 }),
    );
    await screen.findByText('Not available');
    expect(await screen.findByText(PARTIAL_FAILURE_TEXT)).toBeOnTheScreen();
  });

  test("another query's failed refetch does not replace the notice", async () => {
    const api = createApi();
    const { emitReconnect } = await openWorkerHome(api);
    await screen.findByText(PARTIAL_FAILURE_TEXT);
    api.stubError(assignmentEndpoints.list, SERVER_ERROR);
    emitReconnect();
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.getByText(PARTIAL_FAILURE_TEXT)).toBeOnTheScreen();
  });

  test("the Retry of another query's error state refetches it too", async () => {
    const api = createApi().stubError(assignmentEndpoints.list, SERVER_ERROR);
    await openWorkerHome(api);
    await screen.findByText('Couldn’t load this');
    api.stubResponse(documentEndpoints.list, createPage([]));
    await pressButton('Retry');
    await waitFor(() => expect(getDocumentFigure()).toHaveTextContent(/^0/));
  });
});

test('a failed refetch shows the age of the cached data', async () => {
  const api = createSampleApi().stubResponse(
    documentEndpoints.list,
    createPage([]),
  );
  const { emitReconnect } = await openWorkerHome(api);
  await waitFor(() => expect(getDocumentFigure()).toHaveTextContent(/^0/));
  api.stubError(documentEndpoints.list, SERVER_ERROR);
  emitReconnect();
  expect(
    await screen.findByText(/^Couldn’t refresh · last updated \d\d:\d\d$/),
  ).toBeOnTheScreen();
});

describe('with no organisation selected,', () => {
  async function openOrganisations(api: FakeApiClient) {
    api.stubResponse(organisationEndpoints.listMemberships, createPage([]));
    await seedSignedInDevice(api, createMembership());
    renderApp({ api });
    await screen.findByText('Create organisation');
  }

  test('the offline notice shows the age of the list', async () => {
    await openOrganisations(createSampleApi());
    act(() => onlineManager.setOnline(false));
    expect(screen.getByText(/^Offline · last updated/)).toBeOnTheScreen();
  });

  test('a failed secondary query has a notice', async () => {
    await openOrganisations(
      createSampleApi().stubError(
        organisationEndpoints.getRegionOptions,
        SERVER_ERROR,
      ),
    );
    await pressButton('Create organisation');
    expect(await screen.findByText(PARTIAL_FAILURE_TEXT)).toBeOnTheScreen();
  });
});
