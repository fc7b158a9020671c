import type { FastifyInstance } from 'fastify';

import type { Config } from '../config';

type Apps = Config['apps'];

const ANDROID_RELATIONS = ['get_login_creds', 'handle_all_urls'].map(
  name => `delegate_permission/common.${name}`,
);

/** The origins that the phone apps sign with: iOS names the domain, Android its certificate. */
export const appOrigins = ({ androidFingerprints }: Apps, domain: string): string[] => [
  `https://${domain}`,
  ...androidFingerprints.map(fingerprint => {
    const bytes = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
    return `android:apk-key-hash:${bytes.toString('base64url')}`;
  }),
];

/** The files that let the phone apps use this domain's passkeys. */
export function addAssociationRoutes(app: FastifyInstance, apps: Apps): void {
  const target = {
    namespace: 'android_app',
    package_name: apps.androidPackage,
    sha256_cert_fingerprints: apps.androidFingerprints,
  };
  app.get('/.well-known/apple-app-site-association', async () => ({
    webcredentials: { apps: apps.appleIds },
  }));
  app.get('/.well-known/assetlinks.json', async () =>
    apps.androidFingerprints.length > 0 ? [{ relation: ANDROID_RELATIONS, target }] : [],
  );
}
