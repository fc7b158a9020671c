import { join, resolve } from 'node:path';
import * as z from 'zod';

import { APPLE_LOOKUP_URL } from '../content/tools/feeds/apple';
import { serviceAccountFile } from './reminders/serviceAccount';

export type Environment = Record<string, string | undefined>;

export const PROJECT_DIR = resolve(__dirname, '..');

const LOOPBACK = /^(localhost|(::ffff:)?127(\.\d+){3}|[0:]+:0*1)$/i;

const whole = (least: number, most = 1e9) =>
  z
    .string()
    .refine(
      text => /^\d+$/.test(text) && Number(text) >= least && Number(text) <= most,
      `Expected a whole number from ${least} to ${most}`,
    )
    .transform(Number);

const list = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform(text => text.split(',').map(each => each.trim()))
    .pipe(z.array(item))
    .default([]);

const folder = z.string().transform(path => resolve(path));

const address = z
  .url({ protocol: /^https?$/, error: 'Expected an http or https address' })
  .transform(text => new URL(text));

const publicUrl = address
  .refine(url => url.href === `${url.origin}/`, 'Expected an address with no path')
  .refine(
    ({ protocol, hostname }) =>
      hostname === 'localhost' || (protocol === 'https:' && !/^[\d.]+$|^\[/.test(hostname)),
    'Passkeys need https and a domain name, or localhost',
  );

const settingsSchema = z.object({
  PORT: whole(0, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: publicUrl.optional(),
  TRUST_PROXY: list(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])], {
      error: 'Expected addresses or ranges of proxies, "loopback" or "uniquelocal"',
    }),
  ),
  DATA_DIR: folder.prefault('data'),
  WEB_DIR: folder.optional(),
  CONTENT_DIR: folder.optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// address')
    .optional(),
  TOKEN_SECRET: z.string().min(32, 'Expected at least 32 characters').optional(),
  APPLE_APP_IDS: list(z.string().regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'Expected TEAMID.bundle.id')),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'Expected a package name')
    .default('app.stezhka'),
  ANDROID_CERT_FINGERPRINTS: list(
    z
      .string()
      .toUpperCase()
      .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'Expected a SHA-256 fingerprint, as AA:BB:…'),
  ),
  FIREBASE_SERVICE_ACCOUNT: serviceAccountFile.optional(),
  FCM_URL: address.prefault('https://fcm.googleapis.com'),
  EUROPEANA_KEY: z
    .string()
    .regex(/^[!-~]+$/, 'Expected a key with no spaces')
    .optional(),
  EUROPEANA_URL: address.prefault('https://api.europeana.eu'),
  PODCAST_FEEDS: z.enum(['public', 'loopback']).default('public'),
  APPLE_LOOKUP_URL: address.prefault(APPLE_LOOKUP_URL),
  RATE_LIMIT_FILES: whole(1).default(20_000),
  RATE_LIMIT_API: whole(1).default(3000),
  RATE_LIMIT_SIGN_IN: whole(1).default(300),
  MAX_RECORDS: whole(1).default(200_000),
  MAX_ACCOUNT_MB: whole(1).default(30),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
});

/** Reads the settings, or throws an error that names each wrong one and repeats none of their values. */
export function readConfig(environment: Environment) {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data: settings, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (!settings) {
    const problems = error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
    throw new Error(['Stezhka cannot start with these settings.', ...problems].join('\n  '));
  }
  return {
    port: settings.PORT,
    host: settings.HOST,
    publicUrl: settings.PUBLIC_URL,
    trustedProxies: settings.TRUST_PROXY,
    /** This server speaks no https, so only a proxy on the same machine can be serving it. */
    hasLocalProxy: settings.PUBLIC_URL?.protocol === 'https:' && LOOPBACK.test(settings.HOST),
    dataDir: settings.DATA_DIR,
    webDir: settings.WEB_DIR ?? join(PROJECT_DIR, 'dist/web'),
    contentDir: settings.CONTENT_DIR ?? join(settings.DATA_DIR, 'content'),
    prebuilt: { web: Boolean(settings.WEB_DIR), content: Boolean(settings.CONTENT_DIR) },
    databaseUrl: settings.DATABASE_URL,
    tokenSecret: settings.TOKEN_SECRET,
    apps: {
      appleIds: settings.APPLE_APP_IDS,
      androidPackage: settings.ANDROID_PACKAGE,
      androidFingerprints: settings.ANDROID_CERT_FINGERPRINTS,
    },
    firebase: settings.FIREBASE_SERVICE_ACCOUNT && {
      account: settings.FIREBASE_SERVICE_ACCOUNT,
      url: settings.FCM_URL,
    },
    europeana: { key: settings.EUROPEANA_KEY, url: settings.EUROPEANA_URL },
    podcasts: { scope: settings.PODCAST_FEEDS, appleLookupUrl: settings.APPLE_LOOKUP_URL.href },
    requestsPerMinute: {
      files: settings.RATE_LIMIT_FILES,
      api: settings.RATE_LIMIT_API,
      signIn: settings.RATE_LIMIT_SIGN_IN,
    },
    maxRecords: settings.MAX_RECORDS,
    maxAccountMegabytes: settings.MAX_ACCOUNT_MB,
    logLevel: settings.LOG_LEVEL,
  };
}

export type Config = ReturnType<typeof readConfig>;
