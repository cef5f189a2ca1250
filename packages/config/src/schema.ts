import { DEFAULT_POLICY as defaults, DOCUMENT_RULES } from '@airline/domain/policy';
import { z } from 'zod';
import { publicAirport } from './airports.ts';

const text = z.string().trim().min(1).max(200);
const color = z
  .string()
  .trim()
  .regex(/^#[\da-f]{6}$/i, 'must be a colour such as #0B1F3A');
const code = (pattern: RegExp, message: string): z.ZodString =>
  z.string().trim().toUpperCase().regex(pattern, message);
const country = code(/^[A-Z]{2}$/, 'must be a two-letter country code such as NO');
const place = code(/^[A-Z]{2,3}$/, 'must be a country code or an airport code');
const count = (fallback: number, least = 0): z.ZodDefault<z.ZodInt> => z.int().min(least).default(fallback);
const bundleId = z
  .string()
  .regex(/^[a-z]\w*(\.[a-z][\w-]*)+$/i, 'must be an identifier such as com.example.app');

const brand = z.strictObject({
  name: text,
  code: code(/^([A-Z][A-Z\d]|\d[A-Z])$/, 'must be a two-character IATA designator such as XY'),
  accountingCode: z.string().regex(/^\d{3}$/, 'must be the three digits that start a ticket number'),
  homeCountry: country,
  colors: z.strictObject({ primary: color, accent: color }),
  logo: z.string().regex(/\.svg$/i, 'must be the path of an SVG file'),
  contact: z.strictObject({ phone: text, email: z.email(), url: z.url({ protocol: /^https?$/ }) }),
  feedbackEmail: z.email(),
  bundleIds: z.strictObject({ ios: bundleId, android: bundleId }),
  scheme: z.string().regex(/^[a-z][a-z\d+.-]*$/, 'must be a link scheme in lower case'),
});

export const policySchema = z.strictObject({
  checkIn: z
    .strictObject({
      opensMinutesBefore: count(defaults.checkIn.opensMinutesBefore),
      closesMinutesBefore: count(defaults.checkIn.closesMinutesBefore),
    })
    .refine((window) => window.opensMinutesBefore > window.closesMinutesBefore, {
      path: ['opensMinutesBefore'],
      error: 'must be greater than closesMinutesBefore',
    })
    .prefault({}),
  bagDropClosesMinutesBefore: count(defaults.bagDropClosesMinutesBefore),
  boardingMinutesBefore: count(defaults.boardingMinutesBefore),
  minConnectionMinutes: count(defaults.minConnectionMinutes),
  holdMinutes: count(defaults.holdMinutes, 1),
  ages: z
    .strictObject({
      infantUnder: count(defaults.ages.infantUnder),
      childUnder: count(defaults.ages.childUnder),
      exitRowFrom: count(defaults.ages.exitRowFrom),
    })
    .refine((ages) => ages.childUnder > ages.infantUnder, {
      path: ['childUnder'],
      error: 'must be greater than infantUnder',
    })
    .prefault({}),
  maxAdults: count(defaults.maxAdults, 1),
  maxChildren: count(defaults.maxChildren),
  maxExtraBags: count(defaults.maxExtraBags),
  travelDocuments: z
    .array(z.strictObject({ between: z.array(place), and: z.array(place), document: z.enum(DOCUMENT_RULES) }))
    .default([]),
});

export const paymentsSchema = z.strictObject({
  applePay: z.strictObject({ merchantId: text }).nullable().default(null),
  googlePay: z
    .strictObject({ gateway: text, gatewayMerchantId: text, merchantId: text })
    .nullable()
    .default(null),
});

const airports = z
  .record(
    z.string(),
    z.strictObject({
      name: text.optional(),
      city: text.optional(),
      country: country.optional(),
      terminals: z.array(text).default([]),
      fastTrack: z.boolean().default(false),
    }),
  )
  .check(({ value, issues }) => {
    for (const key of Object.keys(value).filter((key) => !/^[A-Z]{3}$/.test(key) || !publicAirport(key))) {
      issues.push({
        code: 'custom',
        input: key,
        path: [key],
        message: 'is not an IATA airport code in capitals',
      });
    }
  });

export const configSchema = z.strictObject({
  brand,
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .refine(
      (currency) => Intl.supportedValuesOf('currency').includes(currency),
      'must be an ISO 4217 code such as NOK',
    ),
  policy: policySchema.prefault({}),
  payments: paymentsSchema.prefault({}),
  flightStatus: z.strictObject({ source: z.enum(['airline', 'avinor']).default('airline') }).prefault({}),
  airports: airports.default({}),
});
