import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import { jobEndpoints } from '@rotaloom/core/contract/jobs';
import { locationEndpoints } from '@rotaloom/core/contract/locations';
import { openShiftEndpoints } from '@rotaloom/core/contract/openShifts';
import { rotaEndpoints } from '@rotaloom/core/contract/rotas';
import {
  shiftEndpoints,
  type ManagedShiftDetail,
} from '@rotaloom/core/contract/shifts';
import { templateEndpoints } from '@rotaloom/core/contract/templates';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TemplateDetailScreen } from '@/app/pages/template-detail';
import { TemplatesScreen } from '@/app/pages/templates';
import { RotaScreen } from '@/app/tabs/rota';
import { AcceptOffersSheet } from '@/components/rota/AcceptOffersSheet';
import { createPage } from './fakeApiClient';
import { pressButton, renderScreen } from './renderScreen';
import {
  createRotaApi,
  TEST_ROTA,
  TEST_SHIFT,
  TEST_TEMPLATE,
} from './rotaFixtures';
import { buildAssignment, buildShift } from './shiftFixtures';

function renderRota(api = createRotaApi()) {
  return renderScreen(<RotaScreen />, {
    api,
    params: { weekStart: TEST_ROTA.weekStart },
  });
}

describe('Rota', () => {
  it('shows the cost beside the overtime estimate', async () => {
    await renderRota();
    expect(await screen.findByText('£192.00')).toBeOnTheScreen();
    expect(screen.getByText('+ £30.00 overtime')).toBeOnTheScreen();
  });

  it('flags a shift whose assignee lacks a document', async () => {
    await renderRota();
    expect(await screen.findByText('At risk')).toBeOnTheScreen();
  });

  it('switches to a row for each person', async () => {
    await renderRota();
    await pressButton(/View by person/);
    expect(await screen.findByText('Ann Reid')).toBeOnTheScreen();
  });

  it('leads an Admin with no location to Locations', async () => {
    const { onNavigate } = await renderRota(
      createRotaApi().stubResponse(locationEndpoints.list, createPage([])),
    );
    await pressButton('Add a location');
    expect(onNavigate).toHaveBeenCalledWith('Locations', undefined);
  });

  it('leads an Admin with no job to Jobs', async () => {
    const { onNavigate } = await renderRota(
      createRotaApi().stubResponse(jobEndpoints.getTree, { jobs: [] }),
    );
    await pressButton('Add a job');
    expect(onNavigate).toHaveBeenCalledWith('Jobs', undefined);
  });

  it('has an empty state for a week with no rota', async () => {
    await renderRota(
      createRotaApi().stubResponse(rotaEndpoints.list, createPage([])),
    );
    expect(await screen.findByText('No shifts this week')).toBeOnTheScreen();
  });

  it('has no actions for a week that failed to load', async () => {
    await renderRota(
      createRotaApi().stubError(rotaEndpoints.get, { status: 500 }),
    );
    await screen.findByText('Couldn’t load this');
    expect(screen.queryByLabelText('Rota actions')).toBeNull();
  });

  it('needs a connection to publish', async () => {
    const { api } = await renderRota();
    await pressButton('Publish to 1');
    api.isOffline = true;
    await act(async () => fireEvent.press(screen.getByLabelText('Publish')));
    expect(await screen.findByText(/Connection needed/)).toBeOnTheScreen();
  });

  it('warns that copying people to a published rota sends offers', async () => {
    await renderRota(
      createRotaApi().stubResponse(rotaEndpoints.get, {
        ...TEST_ROTA,
        status: 'published',
      }),
    );
    await pressButton('Rota actions');
    await pressButton(/Copy last week/);
    expect(
      await screen.findByText(/get their offers at once/),
    ).toBeOnTheScreen();
  });

  it('has no Auto-fill when every vacant shift has ended', async () => {
    const { start, end } = buildShift(-2);
    await renderRota(
      createRotaApi().stubResponse(rotaEndpoints.get, {
        ...TEST_ROTA,
        shifts: [{ ...TEST_SHIFT, start, end }],
      }),
    );
    await pressButton('Rota actions');
    await screen.findByText('Save as template');
    expect(screen.queryByText('Auto-fill')).toBeNull();
  });

  it('cannot apply a template with no slots', async () => {
    await renderRota(
      createRotaApi().stubResponse(
        templateEndpoints.list,
        createPage([{ ...TEST_TEMPLATE, slots: [] }]),
      ),
    );
    await pressButton('Rota actions');
    await pressButton(/Apply template/);
    expect(await screen.findByLabelText('Apply Standard week')).toBeDisabled();
  });

  it('lists what a template skipped', async () => {
    const skipped = [
      {
        code: 'job_has_no_rate',
        shiftId: null,
        memberId: null,
        label: 'Porter at Elm House',
        detail: 'Job has no pay rate',
      },
    ];
    await renderRota(
      createRotaApi().stubResponse(rotaEndpoints.applyTemplate, {
        ...TEST_ROTA,
        createdShiftIds: ['new'],
        skipped,
      }),
    );
    await screen.findByText('£192.00');
    for (const name of [
      'Rota actions',
      /Apply template/,
      'Apply Standard week',
    ])
      await pressButton(name);
    expect(await screen.findByText('Job has no pay rate')).toBeOnTheScreen();
  });
});

it('has no Accept button when no offer is unanswered', async () => {
  await renderScreen(
    <AcceptOffersSheet
      rotaId={TEST_ROTA.id}
      onAccepted={jest.fn()}
      onClose={jest.fn()}
    />,
    {
      api: createRotaApi().stubResponse(
        assignmentEndpoints.listUnanswered,
        createPage([]),
      ),
    },
  );
  await screen.findByText('Nothing to accept');
  expect(screen.queryByRole('button', { name: /^Accept/ })).toBeNull();
});

describe('the shift sheet', () => {
  async function openShiftSheet(shift: ManagedShiftDetail): Promise<void> {
    await renderRota(createRotaApi().stubResponse(shiftEndpoints.get, shift));
    await pressButton(/^22:00–06:00/);
  }

  function buildClockedInShift(): ManagedShiftDetail {
    return {
      ...TEST_SHIFT,
      rotaStatus: 'published',
      assignments: TEST_SHIFT.assignments.map((assignment) => ({
        ...assignment,
        status: 'accepted',
        clockedInAt: '2027-01-08T13:55:00.000Z',
      })),
    };
  }

  it('sends the reason for an override', async () => {
    const { api } = await renderRota(
      createRotaApi().stubResponse(
        assignmentEndpoints.create,
        buildAssignment('draft'),
      ),
    );
    await pressButton(/^22:00–06:00/);
    await pressButton('Override Bo Costa');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Certificate seen');
    fireEvent.press(screen.getByLabelText('Override'));
    await waitFor(() =>
      expect(api.listRequests(assignmentEndpoints.create)).toMatchObject([
        { body: { memberId: 'bo', overrideReason: 'Certificate seen' } },
      ]),
    );
  });

  it('has a button to call each assignee', async () => {
    await renderRota();
    await pressButton(/^22:00–06:00/);
    expect(
      await screen.findByLabelText('Call Ann Reid on 07700 900123'),
    ).toBeOnTheScreen();
  });

  it('offers a no-show for an assignee who clocked in before the start', async () => {
    await openShiftSheet(buildClockedInShift());
    expect(
      await screen.findByLabelText('Mark Ann Reid as a no-show'),
    ).toBeOnTheScreen();
  });

  it('warns before marking an assignee who clocked in as a no-show', async () => {
    await openShiftSheet(buildClockedInShift());
    await pressButton('Mark Ann Reid as a no-show');
    expect(screen.getByText('They clocked in at 13:55.')).toBeOnTheScreen();
  });

  it('says that the claims failed to load', async () => {
    await renderRota(
      createRotaApi()
        .stubResponse(shiftEndpoints.get, {
          ...TEST_SHIFT,
          rotaStatus: 'published',
          open: 'manager_picks',
        })
        .stubError(openShiftEndpoints.listClaims, { status: 500 }),
    );
    await pressButton(/^22:00–06:00/);
    expect(
      await screen.findByText('Couldn’t load who has asked'),
    ).toBeOnTheScreen();
  });

  it('shows no cost for a cancelled shift', async () => {
    await openShiftSheet({ ...TEST_SHIFT, cancelled: true });
    await screen.findByText('This shift was cancelled.');
    expect(screen.queryByText(/^Cost for/)).toBeNull();
  });

  it.each([
    { rotaStatus: 'draft', label: 'Post to the board once published' },
    { rotaStatus: 'published', label: 'Post to the board' },
  ] as const)(
    'edits a $rotaStatus shift with the field "$label"',
    async ({ rotaStatus, label }) => {
      await openShiftSheet({ ...TEST_SHIFT, headcount: 1, rotaStatus });
      await pressButton('Edit');
      expect(screen.getByText(label)).toBeOnTheScreen();
    },
  );

  it('sends an edit with the version that it loaded', async () => {
    const { api } = await renderRota(
      createRotaApi().stubResponse(shiftEndpoints.update, TEST_SHIFT),
    );
    await pressButton(/^22:00–06:00/);
    fireEvent.press(await screen.findByText('Details'));
    for (const name of ['Edit', 'Increase Places', 'Save'])
      await pressButton(name);
    await waitFor(() =>
      expect(api.listRequests(shiftEndpoints.update)).toMatchObject([
        { body: { headcount: 3, version: 1 } },
      ]),
    );
  });
});

describe('Templates', () => {
  function renderTemplate(api = createRotaApi()) {
    return renderScreen(<TemplateDetailScreen />, {
      api,
      params: { templateId: TEST_TEMPLATE.id },
    });
  }

  it('summarises each template', async () => {
    await renderScreen(<TemplatesScreen />, { api: createRotaApi() });
    expect(await screen.findByText('2 shifts · 4 places')).toBeOnTheScreen();
  });

  it('asks for a location before the first template', async () => {
    await renderScreen(<TemplatesScreen />, {
      api: createRotaApi().stubResponse(locationEndpoints.list, createPage([])),
    });
    expect(await screen.findByText('Add a location first')).toBeOnTheScreen();
  });

  it('creates a template at the only location by default', async () => {
    const api = createRotaApi().stubResponse(
      templateEndpoints.create,
      TEST_TEMPLATE,
    );
    await renderScreen(<TemplatesScreen />, { api });
    await screen.findByText(TEST_TEMPLATE.name);
    await pressButton('New template');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Nights');
    await pressButton('Create');
    await waitFor(() =>
      expect(api.listRequests(templateEndpoints.create)).toMatchObject([
        { body: { locationId: TEST_TEMPLATE.locationId } },
      ]),
    );
  });

  it('shows an error instead of slots with no job name', async () => {
    await renderTemplate(
      createRotaApi().stubError(jobEndpoints.getTree, { status: 500 }),
    );
    expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
  });

  it('deletes a template from its menu', async () => {
    const { api } = await renderTemplate();
    for (const name of ['Template actions', 'Delete', 'Delete template'])
      await pressButton(name);
    await waitFor(() =>
      expect(api.listRequests(templateEndpoints.remove)).toHaveLength(1),
    );
  });

  it('asks before deleting slots', async () => {
    await renderTemplate();
    fireEvent.press(await screen.findByText('Mon, Wed'));
    await pressButton('Delete from template');
    expect(screen.getByText('Delete this shift?')).toBeOnTheScreen();
  });

  it('edits the slots of several days as one', async () => {
    const api = createRotaApi().stubResponse(
      templateEndpoints.update,
      TEST_TEMPLATE,
    );
    await renderTemplate(api);
    fireEvent.press(await screen.findByText('Mon, Wed'));
    fireEvent.press(screen.getByLabelText('Friday'));
    await pressButton('Save');
    await waitFor(() =>
      expect(api.listRequests(templateEndpoints.update)).toMatchObject([
        { body: { slots: [{ weekday: 1 }, { weekday: 3 }, { weekday: 5 }] } },
      ]),
    );
  });
});
