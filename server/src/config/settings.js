import path from 'node:path';
import { z } from 'zod';

const DEFAULT_RELEASE_DIRECTORY = path.resolve(import.meta.dirname, '../../../app/dist');

const wholeNumber = (min, max) =>
  z.coerce.number(`must be a whole number from ${min} to ${max}`).int().min(min).max(max);

// The Origin header is compared exactly, so a trailing slash or a capital would never match.
const origin = z
  .url({ protocol: /^https?$/, error: 'must list addresses like https://example.com' })
  .transform((url) => new URL(url).origin);
const originList = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(origin));

const environment = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgresql://user:password@host/database'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host' }),
  MAIL_FROM: z.string().includes('@', 'must look like Fole <hello@example.com>'),
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z.string().optional(),
  PROXY_HOPS: wholeNumber(0, 10).default(0),
  CODES_PER_CALLER: wholeNumber(1, 1_000_000).default(100),
  ALLOWED_ORIGINS: originList.default([]),
});

/** The output directories of `npm run build`, under `env.RELEASE_DIR` if that is set. */
export function getReleaseDirectories(env) {
  const releaseDirectory = path.resolve(env.RELEASE_DIR?.trim() || DEFAULT_RELEASE_DIRECTORY);
  return {
    websiteDirectory: path.join(releaseDirectory, 'web'),
    packsDirectory: path.join(releaseDirectory, 'packs'),
  };
}

/**
 * Reads the server's settings. The error names every one that is missing or wrong.
 * @param {Record<string, string|undefined>} env
 */
export function readSettings(env) {
  const given = Object.fromEntries(
    Object.keys(environment.shape).map((name) => [name, env[name]?.trim() || undefined]),
  );
  const { data, error } = environment.safeParse(given);
  if (error) {
    const faults = error.issues.map(
      ({ path: [name], message }) => `${name} ${given[name] ? message : 'is not set'}.`,
    );
    throw new Error([...new Set(faults)].join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    port: data.PORT,
    host: data.HOST,
    proxyHops: data.PROXY_HOPS,
    codesPerCaller: data.CODES_PER_CALLER,
    allowedOrigins: data.ALLOWED_ORIGINS,
    ...getReleaseDirectories(env),
  };
}
