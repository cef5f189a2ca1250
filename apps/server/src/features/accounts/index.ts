import type { Feature } from '../../infra/context.ts';

export { users } from './tables.ts';

export const accountsFeature: Feature = () => undefined;
