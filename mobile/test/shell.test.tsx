import { notificationEndpoints } from '@rotaloom/core/contract/notifications';
import { screen } from '@testing-library/react-native';
import { NotificationsScreen } from '@/app/pages/notifications';
import { createPage, FakeApiClient } from './fakeApiClient';
import { renderScreen } from './renderScreen';

test('Notifications shows its empty state', async () => {
  const api = new FakeApiClient().stubResponse(
    notificationEndpoints.list,
    createPage([]),
  );
  await renderScreen(<NotificationsScreen />, { api });
  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});
