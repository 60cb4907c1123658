import {
  createPrivateKey,
  createPublicKey,
  X509Certificate,
} from 'node:crypto';
import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { jwtVerify, SignJWT } from 'jose';
import jsrsasign from 'jsrsasign';
import { createAppleChecker } from '../../server/entitlement/apple.js';
import { newKeyPair, serveOnLoopback } from './loopback.js';

const AUTHORITY = { extname: 'basicConstraints', cA: true };
// Apple marks its intermediate and its signing certificate with these.
const INTERMEDIATE_MARK = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const SIGNER_MARK = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };

export const newAppleKey = () => newKeyPair('ec', { namedCurve: 'P-256' });

const certify = (name, ext, issuer) => {
  const { publicKey, privateKey } = newAppleKey();
  const pem = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '20200101000000Z',
    notafter: '21000101000000Z',
    sbjpubkey: publicKey,
    ext,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  }).getPEM();
  return { name, privateKey, der: new X509Certificate(pem).raw };
};

/** A throwaway certificate chain shaped like Apple's, and `sign`, which signs as the App Store does. */
export const createSigningChain = () => {
  const root = certify('Root', [AUTHORITY]);
  const intermediate = certify(
    'Intermediate',
    [AUTHORITY, INTERMEDIATE_MARK],
    root,
  );
  const signer = certify('Signer', [SIGNER_MARK], intermediate);
  const x5c = [signer, intermediate, root].map(({ der }) =>
    der.toString('base64'),
  );
  return {
    root: root.der,
    sign: payload =>
      new SignJWT(payload)
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(createPrivateKey(signer.privateKey)),
  };
};

/** The App Store Server API on loopback, and the real checker pointed at it. */
export const startAppStore = async (t, chain) => {
  const apiKey = newAppleKey();
  const store = { latest: new Map(), isDown: false };

  const url = await serveOnLoopback(t, async server => {
    server.get('/inApps/v1/subscriptions/:id', async (request, reply) => {
      await jwtVerify(
        request.headers.authorization.replace('Bearer ', ''),
        createPublicKey(apiKey.publicKey),
        { issuer: 'issuer', audience: 'appstoreconnect-v1' },
      );
      if (store.isDown) {
        return reply.code(500).send({ errorCode: 5000001 });
      }
      const { status, transaction, renewal } = store.latest.get(
        request.params.id,
      );
      const item = {
        status,
        originalTransactionId: request.params.id,
        signedTransactionInfo: await chain.sign(transaction),
        signedRenewalInfo: await chain.sign({
          environment: transaction.environment,
          ...renewal,
        }),
      };
      return { data: [{ lastTransactions: [item] }] };
    });
  });

  class LoopbackClient extends AppStoreServerAPIClient {
    makeFetchRequest(path, query, method, body, headers) {
      return fetch(`${url}${path}?${query}`, { method, body, headers });
    }
  }
  const settings = {
    rootCertificates: [chain.root],
    appAppleId: 1,
    key: apiKey.privateKey,
    keyId: 'key',
    issuerId: 'issuer',
  };
  return Object.assign(store, {
    checker: createAppleChecker(settings, LoopbackClient),
  });
};
