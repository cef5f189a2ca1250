import { id } from '@airline/airline-contract/basics';
import { parseDocumentNumber } from '@airline/domain/travel-documents';
import { TRAVEL_DOCUMENT_KINDS } from '@airline/domain/trip';
import { parseTypedDate } from '@airline/domain/typed-date';
import { z } from 'zod';
import { typed } from '../../infra/http/validation.ts';
import { isCountry } from './countries.ts';

const date = typed(40, 'date_invalid', (text) => parseTypedDate(text).date);

const country = typed(10, 'country_invalid', (text) => {
  const code = text.trim().toUpperCase();
  return isCountry(code) ? code : null;
});

/** The specification names these after the passport, and they serve for an identity card too. */
export const documentFields = z.object({
  documentKind: z.enum(TRAVEL_DOCUMENT_KINDS).optional().describe('A passport unless given.'),
  passportNumber: typed(40, 'document_number_invalid', parseDocumentNumber)
    .nullish()
    .describe('It goes to the airline and is not kept.'),
  passportExpiry: date.nullish(),
  passportIssuedOn: date.nullish(),
  nationality: country.nullish().describe('ISO 3166-1 alpha-2.'),
});
export type DocumentFields = z.infer<typeof documentFields>;

export const checkInRequest = z.object({
  segmentId: id,
  dangerousGoodsAccepted: z.boolean(),
  passengers: z.array(documentFields.extend({ id })).min(1).max(99),
});
export type CheckInRequest = z.infer<typeof checkInRequest>;
