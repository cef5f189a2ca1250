import type { Feature } from '../../infra/context.ts';

export const checkInFeature: Feature = () => undefined;
