import { timeOffEndpoints } from '@rotaloom/core/contract/timeOff';
import { screen } from '@testing-library/react-native';
import { CancelTimeOffButton } from '@/components/timeOff/CancelTimeOffButton';
import { TimeOffSheet } from '@/components/timeOff/TimeOffSheet';
import { FakeApiClient } from './fakeApiClient';
import { TOM } from './peopleFixtures';
import { pressButton, renderScreen } from './renderScreen';
import { createSample } from './sampleData';

function renderSheet(api: FakeApiClient) {
  return renderScreen(<TimeOffSheet memberId={TOM.id} onClose={jest.fn()} />, {
    api,
  });
}

test('the sheet reports that booked shifts failed to load', async () => {
  await renderSheet(
    new FakeApiClient().stubError(timeOffEndpoints.listConflicts, {
      status: 500,
    }),
  );

  expect(
    await screen.findByText('Couldn’t check for booked shifts'),
  ).toBeOnTheScreen();
});

test('freed shifts are grouped by location', async () => {
  const [conflict] = createSample(timeOffEndpoints.listConflicts).conflicts;
  const conflicts = ['Elm House', 'Oak Lodge', 'Elm House'].map(
    (locationName) => ({ ...conflict!, locationName }),
  );

  await renderSheet(
    new FakeApiClient().stubResponse(timeOffEndpoints.listConflicts, {
      conflicts,
    }),
  );

  expect(
    await screen.findByText(/^At Elm House: •.+•.+At Oak Lodge: •[^•]+$/),
  ).toBeOnTheScreen();
});

test("the confirmation for cancelling another member's time off names them", async () => {
  const [timeOff] = createSample(timeOffEndpoints.list).items;
  await renderScreen(
    <CancelTimeOffButton
      timeOff={{
        ...timeOff!,
        status: 'approved',
        memberId: TOM.id,
        displayName: TOM.displayName,
      }}
    />,
  );

  await pressButton('Cancel time off');

  expect(
    await screen.findByText('Cancel time off for Tom Whitfield?'),
  ).toBeOnTheScreen();
});
