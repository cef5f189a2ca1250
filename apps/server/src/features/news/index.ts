import type { Feature } from '../../infra/context.ts';

export const newsFeature: Feature = () => undefined;
