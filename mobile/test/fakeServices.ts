import type { Services } from '@/services/services';
import { createUploadPicker } from '@/services/uploadPicker';
import { FakeApiClient } from './fakeApiClient';
import { FakeAuthClient } from './fakeAuthClient';

export function createFakeServices(overrides: Partial<Services>): Services {
  return {
    api: new FakeApiClient(),
    auth: new FakeAuthClient(),
    live: { subscribe: () => () => undefined },
    uploadPicker: createUploadPicker(),
    ...overrides,
  };
}
