import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import { locationEndpoints } from '@rotaloom/core/contract/locations';
import { rotaEndpoints } from '@rotaloom/core/contract/rotas';
import { shiftEndpoints } from '@rotaloom/core/contract/shifts';
import { templateEndpoints } from '@rotaloom/core/contract/templates';
import { toInstant } from '@rotaloom/core/rules/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TemplateDetailScreen } from '@/app/pages/template-detail';
import { TemplatesScreen } from '@/app/pages/templates';
import { RotaScreen } from '@/app/tabs/rota';
import { createPage } from './fakeApiClient';
import { pressButton, renderScreen } from './renderScreen';
import {
  createRotaApi,
  TEST_ROTA,
  TEST_SHIFT,
  TEST_TEMPLATE,
} from './rotaFixtures';
import { buildAssignment } from './shiftFixtures';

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

  it('needs a connection to publish', async () => {
    const { api } = await renderRota();
    await pressButton('Publish to 1');
    api.isOffline = true;
    await pressButton('Publish');
    expect(await screen.findByText(/Connection needed/)).toBeOnTheScreen();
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

describe('the shift sheet', () => {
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
    await renderRota(
      createRotaApi().stubResponse(shiftEndpoints.get, {
        ...TEST_SHIFT,
        rotaStatus: 'published',
        assignments: TEST_SHIFT.assignments.map((assignment) => ({
          ...assignment,
          status: 'accepted',
          clockedInAt: toInstant(Date.now()),
        })),
      }),
    );
    await pressButton(/^22:00–06:00/);
    expect(
      await screen.findByLabelText('Mark Ann Reid as a no-show'),
    ).toBeOnTheScreen();
  });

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
  it('summarises each template', async () => {
    await renderScreen(<TemplatesScreen />, { api: createRotaApi() });
    expect(await screen.findByText('2 shifts · 4 places')).toBeOnTheScreen();
  });

  it('edits the slots of several days as one', async () => {
    const api = createRotaApi().stubResponse(
      templateEndpoints.update,
      TEST_TEMPLATE,
    );
    await renderScreen(<TemplateDetailScreen />, {
      api,
      params: { templateId: TEST_TEMPLATE.id },
    });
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
