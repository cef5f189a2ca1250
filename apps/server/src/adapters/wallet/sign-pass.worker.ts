import { PKPass, type PassProps } from 'passkit-generator';
import type { PassCertificate } from './apple-certificate.ts';

export { developmentCertificate } from './development-certificate.ts';

export interface UnsignedPass {
  content: PassProps;
  /** By language: the words that Wallet shows in place of a label or a value. */
  translations: Record<string, Record<string, string>>;
}

export interface SigningTask {
  passes: UnsignedPass[];
  /** By file name. */
  images: Record<string, Uint8Array>;
  certificate: PassCertificate;
}

/** The library writes translations between quotes as they come. */
function escaped(words: Record<string, string>): Record<string, string> {
  const inner = (text: string): string => JSON.stringify(text).slice(1, -1);
  return Object.fromEntries(Object.entries(words).map(([key, text]) => [inner(key), inner(text)]));
}

/** A .pkpass for one pass, and a .pkpasses for several. */
export function sign({ passes, images, certificate }: SigningTask): Uint8Array {
  const signed = passes.map(({ content, translations }) => {
    const pass = new PKPass(
      { 'pass.json': Buffer.from(JSON.stringify(content)) },
      { signerCert: certificate.cert, signerKey: certificate.key, wwdr: certificate.issuer },
    );
    for (const [name, image] of Object.entries(images)) pass.addBuffer(name, Buffer.from(image));
    for (const [language, words] of Object.entries(translations)) pass.localize(language, escaped(words));
    return pass;
  });
  return (signed.length === 1 && signed[0] ? signed[0] : PKPass.pack(...signed)).getAsBuffer();
}
