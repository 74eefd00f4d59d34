import { Platform } from 'react-native';

// Order matters: Edge's user agent also names Chrome, and Chrome's also names Safari.
const BROWSER_NAMES = {
  Edg: 'Edge',
  Firefox: 'Firefox',
  Chrome: 'Chrome',
  Safari: 'Safari',
};
const SYSTEM_NAMES = {
  iPhone: 'iPhone',
  iPad: 'iPad',
  Android: 'Android',
  Windows: 'Windows',
  Macintosh: 'Mac',
  CrOS: 'Chromebook',
  Linux: 'Linux',
};

function matchUserAgent(
  namesByToken: Record<string, string>,
): string | undefined {
  return Object.entries(namesByToken).find(([token]) =>
    navigator.userAgent.includes(token),
  )?.[1];
}

/** Returns the label of this session in the list of signed-in devices. */
export function getDeviceName(): string {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  if (Platform.OS === 'android') return `Android ${Platform.constants.Model}`;
  const browserName = matchUserAgent(BROWSER_NAMES) ?? 'Browser';
  const systemName = matchUserAgent(SYSTEM_NAMES);
  return systemName ? `${browserName} on ${systemName}` : browserName;
}
