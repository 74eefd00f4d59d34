import type { ConfigContext } from 'expo/config';

/** Adds the server's domain to app.json, so that its https links under /app open the phone app. */
export default function addAppLinks({
  config,
}: Pick<ConfigContext, 'config'>): ConfigContext['config'] {
  const serverUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!serverUrl?.startsWith('https://')) return config;
  const host = new URL(serverUrl).hostname;
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [
            { scheme: 'https', host, path: '/app' },
            { scheme: 'https', host, pathPrefix: '/app/' },
          ],
        },
      ],
    },
  };
}
