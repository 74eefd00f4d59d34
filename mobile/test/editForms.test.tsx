import { clientEndpoints } from '@rotaloom/core/contract/clients';
import { complianceTypeEndpoints } from '@rotaloom/core/contract/complianceTypes';
import { organisationEndpoints } from '@rotaloom/core/contract/organisations';
import { upliftEndpoints } from '@rotaloom/core/contract/uplifts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { OrganisationSettingsScreen } from '@/app/forms/organisation-settings';
import { ComplianceTypeSheet } from '@/components/compliance/ComplianceTypeSheet';
import { ClientSheet } from '@/components/rates/ClientSheet';
import { UpliftSheet } from '@/components/rates/UpliftSheet';
import { FakeApiClient } from './fakeApiClient';
import { createMembership, pressButton, renderScreen } from './renderScreen';

const RECORD = { id: 'record', orgId: 'organisation', name: 'Old name' };
const CLIENT = { ...RECORD, accountCode: null, locations: [], chargeRates: [] };
const COMPLIANCE_TYPE = {
  ...RECORD,
  expiryRequired: true,
  warnDays: 30,
  cannotBeOverridden: false,
  jobIds: [],
  locationCount: 0,
};
const UPLIFT = {
  ...RECORD,
  multiplier: '1.25',
  weekdays: [6, 7],
  dates: [],
  start: null,
  end: null,
  jobId: null,
  jobName: null,
  clientId: null,
  clientName: null,
  chargeable: false,
};

// An unchanged field would overwrite what a colleague saved while the form was open.
test.each([
  {
    name: 'a client',
    endpoint: clientEndpoints.update,
    createSheet: (onClose: () => void) => (
      <ClientSheet client={CLIENT} onClose={onClose} />
    ),
  },
  {
    name: 'a compliance type',
    endpoint: complianceTypeEndpoints.update,
    createSheet: (onClose: () => void) => (
      <ComplianceTypeSheet type={COMPLIANCE_TYPE} onClose={onClose} />
    ),
  },
  {
    name: 'an uplift',
    endpoint: upliftEndpoints.update,
    createSheet: (onClose: () => void) => (
      <UpliftSheet uplift={UPLIFT} onClose={onClose} />
    ),
  },
])('renaming $name sends only the name', async ({ endpoint, createSheet }) => {
  const api = new FakeApiClient()

    .stubResponse(clientEndpoints.update, CLIENT)
    .stubResponse(complianceTypeEndpoints.update, COMPLIANCE_TYPE)
    .stubResponse(upliftEndpoints.update, UPLIFT);
  const onClose = jest.fn();
  await renderScreen(createSheet(onClose), { api });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'New name');

  await pressButton('Save');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(api.listRequests(endpoint)[0]?.body).toEqual({ name: 'New name' });
});

test.each([
  { years: '1', label: 'Save and erase older records' },
  { years: '3', label: 'Save settings' },
  { years: '', label: 'Save settings' },
])(
  'changing a retention period from 2 years to "$years" offers "$label"',
  async ({ years, label }) => {
    const api = new FakeApiClient().stubResponse(organisationEndpoints.get, {
      ...createMembership({ fileRetentionYears: 2 }),
      setup: { location: true, job: true, people: true },
    });
    await renderScreen(<OrganisationSettingsScreen />, { api });
    fireEvent.changeText(
      await screen.findByLabelText('Keep their documents for'),
      years,
    );
    expect(screen.getByRole('button', { name: label })).toBeOnTheScreen();
  },
);
