import type { Feature } from '../../infra/context.ts';

export const walletFeature: Feature = () => undefined;
