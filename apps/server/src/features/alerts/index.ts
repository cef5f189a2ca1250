import type { Feature } from '../../infra/context.ts';

export const alertsFeature: Feature = () => undefined;
