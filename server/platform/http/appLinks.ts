import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

/** Serves the files that iOS and Android check before they let a phone app open this server's links. */
export function registerAppLinks(
  app: FastifyInstance,
  { IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERTIFICATE_SHA256 }: Settings,
): void {
  if (IOS_APP_ID) {
    const components = [{ '/': '/app' }, { '/': '/app/*' }];
    app.get('/.well-known/apple-app-site-association', async () => ({
      applinks: { details: [{ appIDs: [IOS_APP_ID], components }] },
    }));
  }
  if (ANDROID_PACKAGE && ANDROID_CERTIFICATE_SHA256) {
    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: [ANDROID_CERTIFICATE_SHA256],
        },
      },
    ]);
  }
}
