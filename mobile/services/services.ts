import { Platform } from 'react-native';
import type { ApiClient } from './apiClient';
import type { AuthClient } from './authClient';
import { createHttpApiClient } from './httpApiClient';
import { createHttpAuthClient } from './httpAuthClient';
import { createLiveClient, type LiveClient } from './liveClient';
import type { PushGateway } from './pushGateway';
import { createUploadPicker, type UploadPicker } from './uploadPicker';

/** The dependencies that an entry point injects into `<App>`. */
export interface Services {
  api: ApiClient;
  auth: AuthClient;
  live: LiveClient;
  uploadPicker: UploadPicker;
  push?: PushGateway;
}

function getServerUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl;
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error(
    'EXPO_PUBLIC_API_URL must be set when bundling for iOS or Android',
  );
}

export function createServices(): Services {
  const serverUrl = getServerUrl();
  const api = createHttpApiClient(serverUrl);
  return {
    api,
    auth: createHttpAuthClient(api),
    live: createLiveClient(serverUrl),
    uploadPicker: createUploadPicker(),
  };
}
