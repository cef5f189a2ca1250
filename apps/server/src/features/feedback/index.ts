import type { Feature } from '../../infra/context.ts';

export const feedbackFeature: Feature = () => undefined;
