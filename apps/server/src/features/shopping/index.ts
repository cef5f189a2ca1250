import type { Feature } from '../../infra/context.ts';

export const shoppingFeature: Feature = () => undefined;
