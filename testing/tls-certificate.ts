import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { getCACertificates, setDefaultCACertificates } from 'node:tls';
import forge from 'node-forge';

export interface Certificate {
  key: string;
  cert: string;
}

const DAY = 86_400_000;

/** A self-signed certificate for localhost and 127.0.0.1, in PEM. It can also prove a client. */
export function throwawayCertificate(commonName: string): Certificate {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = forge.pki.createCertificate();
  const name = [{ name: 'commonName', value: commonName }];
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  certificate.serialNumber = `01${randomBytes(8).toString('hex')}`;
  certificate.validity.notBefore = new Date(Date.now() - DAY);
  certificate.validity.notAfter = new Date(Date.now() + DAY);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([
    { name: 'basicConstraints', cA: true },
    {
      name: 'subjectAltName',
      altNames: [
        { type: 2, value: 'localhost' },
        { type: 7, ip: '127.0.0.1' },
      ],
    },
  ]);
  certificate.sign(forge.pki.privateKeyFromPem(privateKey), forge.md.sha256.create());
  return { key: privateKey, cert: forge.pki.certificateToPem(certificate) };
}

let trusted: Certificate | undefined;

/**
 * The certificate for a test's own HTTPS servers, which this process trusts from now on.
 * Another process trusts it when NODE_EXTRA_CA_CERTS names a file that holds `cert`.
 */
export function localServerCertificate(): Certificate {
  if (!trusted) {
    trusted = throwawayCertificate(`Local test server ${randomBytes(4).toString('hex')}`);
    setDefaultCACertificates([...getCACertificates(), trusted.cert]);
  }
  return trusted;
}
