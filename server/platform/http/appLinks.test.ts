import { ScriptClient } from '@rotaloom/dev/scriptClient';
import { startTestServer } from '@rotaloom/test/testServer';
import { expect, test } from 'vitest';

const fingerprint = Array(32).fill('AB').join(':');
const server = await startTestServer({
  IOS_APP_ID: 'ABCDE12345.com.example.rota',
  ANDROID_PACKAGE: 'com.example.rota',
  ANDROID_CERTIFICATE_SHA256: fingerprint,
});
const anonymous = new ScriptClient(server.url);

test('the iOS app is associated with the links under /app only', async () => {
  const { body } = await anonymous.get(
    '/.well-known/apple-app-site-association',
  );
  expect(body.applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.com.example.rota'],
      components: [{ '/': '/app' }, { '/': '/app/*' }],
    },
  ]);
});

test('the Android app is identified by its package and certificate', async () => {
  const { body } = await anonymous.get('/.well-known/assetlinks.json');
  expect(body).toMatchObject([
    {
      target: {
        package_name: 'com.example.rota',
        sha256_cert_fingerprints: [fingerprint],
      },
    },
  ]);
});
