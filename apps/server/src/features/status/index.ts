import type { Feature } from '../../infra/context.ts';

export const statusFeature: Feature = () => undefined;
