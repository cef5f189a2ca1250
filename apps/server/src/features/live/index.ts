import type { Feature } from '../../infra/context.ts';

export const liveFeature: Feature = () => undefined;
