import type { PaymentProvider } from '../../adapters/payments/index.ts';
import type { Context } from '../../infra/context.ts';

/** What the steps of an order work with. */
export interface Checkout extends Context {
  payments: PaymentProvider;
}
