import {
  reportEndpoints,
  type Report,
  type ReportFigures,
} from '@rotaloom/core/contract/reports';
import { fireEvent, screen } from '@testing-library/react-native';
import { ReportsScreen } from '@/app/pages/reports';
import { FakeApiClient } from './fakeApiClient';
import { renderScreen } from './renderScreen';

const FIGURES: ReportFigures = {
  headcount: 4,
  filledCount: 3,
  paidMinutes: 1440,
  cost: '288.00',
  charge: '240.00',
  margin: '-48.00',
};

async function renderReport(overrides: Partial<Report> = {}) {
  const api = new FakeApiClient().stubResponse(reportEndpoints.get, {
    totals: FIGURES,
    byWeek: [],
    byClient: [],
    byJob: [{ ...FIGURES, key: 'job-1', name: 'Carer' }],
    ...overrides,
  });
  await renderScreen(<ReportsScreen />, { api, role: 'manager' });
}

test('choosing a total switches the charts to it', async () => {
  await renderReport();
  fireEvent.press(await screen.findByText('75%'));
  expect(await screen.findByText('Fill rate by job')).toBeOnTheScreen();
});

test('a negative margin has a bar', async () => {
  await renderReport();
  fireEvent.press(await screen.findByText('Margin'));
  await screen.findByText('Margin by job');
  expect(screen.getByTestId('bar')).toHaveStyle({ width: '100%' });
});

test('a week without shifts says so in place of a figure', async () => {
  await renderReport({
    byWeek: [
      { ...FIGURES, key: '2026-12-28', name: '', headcount: 0, filledCount: 0 },
      { ...FIGURES, key: '2027-01-04', name: '' },
    ],
  });
  expect(await screen.findByText('No shifts')).toBeOnTheScreen();
});
