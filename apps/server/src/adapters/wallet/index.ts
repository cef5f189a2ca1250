export type { UnsignedPass } from './sign-pass.worker.ts';
