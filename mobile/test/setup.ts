import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/src/mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({
  getRandomBytes: jest.requireActual('node:crypto').randomBytes,
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', currencyCode: 'GBP' }],
  getCalendars: () => [{ timeZone: 'Europe/London' }],
}));
jest.mock('expo-linking', () => ({
  createURL: () => 'rotaloom://',
  getLinkingURL: jest.fn(() => null),
  addEventListener: () => ({ remove: () => undefined }),
  parse: (url: string) => ({
    queryParams: Object.fromEntries(new URL(url).searchParams),
  }),
}));

// Backed by the AsyncStorage mock, so that one `clear` resets the device.
jest.mock('expo-secure-store', () => {
  const storage = jest.requireMock('@react-native-async-storage/async-storage');
  return {
    getItemAsync: storage.getItem,
    setItemAsync: (key: string, value: string) => storage.setItem(key, value),
    deleteItemAsync: storage.removeItem,
  };
});

jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('./FakeFlashList').FakeFlashList,
}));

configure({ asyncUtilTimeout: 15_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));

beforeEach(async () => {
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
