export type { PaymentSurroundings } from './payment-screen';
export { PendingPaymentNotice } from './pending-payment-notice';
export { TotalBar } from './total-bar';
export { useCheckout, useHeldExtras, useOrderErrorMessage, useOrderRequest } from './use-checkout';
