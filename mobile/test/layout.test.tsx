import { clientEndpoints } from '@rotaloom/core/contract/clients';
import { documentEndpoints } from '@rotaloom/core/contract/documents';
import { memberEndpoints } from '@rotaloom/core/contract/members';
import { FlashList } from '@shopify/flash-list';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { createRegistry } from '@/app/navigation/registry';
import { ClientsScreen } from '@/app/pages/clients';
import { ComplianceScreen } from '@/app/pages/compliance';
import { PeopleScreen } from '@/app/tabs/people';
import {
  Button,
  Grid,
  RowCard,
  Screen,
  SplitView,
  Text,
} from '@/components/common';
import { Sheet } from '@/components/modals';
import { abbreviateName } from '@/components/rota/grid/abbreviateName';
import { getDayWidth } from '@/components/rota/grid/dayWidth';
import { ShiftSheet } from '@/components/rota/ShiftSheet';
import { useDisclosure, useIsExtraWide } from '@/hooks';
import { SCREEN_PATHS } from '../../test/browser/screenPaths';
import { createPage } from './fakeApiClient';
import { renderApp } from './renderApp';
import {
  createMembership,
  pressButton,
  renderScreen,
  seedSignedInDevice,
} from './renderScreen';
import { createRotaApi, TEST_SHIFT } from './rotaFixtures';
import { createSampleApi, SAMPLE_ID } from './sampleData';
import { setWindow } from './setWindow';

it('lists every registered route for the accessibility scan', () => {
  const { tabs, pages } = createRegistry('admin');
  const scannedPaths = Object.values(SCREEN_PATHS)
    .flat()
    .map((path) => path.split('?')[0]);

  expect(new Set(scannedPaths)).toEqual(
    new Set([...tabs, ...pages].map(({ path }) => path)),
  );
});

it.each([
  { width: 360, labelCount: 0 },
  { width: 1440, labelCount: 1 },
])(
  'shows one add button with $labelCount visible labels at $width points',
  async ({ width, labelCount }) => {
    setWindow(width);
    await renderScreen(
      <Screen
        title="Clients"
        addAction={{ label: 'Add client', onPress: jest.fn() }}
      />,
    );

    expect(
      screen.getByRole('button', { name: 'Add client' }),
    ).toBeOnTheScreen();
    expect(screen.queryAllByText('Add client')).toHaveLength(labelCount);
  },
);

it.each([
  { fontScale: 0.8, width: '33.33%' },
  { fontScale: 1, width: '33.33%' },
  { fontScale: 1.5, width: '50%' },
] as const)(
  'makes a cell of a three-column grid $width wide at font scale $fontScale',
  ({ fontScale, width }) => {
    setWindow(360, fontScale);
    render(
      <Grid columns={3}>
        <Text>Cell</Text>
      </Grid>,
    );

    expect(screen.toJSON()).toMatchObject({
      children: [{ props: { style: { width } } }],
    });
  },
);

it.each([
  ['Amara Okafor', 'A. Okafor'],
  ['Łukasz van der Berg', 'Ł. van der Berg'],
  ['Madonna', 'Madonna'],
])('abbreviates %s as %s in the rota grid', (name, expected) => {
  expect(abbreviateName(name)).toBe(expected);
});

it.each([
  { name: 'People', List: PeopleScreen, endpoint: memberEndpoints.get },
  {
    name: 'Compliance',
    List: ComplianceScreen,
    endpoint: documentEndpoints.get,
  },
])(
  'opens the first row of $name in a wide window',
  async ({ List, endpoint }) => {
    setWindow(1440);
    const { api } = await renderScreen(<List />, { api: createSampleApi() });

    await waitFor(() => expect(api.listRequests(endpoint)).toHaveLength(1));
  },
);

it('keeps the first client open when the list beside it changes', async () => {
  setWindow(1440);
  const { api } = await renderScreen(<ClientsScreen />, {
    api: createSampleApi(),
  });
  await screen.findByRole('button', { name: 'Edit client' });

  api.stubResponse(clientEndpoints.list, createPage([]));
  fireEvent.changeText(screen.getByLabelText('Search clients'), 'Oak');
  await screen.findByText('No clients match');

  expect(screen.getByRole('button', { name: 'Edit client' })).toBeOnTheScreen();
});

it('keeps the input of a docked sheet when a tablet rotates', async () => {
  function NotesSheet() {
    return (
      <Sheet title="Shift" docked={useIsExtraWide()} onClose={jest.fn()}>
        <TextInput aria-label="Notes" />
      </Sheet>
    );
  }
  setWindow(1210);
  await renderScreen(<NotesSheet />);
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Side door');

  act(() => setWindow(834));

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Side door');
});

describe('resizing the window under an open sheet', () => {
  function NotesButton() {
    const sheet = useDisclosure();
    return (
      <>
        <Button label="Add notes" onPress={sheet.open} />
        {sheet.isOpen && (
          <Sheet title="Shift" onClose={sheet.close}>
            <TextInput aria-label="Notes" />
          </Sheet>
        )}
      </>
    );
  }

  const splitView = (
    <SplitView
      list={null}
      detail={<NotesButton />}
      placeholder={{ icon: 'user', title: 'Shift', message: 'Choose one.' }}
    />
  );

  it.each([
    {
      owner: 'table row',
      element: <RowCard title="Elm House" actions={<NotesButton />} />,
    },
    { owner: 'detail pane', element: splitView },
  ])('keeps the input of a sheet that a $owner owns', async ({ element }) => {
    setWindow(1210);
    await renderScreen(element);
    await pressButton('Add notes');
    fireEvent.changeText(await screen.findByLabelText('Notes'), 'Side door');

    act(() => setWindow(834));

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Side door');
  });

  it('changes the layout when the sheet closes', async () => {
    setWindow(1210);
    await renderScreen(splitView);
    await pressButton('Add notes');
    act(() => setWindow(834));

    await pressButton('Close');

    expect(screen.queryByText('Add notes')).toBeNull();
  });
});

it.each([
  { role: 'admin', path: `people/${SAMPLE_ID}`, expected: /^People/ },
  { role: 'admin', path: `pay-runs/${SAMPLE_ID}`, expected: /^Pay runs/ },
  { role: 'admin', path: 'reports', expected: /^Reports/ },
  { role: 'admin', path: 'locations', expected: /^More/ },
  { role: 'worker', path: `shifts/${SAMPLE_ID}`, expected: /^Shifts/ },
] as const)(
  'selects $expected in the side rail when the $role opens a link to $path',
  async ({ role, path, expected }) => {
    setWindow(1440);
    const api = createSampleApi();
    await seedSignedInDevice(api, createMembership({ role }));

    renderApp({ api }, path);

    const rail = within(await screen.findByLabelText('Main'));
    expect(rail.getByRole('tab', { selected: true })).toHaveAccessibleName(
      expected,
    );
  },
);

it.each([
  { availableWidth: 1050, dayCount: 7 },
  { availableWidth: 350, dayCount: 3.5 },
  { availableWidth: 304, dayCount: 2.75 },
  { availableWidth: 295, dayCount: 2.75 },
])(
  'shows $dayCount days of the rota in $availableWidth points',
  ({ availableWidth, dayCount }) => {
    expect(availableWidth / getDayWidth(availableWidth, 100)).toBeCloseTo(
      dayCount,
    );
  },
);

it.each([
  { fontScale: 1, headingCount: 0 },
  { fontScale: 2, headingCount: 1 },
])(
  "has $headingCount shift headings in the shift sheet's scrolling list at font scale $fontScale",
  async ({ fontScale, headingCount }) => {
    setWindow(360, fontScale);
    await renderScreen(
      <ShiftSheet shiftId={TEST_SHIFT.id} onClose={jest.fn()} />,
      { api: createRotaApi() },
    );
    await screen.findByText(TEST_SHIFT.locationName);

    const list = within(screen.UNSAFE_getByType(FlashList));
    expect(list.queryAllByText(TEST_SHIFT.locationName)).toHaveLength(
      headingCount,
    );
  },
);

it.each([
  { fontScale: 1, layout: 'rows' },
  { fontScale: 1.5, layout: 'cards' },
])(
  'uses $layout on a tablet at font scale $fontScale',
  async ({ fontScale, layout }) => {
    function LayoutName() {
      return <Text>{useIsExtraWide() ? 'rows' : 'cards'}</Text>;
    }
    setWindow(1366, fontScale);
    await renderScreen(<LayoutName />);

    expect(screen.getByText(layout)).toBeOnTheScreen();
  },
);
