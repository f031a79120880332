// Whether an App Store transaction proves a current Pro purchase. Nothing is asked of Apple.
import 'reflect-metadata';
import { X509Certificate as Asn1Certificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { PLANS } from '../../src/types/billing';
import type { Config } from './config';

/** Apple marks the certificates that may sign transactions with these extensions. */
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';
const LEAF_MARK = '1.2.840.113635.100.6.11.1';

const transactionSchema = z.object({
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  signedDate: z.number(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
});

type Transaction = z.infer<typeof transactionSchema>;

const isMarked = ({ raw }: X509Certificate, mark: string): boolean =>
  new Asn1Certificate(new Uint8Array(raw)).getExtension(mark) !== null;

const isSignedBy = (subject: X509Certificate, by: X509Certificate): boolean =>
  by.ca && subject.checkIssued(by) && subject.verify(by.publicKey);

/** Throws unless Apple signed it. */
async function signedByApple(
  signed: string,
  root: X509Certificate,
): Promise<Transaction> {
  const chain = (decodeProtectedHeader(signed).x5c ?? []).map(
    text => new X509Certificate(Buffer.from(text, 'base64')),
  );
  const [leaf, intermediate, top] = chain;
  const trusted =
    chain.length === 3 &&
    top.raw.equals(root.raw) &&
    isSignedBy(intermediate, root) &&
    isSignedBy(leaf, intermediate) &&
    isMarked(intermediate, INTERMEDIATE_MARK) &&
    isMarked(leaf, LEAF_MARK);
  if (!trusted) throw new Error('An untrusted chain');

  const { payload } = await compactVerify(signed, leaf.publicKey, {
    algorithms: ['ES256'],
  });
  const transaction = transactionSchema.parse(
    JSON.parse(new TextDecoder().decode(payload)),
  );
  const { signedDate } = transaction;
  const inDate = chain.every(
    ({ validFrom, validTo }) =>
      Date.parse(validFrom) <= signedDate && signedDate <= Date.parse(validTo),
  );
  if (!inDate) throw new Error('Signed with a certificate out of its dates');
  return transaction;
}

export async function provesPro(
  signed: string,
  { APPLE_ROOT_CA, BUNDLE_ID, ALLOW_SANDBOX, development }: Config,
): Promise<boolean> {
  if (development && PLANS.some(plan => signed === `local:${plan}`))
    return true;
  const transaction =
    APPLE_ROOT_CA &&
    (await signedByApple(signed, APPLE_ROOT_CA).catch(() => undefined));
  if (!transaction) return false;

  const { bundleId, productId, environment, expiresDate } = transaction;
  const plan = PLANS.find(one => productId === `${BUNDLE_ID}.pro.${one}`);
  return (
    bundleId === BUNDLE_ID &&
    plan !== undefined &&
    (environment === 'Production' ||
      (ALLOW_SANDBOX && environment === 'Sandbox')) &&
    transaction.revocationDate === undefined &&
    (plan === 'lifetime' || (expiresDate ?? 0) > Date.now())
  );
}
