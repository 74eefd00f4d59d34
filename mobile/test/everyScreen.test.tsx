import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import { jobEndpoints } from '@rotaloom/core/contract/jobs';
import { locationEndpoints } from '@rotaloom/core/contract/locations';
import { memberEndpoints } from '@rotaloom/core/contract/members';
import { payRunEndpoints } from '@rotaloom/core/contract/payRuns';
import { rotaEndpoints } from '@rotaloom/core/contract/rotas';
import { shiftEndpoints } from '@rotaloom/core/contract/shifts';
import { swapEndpoints } from '@rotaloom/core/contract/swaps';
import { templateEndpoints } from '@rotaloom/core/contract/templates';
import { timesheetEndpoints } from '@rotaloom/core/contract/timesheets';
import type { Role } from '@rotaloom/core/rules/permissions';
import { useIsFetching } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { createRegistry } from '@/app/navigation/registry';
import { RegistryContext } from '@/contexts/RegistryContext';
import { REGISTERED_SCREENS } from './registeredScreens';
import { renderScreen } from './renderScreen';
import {
  createSample,
  createSampleApi,
  SAMPLE_ID,
  SAMPLE_WEEK_START,
} from './sampleData';
import { setWindow } from './setWindow';

// The cases come from the registry and the source tree, so a new screen or sheet cannot be left out.

const COMPONENTS_DIRECTORY = join(__dirname, '../components');

const location = createSample(locationEndpoints.get);
const rota = createSample(rotaEndpoints.get);

/** Every sheet receives all of these. Add a new sheet's required props here. */
const SHEET_PROPS = {
  account: createSample(payRunEndpoints.listAccounts).items[0],
  assignment: createSample(assignmentEndpoints.list).items[0],
  candidate: createSample(shiftEndpoints.listCandidates).items[0],
  editableFields: ['displayName', 'phone', 'role', 'jobIds', 'locationIds'],
  entries: [{ row: 2, message: 'Enter a name' }],
  format: 'csv',
  jobs: createSample(jobEndpoints.getTree).jobs,
  kind: 'pay',
  location,
  locationId: SAMPLE_ID,
  member: createSample(memberEndpoints.get),
  rota,
  rotaId: SAMPLE_ID,
  runId: SAMPLE_ID,
  scope: { weekStart: SAMPLE_WEEK_START },
  shift: createSample(shiftEndpoints.get),
  shiftId: SAMPLE_ID,
  skipped: [],
  swap: createSample(swapEndpoints.list).items[0],
  template: createSample(templateEndpoints.get),
  timesheet: createSample(timesheetEndpoints.get),
  title: 'Title',
  week: {
    location,
    weekStart: SAMPLE_WEEK_START,
    rota,
  },
  weekday: 1,
  weekStart: SAMPLE_WEEK_START,
  onClose: () => undefined,
};

/** Every exported `…Sheet` and `…Dialog` outside the kit. */
function listSheets() {
  return readdirSync(COMPONENTS_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter((path) => path.endsWith('.tsx') && !path.startsWith('modals'))
    .map((path) => join(COMPONENTS_DIRECTORY, path))
    .flatMap((path) =>
      Array.from(
        readFileSync(path, 'utf8').matchAll(
          /^export function ([A-Z]\w*(?:Sheet|Dialog))\b/gm,
        ),
        ([, name]) => ({ name, component: jest.requireActual(path)[name!] }),
      ),
    );
}

/** A browser displays these strings, but a phone reports an error. */
function listStringsOutsideText(node = screen.UNSAFE_root): string[] {
  if (String(node.type) === 'Text') return [];
  return node.children.flatMap((child) =>
    typeof child === 'string' ? [child] : listStringsOutsideText(child),
  );
}

function FetchIndicator() {
  return useIsFetching() > 0 && <View testID="fetching" />;
}

/** Renders `element` with sample responses, and returns whatever React or a phone would report. */
async function listRenderErrors(
  element: ReactElement,
  role: Role,
  params?: object,
) {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  try {
    await renderScreen(
      <RegistryContext value={createRegistry(role)}>
        {element}
        <FetchIndicator />
      </RegistryContext>,
      { api: createSampleApi(), role, params },
    );
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await waitFor(() => expect(screen.queryByTestId('fetching')).toBeNull());
    return [...consoleError.mock.calls, ...listStringsOutsideText()];
  } catch (error) {
    return [...consoleError.mock.calls, error];
  } finally {
    consoleError.mockRestore();
  }
}

describe.each([
  { device: 'a phone', width: 390, fontScale: 1 },
  { device: 'a phone with large text', width: 390, fontScale: 2 },
  { device: 'a tablet', width: 1366, fontScale: 1 },
])('on $device,', ({ width, fontScale }) => {
  beforeEach(() => setWindow(width, fontScale));

  test.each(REGISTERED_SCREENS)(
    'the screen $name renders for the role $role',
    async ({ component: ScreenComponent, role, params }) => {
      expect(await listRenderErrors(<ScreenComponent />, role, params)).toEqual(
        [],
      );
    },
  );

  test.each(listSheets())(
    '$name renders in a modal',
    async ({ component: SheetComponent }) => {
      expect(
        await listRenderErrors(<SheetComponent {...SHEET_PROPS} />, 'admin'),
      ).toEqual([]);
      expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(true);
    },
  );
});
