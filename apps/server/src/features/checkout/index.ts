import type { Feature } from '../../infra/context.ts';

export const checkoutFeature: Feature = () => undefined;
