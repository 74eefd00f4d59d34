import { timeOffEndpoints } from '@rotaloom/core/contract/timeOff';
import { screen } from '@testing-library/react-native';
import { MyTimeOffScreen } from '@/app/pages/time-off';
import { HOLIDAY } from './coverFixtures';
import { createPage, FakeApiClient } from './fakeApiClient';
import { renderScreen } from './renderScreen';

it('lists upcoming time off soonest first, then past time off latest first', async () => {
  const records = ['2027-01-20', '2027-01-15', '2027-01-05', '2027-01-02'].map(
    (date) => ({ ...HOLIDAY, id: date, from: date, to: date }),
  );
  const api = new FakeApiClient().stubResponse(
    timeOffEndpoints.list,
    createPage(records),
  );
  await renderScreen(<MyTimeOffScreen />, { api, role: 'worker' });
  const titles = await screen.findAllByText(/January/);
  expect(titles.map((title) => title.children.join(''))).toEqual([
    '15 January',
    '20 January',
    '5 January',
    '2 January',
  ]);
});
