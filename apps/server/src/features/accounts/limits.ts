import type { Limit } from '../../infra/throttle.ts';

/**
 * An address may be a whole airport's Wi-Fi, so its limits are wide. A limit that a stranger can use up against an
 * account lasts five minutes, and stops neither a signed-in device nor a reset link.
 */
export const limits = {
  /** Only misses count. */
  signIn: (email: string, address: string): Limit[] => [
    { name: 'sign-in-pair', key: `${email} ${address}`, tries: 10, seconds: 300 },
    { name: 'sign-in-address', key: address, tries: 300, seconds: 300 },
    { name: 'sign-in-email', key: email, tries: 30, seconds: 300 },
  ],
  signUp: (address: string): Limit[] => [{ name: 'sign-up-address', key: address, tries: 600, seconds: 300 }],
  /** Every link that a stranger has sent reaches the owner, and outlives this limit. */
  resetMail: (email: string, address: string): Limit[] => [
    { name: 'reset-address', key: address, tries: 100, seconds: 300 },
    { name: 'reset-email', key: email, tries: 5, seconds: 900 },
  ],
  verificationMail: (userId: string): Limit[] => [
    { name: 'verification-mail', key: userId, tries: 5, seconds: 900 },
  ],
  /** By address and not by account, since an account can be deleted and made again. */
  verificationCode: (email: string): Limit[] => [
    { name: 'verification-code', key: email, tries: 10, seconds: 900 },
  ],
  /** Only misses count. */
  currentPassword: (userId: string): Limit[] => [
    { name: 'current-password', key: userId, tries: 10, seconds: 300 },
  ],
};
