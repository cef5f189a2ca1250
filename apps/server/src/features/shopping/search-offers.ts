import type { OfferSearch } from '@airline/airline-contract/offers';
import { countsProblem, type CountsProblem } from '@airline/domain/party';
import type { z } from 'zod';
import type { Context } from '../../infra/context.ts';
import { fieldProblem } from '../../infra/http/problem.ts';
import { renderFlight } from '../flights/index.ts';
import type { offerSchema } from './schemas.ts';

const PARTY_PROBLEMS: Record<CountsProblem, [field: string, detail: string]> = {
  no_adult: ['adults', 'A party needs an adult.'],
  too_many_adults: ['adults', 'That is more adults than one booking takes.'],
  too_many_children: ['children', 'That is more children than one booking takes.'],
  too_many_infants: ['infants', "Each infant needs an adult's lap."],
};

export async function searchOffers(
  ctx: Context,
  search: OfferSearch,
): Promise<z.output<typeof offerSchema>[]> {
  const problem = countsProblem(search, ctx.config.policy);
  if (problem) {
    const [field, detail] = PARTY_PROBLEMS[problem];
    throw fieldProblem(422, field, problem, detail);
  }
  const { offers } = await ctx.airline.searchOffers({ body: search });
  return offers.map((offer) => ({
    ...offer,
    slices: offer.slices.map(({ fare, flights }) => ({
      fare,
      flights: flights.map((flight) => renderFlight(ctx, flight)),
    })),
  }));
}
