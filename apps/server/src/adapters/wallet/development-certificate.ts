import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { DAY } from '@airline/domain/time';
import forge from 'node-forge';
import type { PassCertificate, PassIdentity } from './apple-certificate.ts';

const USER_ID = '0.9.2342.19200300.100.1.1';
const AUTHORITY = [{ name: 'commonName', value: 'Development pass authority' }];

function newKey(): string {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

function issue(subject: forge.pki.CertificateField[], subjectKey: string, authorityKey: string): string {
  const { n, e } = forge.pki.privateKeyFromPem(subjectKey);
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.setRsaPublicKey(n, e);
  certificate.serialNumber = `01${randomBytes(8).toString('hex')}`;
  // Whoever verifies a signature does so by the real time, whatever the server's clock has been set to.
  certificate.validity.notBefore = new Date(Date.now() - DAY);
  certificate.validity.notAfter = new Date(Date.now() + 365 * DAY);
  certificate.setSubject(subject);
  certificate.setIssuer(AUTHORITY);
  certificate.setExtensions([{ name: 'basicConstraints', cA: subjectKey === authorityKey }]);
  certificate.sign(forge.pki.privateKeyFromPem(authorityKey), forge.md.sha256.create());
  return forge.pki.certificateToPem(certificate);
}

/** A certificate shaped like Apple's, from an authority of its own. Passes signed with it are well-formed, and no iPhone trusts them. */
export function developmentCertificate(identity: PassIdentity): PassCertificate {
  const [authorityKey, key] = [newKey(), newKey()];
  const subject = [
    { type: USER_ID, value: identity.passTypeIdentifier },
    { name: 'commonName', value: `Pass Type ID: ${identity.passTypeIdentifier}` },
    { name: 'organizationalUnitName', value: identity.teamIdentifier },
  ];
  return {
    key,
    cert: issue(subject, key, authorityKey),
    issuer: issue(AUTHORITY, authorityKey, authorityKey),
  };
}
