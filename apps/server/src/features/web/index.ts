import type { Feature } from '../../infra/context.ts';

export const webFeature: Feature = () => undefined;
