// The server's settings, from the environment and the command line. docs/sync.md lists them.
import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { bundleId } from '../../app.json';

const MIB = 1024 * 1024;
const positive = z.coerce.number().positive();
const inBytes = (mebibytes: number): number => Math.floor(mebibytes * MIB);

const certificateFile = z.string().transform((path, context) => {
  try {
    return new X509Certificate(readFileSync(path));
  } catch {
    context.addIssue('Expected the path of a certificate, in DER or PEM');
    return z.NEVER;
  }
});

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8787),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.string().optional(),
  APPLE_ROOT_CA: certificateFile.optional(),
  BUNDLE_ID: z.string().default(bundleId),
  ALLOW_SANDBOX: z.stringbool().default(false),
  TEXT_QUOTA_MIB: positive.default(512),
  MEDIA_QUOTA_MIB: positive.default(20 * 1024),
  MAX_FILE_MIB: positive.default(4 * 1024),
  CALLS_A_MINUTE: positive.int().default(3000),
});

export type Config = z.infer<typeof environmentSchema> & {
  /** Accepts the preview's local purchases, and calls from pages on this computer. */
  development: boolean;
  /** The data has just been put back from a backup. */
  restored: boolean;
  /** In bytes. */
  textQuota: number;
  mediaQuota: number;
  largestFile: number;
};

export function readConfig(
  environment: NodeJS.ProcessEnv,
  args: string[],
): Config {
  const given = Object.entries(environment).filter(([, value]) => value);
  const settings = environmentSchema.safeParse(Object.fromEntries(given));
  if (!settings.success) throw new Error(z.prettifyError(settings.error));
  const { values } = parseArgs({
    args,
    options: {
      development: { type: 'boolean', default: false },
      restored: { type: 'boolean', default: false },
    },
  });
  return {
    ...settings.data,
    DATA_DIR: resolve(settings.data.DATA_DIR),
    ...values,
    textQuota: inBytes(settings.data.TEXT_QUOTA_MIB),
    mediaQuota: inBytes(settings.data.MEDIA_QUOTA_MIB),
    largestFile: inBytes(settings.data.MAX_FILE_MIB),
  };
}
