import { auditEndpoints } from '@rotaloom/core/contract/audit';
import { memberEndpoints } from '@rotaloom/core/contract/members';
import { fireEvent, screen } from '@testing-library/react-native';
import { AuditTrailScreen } from '@/app/pages/audit-trail';
import { DateRangePill } from '@/components/audit/DateRangePill';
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

test('a date range that ends before it starts is not applied', async () => {
  const onChange = jest.fn();
  await renderScreen(
    <DateRangePill from="2027-01-04" to="2027-01-01" onChange={onChange} />,
  );
  await pressButton('4 Jan 2027 – 1 Jan 2027');
  await pressButton('Apply');
  await screen.findAllByText('The last day cannot be before the first');
  expect(onChange).not.toHaveBeenCalled();
});

test('Clear removes both dates', async () => {
  const onChange = jest.fn();
  await renderScreen(
    <DateRangePill from="2027-01-01" to="2027-01-04" onChange={onChange} />,
  );
  await pressButton('1 Jan 2027 – 4 Jan 2027');
  await pressButton('Clear');
  expect(onChange.mock.calls).toStrictEqual([
    [{ from: undefined, to: undefined }],
  ]);
});
