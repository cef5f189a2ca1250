import { tripChoices } from '@/features/extras';
import { useOrderRequest, type PaymentSurroundings } from '@/features/payment';
import { finishDraft, useChosenOffers } from './draft';
import { ChosenJourneys } from './journey-parts';
import { Steps } from './steps';

/** Shows an order as the last step of the booking that it came from, and clears what was chosen once it is paid. */
export function usePaymentSurroundings(orderId: string): PaymentSurroundings {
  const request = useOrderRequest(orderId);
  const offers = useChosenOffers();
  if (request?.kind === 'extras') return { onPaid: () => void tripChoices.set(null) };
  if (request?.kind !== 'booking' || !offers) return {};
  if (offers.map(({ id }) => id).join() !== request.offerIds.join()) return {};
  return {
    header: <Steps current="payment" />,
    review: <ChosenJourneys offers={offers} />,
    onPaid: finishDraft,
  };
}
