import type { TravelDocument } from '@airline/airline-contract/bookings';
import { issueDateIsPossible } from '@airline/domain/travel-documents';
import type { Instant } from '@airline/domain/time';
import { fieldProblem } from '../../infra/http/problem.ts';
import type { DocumentFields } from './schemas.ts';

/** `prefix` is the path that leads to these fields in the request, for saying which one is wrong. */
export function readDocument(fields: DocumentFields, prefix: string, now: Instant): TravelDocument {
  const { documentKind: kind = 'passport', passportNumber: number, passportExpiry: expiry } = fields;
  const issuedOn = fields.passportIssuedOn ?? null;
  if (!number || !expiry) {
    const path = prefix + (number ? 'passportExpiry' : 'passportNumber');
    throw fieldProblem(422, path, 'travel_document_required', `${path} is needed.`);
  }
  if (issuedOn && !issueDateIsPossible(issuedOn, expiry, now)) {
    const path = `${prefix}passportIssuedOn`;
    throw fieldProblem(
      422,
      path,
      'issue_date_impossible',
      `${path} is in the future or not before the expiry.`,
    );
  }
  return { kind, number, expiry, issuedOn, nationality: fields.nationality ?? null };
}
