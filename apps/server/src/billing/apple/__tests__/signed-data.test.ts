import { addYears, subYears } from 'date-fns';
import fc from 'fast-check';
import { decodeProtectedHeader, SignJWT } from 'jose';
import { expect, test } from 'vitest';
import { mintCertificate, mintChain, signData } from '../../../../../../dev/store/certificates';
import { INTERMEDIATE_MARK, readSignedData, RECEIPT_SIGNER_MARK } from '../signed-data';

const chain = await mintChain();
const stranger = await mintChain();
const read = (jws) => readSignedData(jws, chain.rootFingerprint);

async function underIntermediate(options) {
  const intermediate = await mintCertificate('Intermediate', { issuer: chain.root, ...options });
  const signer = await mintCertificate('Signer', {
    issuer: intermediate,
    mark: RECEIPT_SIGNER_MARK,
  });
  return { intermediate, signer };
}

test('reads data signed under the pinned root', async () => {
  expect(await read(await signData(chain, { productId: 'plus' }))).toMatchObject({
    productId: 'plus',
  });
});

test('accepts a new intermediate under the same root', async () => {
  const renewed = await underIntermediate({ isCa: true, mark: INTERMEDIATE_MARK });
  expect(await read(await signData({ ...chain, ...renewed }, { n: 1 }))).toMatchObject({ n: 1 });
});

test.each([
  ['another root', stranger],
  ['the pinned root atop a foreign chain', { ...stranger, root: chain.root }],
  ['a signer that the intermediate did not issue', { signer: stranger.signer }],
  [
    "a developer's certificate as signer",
    { signer: await mintCertificate('Developer', { issuer: chain.intermediate }) },
  ],
  ['an intermediate without its mark', await underIntermediate({ isCa: true })],
  ['an intermediate that is no authority', await underIntermediate({ mark: INTERMEDIATE_MARK })],
])('refuses a chain with %s', async (_, parts) => {
  await expect(read(await signData({ ...chain, ...parts }, {}))).rejects.toThrow('chain');
});

test('refuses the right chain with a signature by another key', async () => {
  const signer = { ...chain.signer, privateKey: stranger.signer.privateKey };
  await expect(read(await signData({ ...chain, signer }, {}))).rejects.toThrow('signature');
});

test.each([
  ['before', subYears(Date.now(), 2)],
  ['after', addYears(Date.now(), 2)],
])("refuses data signed %s its certificates' dates", async (_, date) => {
  await expect(read(await signData(chain, { signedDate: +date }))).rejects.toThrow('not valid');
});

test('takes no algorithm but ES256', async () => {
  const { x5c } = decodeProtectedHeader(await signData(chain, {}));
  const jws = await new SignJWT({ signedDate: Date.now() })
    .setProtectedHeader({ alg: 'HS256', x5c })
    .sign(chain.signer.der);
  await expect(read(jws)).rejects.toThrow('not allowed');
});

test('refuses data with any one character changed', async () => {
  const jws = await signData(chain, { productId: 'plus' });
  // The last character also holds padding bits, which no decoder reads.
  const place = fc.nat().map((n) => n % (jws.length - 1));
  await fc.assert(
    fc.asyncProperty(place, async (at) => {
      const changed = jws.slice(0, at) + (jws[at] === 'A' ? 'B' : 'A') + jws.slice(at + 1);
      await expect(read(changed)).rejects.toThrow();
    }),
    { seed: 1, numRuns: 100 },
  );
});
