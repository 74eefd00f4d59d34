import { accountEndpoints } from '@rotaloom/core/contract/account';
import { jobEndpoints } from '@rotaloom/core/contract/jobs';
import { locationEndpoints } from '@rotaloom/core/contract/locations';
import { memberEndpoints } from '@rotaloom/core/contract/members';
import {
  organisationEndpoints,
  type Membership,
} from '@rotaloom/core/contract/organisations';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CloseOrganisationScreen } from '@/app/forms/close-organisation';
import { InvitePersonScreen } from '@/app/forms/invite-person';
import { OrganisationSettingsScreen } from '@/app/forms/organisation-settings';
import { ProfileScreen } from '@/app/forms/profile';
import { DeleteAccountScreen } from '@/app/pages/delete-account';
import { JobsScreen } from '@/app/pages/jobs';
import { LocationsScreen } from '@/app/pages/locations';
import { PersonDetailScreen } from '@/app/pages/person-detail';
import { SetupScreen } from '@/app/pages/setup';
import { SiteRulesScreen } from '@/app/pages/site-rules';
import { PeopleScreen } from '@/app/tabs/people';
import { LocationSheet } from '@/components/locations/LocationSheet';
import { createPage, FakeApiClient } from './fakeApiClient';
import { CARE, ELM_HOUSE, SUPPORT_WORKER, TOM } from './peopleFixtures';
import { createMembership, pressButton, renderScreen } from './renderScreen';

const params = { memberId: TOM.id };

function createApi(overrides?: Partial<Membership>) {
  const membership = createMembership(overrides);
  return new FakeApiClient()
    .stubResponse(
      organisationEndpoints.listMemberships,
      createPage([membership]),
    )
    .stubResponse(organisationEndpoints.get, {
      ...membership,
      setup: { location: true, job: false, people: false },
    })
    .stubResponse(locationEndpoints.list, createPage([ELM_HOUSE]))
    .stubResponse(jobEndpoints.getTree, { jobs: [CARE, SUPPORT_WORKER] })
    .stubResponse(memberEndpoints.list, createPage([TOM]))
    .stubResponse(memberEndpoints.get, TOM);
}

async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

test('a setup step opens its screen', async () => {
  const { onNavigate } = await renderScreen(<SetupScreen />, {
    api: createApi(),
  });

  await pressButton(/Add a job/);

  expect(onNavigate).toHaveBeenCalledWith('Jobs', undefined);
});

test('a location shows its address and active workers', async () => {
  await renderScreen(<LocationsScreen />, { api: createApi() });

  expect(await screen.findByText('14 Elm Grove')).toBeOnTheScreen();
  expect(screen.getByText('28 active workers')).toBeOnTheScreen();
});

test("a location's client is named when the client list fails to load", async () => {
  const location = {
    ...ELM_HOUSE,
    clientId: 'client-1',
    clientName: 'Elmwood Care',
  };

  await renderScreen(<LocationSheet location={location} onClose={jest.fn()} />);

  expect(await screen.findByText('Elmwood Care')).toBeOnTheScreen();
});

test('site rules name the archived location that they were opened for', async () => {
  const api = createApi().stubHandler(locationEndpoints.list, ({ query }) => {
    const { archived = true } = query as { archived?: boolean };
    return createPage(archived ? [{ ...ELM_HOUSE, archived }] : []);
  });

  await renderScreen(<SiteRulesScreen />, {
    api,
    params: { locationId: ELM_HOUSE.id },
  });

  expect(await screen.findByText('Elm House')).toBeOnTheScreen();
});

describe('Job structure', () => {
  test('an inherited rate names its source', async () => {
    await renderScreen(<JobsScreen />, { api: createApi() });

    expect(await screen.findByText('£12.60/h from Care')).toBeOnTheScreen();
  });

  test('collapsing a job hides its descendants', async () => {
    await renderScreen(<JobsScreen />, { api: createApi() });

    await pressButton('Fold Care');

    await waitFor(() =>
      expect(screen.queryByText(/Support Worker/)).toBeNull(),
    );
  });

  test("a child job with no required documents has its parent's", async () => {
    await renderScreen(<JobsScreen />, { api: createApi() });

    await pressButton('Add a job under Care');

    expect(await screen.findByText('Same as its parent')).toBeOnTheScreen();
  });

  test('a job is deleted after a confirmation', async () => {
    const api = createApi().stubResponse(jobEndpoints.delete, SUPPORT_WORKER);
    await renderScreen(<JobsScreen />, { api });
    fireEvent.press(await screen.findByText(/Support Worker/));
    await pressButton('Delete this job');
    api.stubResponse(jobEndpoints.getTree, { jobs: [CARE] });

    await pressButton('Delete');

    await screen.findByText('Job deleted');
    expect(api.listRequests(jobEndpoints.delete)).toMatchObject([
      { params: { id: SUPPORT_WORKER.id } },
    ]);
  });

  test('a rate below the minimum wage shows a warning', async () => {
    await renderScreen(<JobsScreen />, {
      api: createApi({ minimumWage: '12.21' }),
    });
    await pressButton('Add job');

    await fillField('Pay rate', '11.50');

    expect(
      await screen.findByText(
        'This is below your minimum wage of £12.21 an hour.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('People', () => {
  test('a row shows the role and compliance status', async () => {
    await renderScreen(<PeopleScreen />, { api: createApi() });

    expect(
      await screen.findByRole('button', { name: /Tom Whitfield/ }),
    ).toHaveTextContent(/WorkerExpiring/);
  });

  test('an address that is taken shows its error and stays in the field', async () => {
    const api = createApi().stubError(memberEndpoints.invite, {
      errors: { email: 'Address in use' },
    });
    await renderScreen(<InvitePersonScreen />, { api });
    await fillField('E-mail address', 'tom@example.com');

    await pressButton('Send invitation');

    expect(await screen.findByText('Address in use')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
      'tom@example.com',
    );
  });

  test('an edit sends only the changed fields', async () => {
    const api = createApi().stubResponse(memberEndpoints.update, TOM);
    await renderScreen(<PersonDetailScreen />, { api, params });
    await pressButton('Edit');
    fireEvent.press(await screen.findByRole('radio', { name: 'Manager' }));

    await pressButton('Save');

    await screen.findByText('Changes saved');
    expect(api.listRequests(memberEndpoints.update)[0]?.body).toEqual({
      role: 'manager',
    });
  });

  test("a Manager cannot edit a worker's address", async () => {
    const api = createApi({ role: 'manager', locationIds: [ELM_HOUSE.id] });
    await renderScreen(<PersonDetailScreen />, { api, params });

    await pressButton('Edit');

    expect(
      await screen.findByLabelText('Payroll ID (optional)'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('E-mail address')).toBeNull();
  });

  test('a profile cannot be saved without a name', async () => {
    await renderScreen(<ProfileScreen />, {
      api: createApi({ role: 'worker' }),
    });
    await fillField('Name', '');

    await pressButton('Save');

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('a holiday percentage over 100 is rejected', async () => {
    await renderScreen(<OrganisationSettingsScreen />, { api: createApi() });
    await fillField('Holiday pay', '120');

    await pressButton('Save settings');

    expect(
      await screen.findByText(/Enter a percentage from 0 to 100/),
    ).toBeOnTheScreen();
  });

  test('closing the organisation offers the full export', async () => {
    await renderScreen(<CloseOrganisationScreen />);

    expect(
      await screen.findByRole('button', { name: 'Download everything' }),
    ).toBeOnTheScreen();
  });

  test("deleting an account states the organisation's retention periods", async () => {
    await renderScreen(<DeleteAccountScreen />, {
      api: createApi({ fileRetentionYears: 3, nameRetentionYears: 7 }),
    });

    expect(
      await screen.findByText(/approved documents, for 3 years/),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/shifts you worked, for 7 years/),
    ).toBeOnTheScreen();
  });

  test('the last Admin sees why their account was not deleted', async () => {
    const api = createApi().stubError(accountEndpoints.delete, {
      code: 'last_admin',
      detail: 'Harbour Care needs an Admin.',
    });
    await renderScreen(<DeleteAccountScreen />, { api });
    await pressButton('Delete my account');

    await pressButton('Delete');

    expect(
      await screen.findByText('Harbour Care needs an Admin.'),
    ).toBeOnTheScreen();
  });
});
