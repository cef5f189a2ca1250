import { airlineProfile } from '@airline/config/airline-profile';
import { paymentsSchema, policySchema } from '@airline/config/schema';
import { OPTIONAL_PARTS, type AirlineProfile, type OptionalPart } from '@airline/domain/airline';
import { z } from 'zod';
import type { Context, Feature } from '../../infra/context.ts';
import { sendUnlessKnown } from '../../infra/http/etag.ts';
import { Problem } from '../../infra/http/problem.ts';
import { airportSchema } from '../flights/index.ts';

const text = z.string();

const profileSchema = z
  .object({
    brand: z.object({
      name: text,
      code: text,
      homeCountry: text,
      colors: z.object({ primary: text, accent: text }),
      logoSvg: text,
      contact: z.object({ phone: text, email: text, url: text }),
    }),
    currency: text,
    policy: policySchema,
    payments: paymentsSchema,
    offers: z.array(z.enum(OPTIONAL_PARTS)),
    live: z.boolean(),
    airports: z.array(airportSchema),
    statusCredit: z.object({ text, url: text }).nullable(),
  })
  .meta({ id: 'AirlineProfile' }) satisfies z.ZodType<AirlineProfile>;

export function currentProfile(ctx: Context): AirlineProfile {
  return airlineProfile(ctx.config, ctx.capabilities());
}

/** Refuses unless the airline offers one of these optional parts of the contract. */
export function requireOffered(ctx: Context, ...parts: OptionalPart[]): void {
  if (parts.some((part) => ctx.capabilities().offers.includes(part))) return;
  throw new Problem(409, 'not_offered', `The airline does not offer ${parts.join(' or ')} here.`);
}

export const airlineFeature: Feature = (app, ctx) => {
  app.get(
    '/v1/airline',
    {
      config: { guests: true },
      schema: {
        tags: ['Airline'],
        summary: "The airline's brand, rules and airports, with an ETag.",
        response: { 200: profileSchema },
      },
    },
    (request, reply) => sendUnlessKnown(request, reply, currentProfile(ctx)),
  );
};
