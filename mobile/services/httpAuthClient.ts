import { authEndpoints } from '@rotaloom/core/contract/auth';
import type { ApiClient } from './apiClient';
import type { AuthClient } from './authClient';
import { getDeviceName } from './deviceName';

export function createHttpAuthClient(api: ApiClient): AuthClient {
  return {
    requestCode: (email) =>
      api.request(authEndpoints.requestCode, { body: { email } }, {}),
    verifyCode: (email, code) =>
      api.request(
        authEndpoints.verifyCode,
        { body: { email, code, deviceName: getDeviceName() } },
        {},
      ),
    signOut: (token) => api.request(authEndpoints.signOut, {}, { token }),
  };
}
