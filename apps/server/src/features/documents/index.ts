import type { Feature } from '../../infra/context.ts';

export const documentsFeature: Feature = () => undefined;
