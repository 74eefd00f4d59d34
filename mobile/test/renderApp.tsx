import { render } from '@testing-library/react-native';
import { App } from '@/app/App';
import type { Services } from '@/services/services';
import { createFakeServices } from './fakeServices';

/** Launches the whole app on whatever the device's storage holds. */
export function renderApp(services: Partial<Services>) {
  return render(<App services={createFakeServices(services)} />);
}
