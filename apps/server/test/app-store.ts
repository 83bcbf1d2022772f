import 'reflect-metadata';
import { randomUUID } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const appleMark = (oid) => new x509.Extension(`1.2.840.113635.100.6.${oid}`, false, new Uint8Array([5, 0]));

async function certify(name, extensions, issuer) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const subject = `CN=${name} ${randomUUID()}`;
  const certificate = await x509.X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { keys, certificate };
}

/** A certificate chain shaped like Apple's, and a way to sign with it. */
export async function testAppleSigner(ocspUrl) {
  const authority = new x509.BasicConstraintsExtension(true);
  const ocsp = ocspUrl ? [new x509.AuthorityInfoAccessExtension({ ocsp: ocspUrl })] : [];
  const root = await certify('Root', [authority]);
  const intermediate = await certify('Intermediate', [authority, appleMark('2.1'), ...ocsp], root);
  const leaf = await certify('Leaf', [appleMark('11.1'), ...ocsp], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    rootPem: root.certificate.toString('pem'),
    sign: (payload) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.keys.privateKey),
  };
}
