import { complianceTypeEndpoints } from '@rotaloom/core/contract/complianceTypes';
import { jobEndpoints } from '@rotaloom/core/contract/jobs';
import { locationEndpoints } from '@rotaloom/core/contract/locations';
import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { InvitePersonScreen } from '@/app/forms/invite-person';
import { RequestDocumentSheet } from '@/components/compliance/RequestDocumentSheet';
import { MemberFilterPills } from '@/components/people/MemberFilterPills';
import { FakeApiClient } from './fakeApiClient';
import { CARE } from './peopleFixtures';
import { pressButton, renderScreen } from './renderScreen';
import { setWindow } from './setWindow';

beforeEach(() => setWindow(360));

test('a picker shows a spinner while its options load', async () => {
  const api = new FakeApiClient().stubHandler(
    jobEndpoints.getTree,
    () => new Promise(() => {}),
  );
  await renderScreen(<InvitePersonScreen />, { api });

  await pressButton(/^Qualified jobs/);

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

test('a picker retries options that failed to load', async () => {
  const api = new FakeApiClient().stubError(jobEndpoints.getTree, {
    status: 500,
  });
  await renderScreen(<InvitePersonScreen />, { api });
  await pressButton(/^Qualified jobs/);
  await screen.findByText('Couldn’t load this');
  api.stubResponse(jobEndpoints.getTree, { jobs: [CARE] });

  await pressButton('Retry');

  expect(
    await screen.findByRole('checkbox', { name: /Care/ }),
  ).toBeOnTheScreen();
});

test('compliance types that failed to load are not reported as absent', async () => {
  const api = new FakeApiClient().stubError(complianceTypeEndpoints.list, {
    status: 500,
  });
  await renderScreen(<RequestDocumentSheet onClose={jest.fn()} />, { api });

  await pressButton(/^Document/);

  expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
});

test.each([
  { width: 360, scrollViewCount: 1 },
  { width: 1440, scrollViewCount: 0 },
])(
  'filters have $scrollViewCount scroll views at width $width',
  async ({ width, scrollViewCount }) => {
    setWindow(width);

    await renderScreen(<MemberFilterPills filters={{}} onChange={jest.fn()} />);

    expect(screen.UNSAFE_queryAllByType(ScrollView)).toHaveLength(
      scrollViewCount,
    );
  },
);

test('a filter reports options that failed to load', async () => {
  const api = new FakeApiClient().stubError(locationEndpoints.list, {
    status: 500,
  });
  await renderScreen(<MemberFilterPills filters={{}} onChange={jest.fn()} />, {
    api,
  });

  await pressButton('Location');

  expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
});
