import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import type { S3Settings } from './adapters/s3-media.adapter';
import type { ServerSettings } from './src';
import { parseInput } from './src/shared/validation.util';

export type Environment = Record<string, string | undefined>;
export type MediaSettings = { directory: string } | S3Settings;

const MIN_SECRET_LENGTH = 32;
const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const requiredSchema = z.string({ error: 'Not set' });

/** True if traffic to the URL is encrypted or never leaves the machine. */
export function isSecureUrl({ protocol, hostname }: URL): boolean {
  return (
    protocol === 'https:' ||
    (protocol === 'http:' && LOOPBACK_HOSTNAME.test(hostname))
  );
}

function createUrlSchema(expected: string, isValid: (url: URL) => boolean) {
  return requiredSchema.refine(
    value => URL.canParse(value) && isValid(new URL(value)),
    `Expected ${expected}`,
  );
}

const databaseSchema = z.object({
  DATABASE_URL: createUrlSchema('postgres://USER:PASSWORD@HOST/DATABASE', url =>
    ['postgres:', 'postgresql:'].includes(url.protocol),
  ),
});

const serverSchema = databaseSchema.extend({
  TOKEN_SECRET: requiredSchema.min(
    MIN_SECRET_LENGTH,
    `Expected at least ${MIN_SECRET_LENGTH} characters (openssl rand -hex 32)`,
  ),
  PUBLIC_URL: createUrlSchema(
    'an https URL without a query (http only for a loopback host)',
    url => isSecureUrl(url) && !url.search && !url.hash,
  ),
  MEDIA_URL: createUrlSchema(
    'file:///ABSOLUTE/DIRECTORY or s3://BUCKET',
    ({ protocol, host, pathname }) =>
      (protocol === 'file:' && !host && pathname.length > 1) ||
      (protocol === 's3:' && host !== '' && pathname.length <= 1),
  ),
  PORT: z.coerce
    .number({ error: 'Expected an integer from 0 to 65535' })
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  HOST: z.string().optional(),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

const s3Schema = z.object({
  S3_ENDPOINT: createUrlSchema(
    'an http or https URL without a path',
    ({ protocol, pathname }) => /^https?:$/.test(protocol) && pathname === '/',
  ),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY: requiredSchema,
  S3_SECRET_KEY: requiredSchema,
});

/** Returns the variables that are not blank. The environment overrides `.env`. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  return Object.fromEntries(
    Object.entries(process.env).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseInput(databaseSchema, environment).DATABASE_URL;
}

function parseMediaSettings(url: URL, environment: Environment): MediaSettings {
  if (url.protocol === 'file:') {
    return { directory: fileURLToPath(url) };
  }
  const variables = parseInput(s3Schema, environment);
  return {
    bucket: url.host,
    endpoint: variables.S3_ENDPOINT,
    region: variables.S3_REGION,
    accessKey: variables.S3_ACCESS_KEY,
    secretKey: variables.S3_SECRET_KEY,
  };
}

/** Throws an error of one line that names the invalid variables, not their values. */
export function parseSettings(environment: Environment) {
  const variables = parseInput(serverSchema, environment);
  const server: ServerSettings = {
    databaseUrl: variables.DATABASE_URL,
    tokenSecret: variables.TOKEN_SECRET,
    publicUrl: new URL(variables.PUBLIC_URL).href.replace(/\/+$/, ''),
    port: variables.PORT,
    host: variables.HOST,
    trustedProxies: variables.TRUSTED_PROXIES,
  };
  return {
    server,
    media: parseMediaSettings(new URL(variables.MEDIA_URL), environment),
    logLevel: variables.LOG_LEVEL,
  };
}
