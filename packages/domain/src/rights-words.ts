import { formatMoney } from './format.ts';
import type { Language } from './language.ts';
import type { Entitlement, SliceRights } from './rights.ts';
import { localClock } from './time.ts';

interface Words {
  meals: (clock: string | null) => string;
  refund: (clock: string | null) => string;
  compensation: (amount: string, certain: boolean) => string;
}

const WORDS: Record<Language, Words> = {
  en: {
    meals: (clock) => (clock ? `Meals from ${clock}.` : 'Meals while you wait.'),
    refund: (clock) => (clock ? `Refund from ${clock}.` : 'A new flight or a refund.'),
    compensation: (amount, certain) => (certain ? `${amount} each is owed.` : `Possibly ${amount} each.`),
  },
  nb: {
    meals: (clock) => (clock ? `Måltider fra ${clock}.` : 'Måltider mens du venter.'),
    refund: (clock) => (clock ? `Refusjon fra ${clock}.` : 'Ny flyvning eller refusjon.'),
    compensation: (amount, certain) =>
      certain ? `Du har krav på ${amount} per person.` : `Muligens ${amount} per person.`,
  },
};

/** "Meals from 14:30. Refund from 17:30. Possibly €400 each.", as the trip and its e-mails both put it. */
export function summariseRights(
  { waiting, meals, refund, compensation }: SliceRights,
  language: Language,
): string {
  const words = WORDS[language];
  const clock = ({ from }: Entitlement): string | null => from && localClock(from);
  const whileWaiting = waiting ? [words.meals(clock(meals)), words.refund(clock(refund))] : [];
  const money = compensation
    ? [
        words.compensation(
          formatMoney(compensation.amountMinor, compensation.currency, language),
          compensation.certain,
        ),
      ]
    : [];
  return [...whileWaiting, ...money].join(' ');
}
