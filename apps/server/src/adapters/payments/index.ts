import type { AirlineApi } from '@airline/airline-contract/operations';
import type { Payment, PaymentMethod } from '@airline/airline-contract/payments';

/**
 * Any call may end with no answer, so each is safe to repeat and gives the payment's present state.
 * A decline is such a state; only a missing answer throws.
 */
export interface PaymentProvider {
  /** Takes no money. An order has one payment, however often this is called. */
  createPayment(orderId: string, amountMinor: number, currency: string): Promise<Payment>;
  /** `returnUrl` is where the bank sends the traveller after a 3-D Secure challenge. */
  confirm(paymentId: string, method: PaymentMethod, returnUrl: string): Promise<Payment>;
  lookUp(paymentId: string): Promise<Payment>;
  /** Stops a confirmation that is still on its way from charging. One that has charged stays charged. */
  cancel(paymentId: string): Promise<Payment>;
  refund(paymentId: string): Promise<Payment>;
}

/** The airline's own payment processing. An order's hold and its payment both go by the order's id. */
export function airlinePayments(airline: AirlineApi): PaymentProvider {
  return {
    createPayment: (orderId, amountMinor, currency) =>
      airline.createPayment({
        params: { paymentId: orderId },
        body: { holdId: orderId, amountMinor, currency },
      }),
    confirm: (paymentId, method, returnUrl) =>
      airline.confirmPayment({ params: { paymentId }, body: { method, returnUrl } }),
    lookUp: (paymentId) => airline.getPayment({ params: { paymentId } }),
    cancel: (paymentId) => airline.cancelPayment({ params: { paymentId } }),
    refund: (paymentId) => airline.refundPayment({ params: { paymentId } }),
  };
}
