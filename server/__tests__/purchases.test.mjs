// Which transactions open uploads. The certificates are made here, in the shape of Apple's.
import 'reflect-metadata';
import * as x509 from '@peculiar/x509';
import { base64url, CompactSign } from 'jose';
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { readConfig } from '../src/config.ts';
import { provesPro } from '../src/purchases.ts';
import {
  change,
  clientOf,
  idea,
  newUser,
  pullAll,
  refused,
  someBytes,
  storeFile,
} from './calls.mjs';
import { TestServer } from './harness.mjs';

const DAY = 86_400_000;
const NOW = Date.now();
const BUNDLE_ID = 'test.journal';
const KEY_KIND = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = Uint8Array.of(5, 0);

async function certificate({ name, issuer, ca, mark, until = NOW + DAY }) {
  const keys = await crypto.subtle.generateKey(KEY_KIND, true, ['sign']);
  const made = await x509.X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date(NOW - 100 * DAY),
    notAfter: new Date(until),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: KEY_KIND,
    extensions: [
      new x509.BasicConstraintsExtension(ca),
      ...(mark ? [new x509.Extension(mark, false, ASN1_NULL)] : []),
    ],
  });
  return { name, keys, der: Buffer.from(made.rawData) };
}

const newRoot = () => certificate({ name: 'Root', ca: true });
const root = await newRoot();

/** Leaf first. */
async function chainOf({ top = root, middle, leaf } = {}) {
  const intermediate = await certificate({
    ...{ name: 'Intermediate', issuer: top, ca: true },
    mark: '1.2.840.113635.100.6.2.1',
    ...middle,
  });
  const signer = await certificate({
    ...{ name: 'Leaf', issuer: intermediate, ca: false },
    mark: '1.2.840.113635.100.6.11.1',
    ...leaf,
  });
  return [signer, intermediate, top];
}

const genuine = await chainOf();
const foreign = await chainOf({ top: await newRoot() });

const payloadOf = fields =>
  JSON.stringify({
    bundleId: BUNDLE_ID,
    productId: `${BUNDLE_ID}.pro.monthly`,
    environment: 'Production',
    signedDate: NOW,
    expiresDate: NOW + DAY,
    ...fields,
  });
const headerOf = (chain, alg) => ({
  alg,
  x5c: chain.map(({ der }) => der.toString('base64')),
});
const signed = (fields, chain = genuine, signer = chain[0]) =>
  new CompactSign(Buffer.from(payloadOf(fields)))
    .setProtectedHeader(headerOf(chain, 'ES256'))
    .sign(signer.keys.privateKey);
const under = async changes => signed({}, await chainOf(changes));
const LIFETIME = {
  productId: `${BUNDLE_ID}.pro.lifetime`,
  expiresDate: undefined,
};

const server = new TestServer({ args: [] });
const APPLE_ROOT_CA = join(server.folder, 'root.cer');
const backend = () => clientOf(server);
before(() => {
  writeFileSync(APPLE_ROOT_CA, root.der);
  server.env = { APPLE_ROOT_CA, BUNDLE_ID };
  return server.start();
});
after(() => server.remove());

const ACCEPTED = {
  monthly: () => signed(),
  yearly: () => signed({ productId: `${BUNDLE_ID}.pro.yearly` }),
  lifetime: () => signed(LIFETIME),
  'signed while its certificate was still in date': async () =>
    signed(
      { ...LIFETIME, signedDate: NOW - 9 * DAY },
      await chainOf({ leaf: { until: NOW - DAY } }),
    ),
};

const REFUSED = {
  expired: () => signed({ expiresDate: NOW - 1 }),
  'a subscription with no end': () => signed({ expiresDate: undefined }),
  revoked: () => signed({ revocationDate: NOW - 1 }),
  'a refunded lifetime': () => signed({ ...LIFETIME, revocationDate: NOW }),
  'for another app': () => signed({ bundleId: 'test.other' }),
  'for another product': () => signed({ productId: `${BUNDLE_ID}.tip` }),
  'from the sandbox': () => signed({ environment: 'Sandbox' }),
  local: () => 'local:lifetime',
  'under another root': () => signed({}, foreign),
  'under another root, but naming the right one': () =>
    signed({}, [foreign[0], foreign[1], root]),
  'with a leaf that the intermediate did not sign': () =>
    signed({}, [foreign[0], genuine[1], root]),
  'signed with another key': () => signed({}, genuine, foreign[0]),
  'with a short chain': () => signed({}, genuine.slice(0, 2)),
  'with an unmarked leaf': () => under({ leaf: { mark: undefined } }),
  'with an unmarked intermediate': () => under({ middle: { mark: undefined } }),
  'with an intermediate that is no authority': () =>
    under({ middle: { ca: false } }),
  'signed after its certificate ran out': () =>
    under({ leaf: { until: NOW - DAY } }),
  'changed after signing': async () =>
    (await signed({ expiresDate: 1 })).replace(
      /\..*\./,
      `.${base64url.encode(payloadOf())}.`,
    ),
  unsigned: () =>
    [JSON.stringify(headerOf(genuine, 'none')), payloadOf(), '']
      .map(part => base64url.encode(part))
      .join('.'),
};

for (const [name, make] of Object.entries(ACCEPTED)) {
  test(`a transaction is accepted: ${name}`, async () => {
    const user = { ...newUser(), transaction: await make() };
    const data = someBytes(3);
    const { fileId } = await storeFile(backend(), user, data);
    assert.deepEqual(await backend().download(user, fileId, 0), data);
  });
}

for (const [name, make] of Object.entries(REFUSED)) {
  test(`a transaction gets 403: ${name}`, async () => {
    const user = { ...newUser(), transaction: await make() };
    await refused(backend().push(user, [change(idea('No'))]), 'notPro');
    await refused(backend().upload(user, 'file', 0, someBytes(3)), 'notPro');
    assert.deepEqual(await pullAll(backend(), user), []);
  });
}

test('the operator can allow the sandbox, and nothing else', async () => {
  const config = readConfig({ ...server.env, ALLOW_SANDBOX: 'true' }, []);
  const proves = async environment =>
    provesPro(await signed({ environment }), config);
  assert.deepEqual(
    await Promise.all(['Production', 'Sandbox', 'Xcode'].map(proves)),
    [true, true, false],
  );
});

test('with no root certificate, no transaction is trusted', async () => {
  const config = readConfig({ BUNDLE_ID }, []);
  assert.equal(await provesPro(await signed(), config), false);
});
