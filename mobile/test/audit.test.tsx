import { auditEndpoints } from '@rotaloom/core/contract/audit';
import { memberEndpoints } from '@rotaloom/core/contract/members';
import { fireEvent, screen } from '@testing-library/react-native';
import { AuditTrailScreen } from '@/app/pages/audit-trail';
import { createPage, FakeApiClient } from './fakeApiClient';
import { TOM } from './peopleFixtures';
import { pressButton, renderScreen } from './renderScreen';

async function filterByActor() {
  const api = new FakeApiClient()
    .stubResponse(auditEndpoints.list, createPage([]))
    .stubResponse(
      memberEndpoints.list,
      createPage([{ ...TOM, displayName: 'Ann Ash' }]),
    );
  await renderScreen(<AuditTrailScreen />, { api });
  await pressButton('Done by');
  fireEvent.press(await screen.findByRole('radio', { name: /Ann Ash/ }));
}

test('a person filter keeps its label beside the chosen name', async () => {
  await filterByActor();
  expect(await screen.findByText('Done by: Ann Ash')).toBeOnTheScreen();
});

test('filters that match nothing can be cleared', async () => {
  await filterByActor();
  await pressButton('Clear filters');
  expect(await screen.findByText('Done by')).toBeOnTheScreen();
});
