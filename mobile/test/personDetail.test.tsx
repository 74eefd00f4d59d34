import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import { documentEndpoints } from '@rotaloom/core/contract/documents';
import { memberEndpoints, type Member } from '@rotaloom/core/contract/members';
import { fireEvent, screen } from '@testing-library/react-native';
import { PersonDetail } from '@/components/people/PersonDetail';
import { createPage } from './fakeApiClient';
import { TOM } from './peopleFixtures';
import { createMembership, pressButton, renderScreen } from './renderScreen';
import { createSampleApi } from './sampleData';

function renderPerson(overrides: Partial<Member> = {}) {
  const member = { ...TOM, ...overrides };
  const api = createSampleApi().stubResponse(memberEndpoints.get, member);
  return renderScreen(<PersonDetail memberId={member.id} />, { api });
}

async function openTab(name: string) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

describe('Details', () => {
  test('a worker with no job has a warning', async () => {
    await renderPerson({ jobIds: [], jobs: [] });

    expect(await screen.findByText(/until they have a job/)).toBeOnTheScreen();
  });

  test('a member whose invitation is unsent is not labelled Invited', async () => {
    await renderPerson({ status: 'invited', invitationSentAt: null });

    expect(await screen.findByText('Not yet invited')).toBeOnTheScreen();
  });
});

describe('Shifts', () => {
  test('two failed lists show one error', async () => {
    const { api } = await renderPerson();
    api.stubError(assignmentEndpoints.list, { status: 500 });

    await openTab('Shifts');

    expect(await screen.findAllByText('Couldn’t load this')).toHaveLength(1);
  });

  test('two empty lists show one empty state', async () => {
    const { api } = await renderPerson();
    api.stubResponse(assignmentEndpoints.list, createPage([]));

    await openTab('Shifts');

    expect(await screen.findByText('No shifts yet')).toBeOnTheScreen();
  });
});

describe('Documents', () => {
  test('unqualified shifts are not repeated above them', async () => {
    await renderPerson();
    await screen.findByText('Still booked for 1 shift');

    await openTab('Documents');

    await screen.findByText('Ask for one');
    expect(screen.queryByText('Still booked for 1 shift')).toBeNull();
  });

  test('a removed member cannot be asked for one', async () => {
    await renderPerson({ status: 'removed' });

    await openTab('Documents');

    await screen.findByText(/Compliance sheet/);
    expect(screen.queryByText('Ask for one')).toBeNull();
  });

  test('an empty list offers no compliance sheet', async () => {
    const { api } = await renderPerson();
    api.stubResponse(documentEndpoints.list, createPage([]));

    await openTab('Documents');

    await screen.findByText(/need no documents/);
    expect(screen.queryByText(/Compliance sheet/)).toBeNull();
  });
});

describe('Removal', () => {
  test('the confirmation reports that booked shifts failed to load', async () => {
    const { api } = await renderPerson();
    api.stubError(assignmentEndpoints.list, { status: 500 });

    await pressButton('Remove from organisation');

    expect(
      await screen.findByText('Couldn’t check for booked shifts'),
    ).toBeOnTheScreen();
  });

  test('Cancel is disabled once the request is sent', async () => {
    const { api } = await renderPerson();
    api.stubHandler(memberEndpoints.remove, () => new Promise(() => {}));
    await pressButton('Remove from organisation');

    await pressButton('Remove');

    expect(
      await screen.findByRole('button', { name: 'Cancel', disabled: true }),
    ).toBeOnTheScreen();
  });

  test('an Admin who removes themselves is told that they lose access', async () => {
    await renderPerson({ id: createMembership().memberId, role: 'admin' });

    await pressButton('Leave organisation');

    expect(await screen.findByText(/^You lose access/)).toBeOnTheScreen();
  });
});
