import { fireEvent, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { App } from '@/app/App';
import type { Services } from '@/services/services';
import { VALID_CODE } from './fakeAuthClient';
import { createFakeServices } from './fakeServices';
import { pressButton } from './renderScreen';

/** Launches the whole app from the link to `path`, on whatever the device's storage holds. */
export function renderApp(services: Partial<Services>, path = '') {
  jest.mocked(getLinkingURL).mockReturnValue(`rotaloom://app/${path}`);
  render(<App services={createFakeServices(services)} />);
}

export async function signIn(email: string, code = VALID_CODE) {
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  await pressButton('Send code');
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
  await pressButton('Sign in');
}
