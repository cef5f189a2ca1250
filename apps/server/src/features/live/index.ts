import type { Feature } from '../../infra/context.ts';

export { tellAccounts } from './topics.ts';

export const liveFeature: Feature = () => undefined;
