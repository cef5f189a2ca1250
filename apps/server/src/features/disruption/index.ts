import type { Feature } from '../../infra/context.ts';

export const disruptionFeature: Feature = () => undefined;
