import type { DocumentDetails } from '@airline/domain/travel-documents';
import type { Passenger, TravelDocumentKind } from '@airline/domain/trip';
import { parseTypedDate } from '@airline/domain/typed-date';

/** One passenger's document as it is being typed, under the API's own field names. */
export interface DocumentValues {
  documentKind: TravelDocumentKind;
  passportNumber: string;
  passportExpiry: string;
  passportIssuedOn: string;
  nationality: string | null;
}

/** Any form that holds documents, by the passenger's place in the booking. */
export interface DocumentsForm {
  documents: DocumentValues[];
}

export function blankDocument({ nationality }: Passenger): DocumentValues {
  return {
    documentKind: 'passport',
    passportNumber: '',
    passportExpiry: '',
    passportIssuedOn: '',
    nationality,
  };
}

/** Null until the expiry date can be read. */
export function typedDetails(values: DocumentValues): DocumentDetails | null {
  const expiry = parseTypedDate(values.passportExpiry).date;
  const issuedOn = parseTypedDate(values.passportIssuedOn).date;
  return expiry ? { kind: values.documentKind, expiry, issuedOn, nationality: values.nationality } : null;
}

/** The server reads dates as they were typed, by the same rule as the form. */
export function documentBody(
  values: DocumentValues,
): Omit<DocumentValues, 'passportIssuedOn'> & { passportIssuedOn: string | null } {
  return { ...values, passportIssuedOn: parseTypedDate(values.passportIssuedOn).date };
}
