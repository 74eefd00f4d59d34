import { render } from '@testing-library/react-native';
import { App } from '@/app/App';
import type { Services } from '@/services/services';
import { FakeAuthClient } from './fakeAuthClient';

/** Launches the whole app on whatever the device's storage holds. */
export function renderApp(services: Pick<Services, 'api'> & Partial<Services>) {
  return render(
    <App
      services={{
        auth: new FakeAuthClient(),
        live: { subscribe: () => () => undefined },
        ...services,
      }}
    />,
  );
}
