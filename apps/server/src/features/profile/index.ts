import type { Feature } from '../../infra/context.ts';

export const profileFeature: Feature = () => undefined;
