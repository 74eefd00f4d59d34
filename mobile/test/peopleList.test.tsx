import { memberEndpoints, type Member } from '@rotaloom/core/contract/members';
import { fireEvent, screen } from '@testing-library/react-native';
import { PeopleScreen } from '@/app/tabs/people';
import { createPage } from './fakeApiClient';
import { TOM } from './peopleFixtures';
import { createMembership, pressButton, renderScreen } from './renderScreen';
import { createSampleApi } from './sampleData';
import { setWindow } from './setWindow';

function renderPeople(members: Member[]) {
  const api = createSampleApi().stubResponse(
    memberEndpoints.list,
    createPage(members),
  );
  return renderScreen(<PeopleScreen />, { api });
}

describe('when only the Admin is listed', () => {
  const admin: Member = {
    ...TOM,
    id: createMembership().memberId,
    role: 'admin',
  };
  beforeEach(() => setWindow(360));

  test('the list offers an import', async () => {
    const { onNavigate } = await renderPeople([admin]);

    await pressButton('Import people');

    expect(onNavigate).toHaveBeenCalledWith('Import', { kind: 'members' });
  });

  test('a filtered list offers no import', async () => {
    await renderPeople([admin]);
    await screen.findByText('Import people');
    await pressButton('Role');

    fireEvent.press(await screen.findByRole('radio', { name: 'Admin' }));

    await screen.findByRole('button', { name: 'Role: Admin' });
    expect(screen.queryByText('Import people')).toBeNull();
  });
});

describe('with large text', () => {
  beforeEach(() => setWindow(360, 2));

  test('a row has no avatar', async () => {
    await renderPeople([TOM]);

    await screen.findByText('Tom Whitfield');
    expect(
      screen.queryByText('TW', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('bulk actions open from a menu', async () => {
    await renderPeople([TOM]);
    await pressButton('Select people');
    fireEvent.press(
      await screen.findByRole('checkbox', { name: /Tom Whitfield/ }),
    );

    await pressButton('Actions');
    await pressButton(/Add jobs or locations/);

    expect(
      await screen.findByRole('button', { name: 'Add to 1 person' }),
    ).toBeOnTheScreen();
  });
});
