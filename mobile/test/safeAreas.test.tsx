import { screen } from '@testing-library/react-native';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, Text } from '@/components/common';
import { Dialog, Sheet } from '@/components/modals';
import { renderApp } from './renderApp';
import {
  createMembership,
  renderScreen,
  seedSignedInDevice,
} from './renderScreen';
import { createSampleApi } from './sampleData';

type TestElement = typeof screen.root;

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

jest.mocked(useSafeAreaInsets).mockReturnValue(INSETS);

/** Sums the inline padding and margin on `edge` of `element` and its ancestors. Jest applies no classes. */
function getClearance(
  element: TestElement | null,
  edge: 'Top' | 'Bottom',
): number {
  if (!element) return 0;
  const isHostElement = typeof element.type === 'string';
  const style: ViewStyle = StyleSheet.flatten([
    isHostElement && element.props.style,
  ]);
  return (
    Number(style[`padding${edge}`] ?? 0) +
    Number(style[`margin${edge}`] ?? 0) +
    getClearance(element.parent, edge)
  );
}

describe.each([
  { name: 'a screen', Frame: Screen },
  { name: 'a sheet', Frame: Sheet },
  { name: 'a dialog', Frame: Dialog },
])('$name', ({ Frame }) => {
  beforeEach(() =>
    renderScreen(
      <Frame title="Title" footer={<Text>Footer</Text>} onClose={jest.fn()} />,
    ),
  );

  test('keeps its title below the status bar', async () => {
    const title = await screen.findByText('Title');
    expect(getClearance(title, 'Top')).toBeGreaterThanOrEqual(INSETS.top);
  });

  test('keeps its footer above the home bar', async () => {
    const footer = await screen.findByText('Footer');
    expect(getClearance(footer, 'Bottom')).toBe(INSETS.bottom);
  });
});

test('the tab bar stays above the home bar', async () => {
  const api = createSampleApi();
  await seedSignedInDevice(api, createMembership({ role: 'worker' }));
  renderApp({ api }, 'more');
  const tab = await screen.findByRole('tab', { name: 'More' });
  expect(getClearance(tab, 'Bottom')).toBe(INSETS.bottom);
});

test('Sign-in stays below the status bar', async () => {
  renderApp({});
  const wordmark = await screen.findByText('Rotaloom');
  expect(getClearance(wordmark, 'Top')).toBe(INSETS.top);
});
