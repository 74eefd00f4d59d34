import { complianceEndpoints } from '@rotaloom/core/contract/compliance';
import { complianceTypeEndpoints } from '@rotaloom/core/contract/complianceTypes';
import { screen } from '@testing-library/react-native';
import { ComplianceScreen } from '@/app/pages/compliance';
import { BookingRiskList } from '@/components/compliance/BookingRiskList';
import { createPage } from './fakeApiClient';
import { ELM_HOUSE } from './peopleFixtures';
import { renderScreen } from './renderScreen';
import { createSampleApi } from './sampleData';

const params = { tab: 'risks' };

function createApi() {
  return createSampleApi().stubResponse(
    complianceEndpoints.listBookingRisks,
    createPage([]),
  );
}

test('an empty filtered list does not report everyone as compliant', async () => {
  await renderScreen(
    <BookingRiskList scope={{ locationId: ELM_HOUSE.id }} header={null} />,
    { api: createApi() },
  );

  expect(await screen.findByText(/None match these filters/)).toBeOnTheScreen();
});

test('the tab warns when no document is required', async () => {
  const api = createApi().stubResponse(
    complianceTypeEndpoints.list,
    createPage([]),
  );

  await renderScreen(<ComplianceScreen />, { api, params });

  expect(
    await screen.findByText('No job requires a document yet'),
  ).toBeOnTheScreen();
});

test('the tab does not offer the export of documents', async () => {
  await renderScreen(<ComplianceScreen />, { api: createApi(), params });

  await screen.findByText('No shifts at risk');
  expect(screen.queryByLabelText('Export compliance')).toBeNull();
});
