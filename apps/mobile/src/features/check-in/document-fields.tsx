import { FREE_MOVEMENT_COUNTRIES } from '@airline/domain/territories';
import { localDate } from '@airline/domain/time';
import {
  blockedFlight,
  documentRuleOf,
  issueDateIsPossible,
  parseDocumentNumber,
} from '@airline/domain/travel-documents';
import { TRAVEL_DOCUMENT_KINDS, type Itinerary, type Passenger, type Segment } from '@airline/domain/trip';
import { parseTypedDate } from '@airline/domain/typed-date';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useFormat } from '@/i18n';
import { Column, Segmented } from '@/ui';
import { FormField } from '@/ui/form-field';
import { useDocumentStrings } from './document-strings';
import { typedDetails, type DocumentsForm } from './document-values';
import { DocumentWarnings, flightsAhead } from './document-warnings';
import { NationalityField } from './nationality-field';

interface DocumentFieldsProps {
  trip: Itinerary;
  passenger: Passenger;
  /** The flights being checked in, which the document must be good for. Ahead of check-in, a poor one only warns. */
  checkingIn?: Segment[];
}

export function DocumentFields({ trip, passenger, checkingIn }: DocumentFieldsProps): ReactNode {
  const t = useDocumentStrings();
  const format = useFormat();
  const { control, setValue, getValues } = useFormContext<DocumentsForm>();
  const path = `documents.${trip.passengers.indexOf(passenger)}` as const;
  const values = useWatch({ control, name: path });
  const details = typedDetails(values);
  const isVisitor = values.nationality !== null && !FREE_MOVEMENT_COUNTRIES.includes(values.nationality);
  const dateInput = {
    control,
    placeholder: t('dateHint'),
    keyboardType: 'numbers-and-punctuation',
    autoComplete: 'off',
    maxLength: 40,
  } as const;

  const checkNumber = (typed: string): string | true => {
    if (typed.trim() === '') return t('numberMissing');
    return parseDocumentNumber(typed) !== null || t('numberInvalid');
  };
  const checkExpiry = (typed: string): string | true => {
    const { date, problem } = parseTypedDate(typed);
    if (problem) return t(problem === 'empty' ? 'dateMissing' : 'dateInvalid');
    const blocked = blockedFlight({ kind: 'passport', expiry: date }, checkingIn ?? []);
    return (
      !blocked || t('expiresTooSoon', { date: format.date(localDate(blocked.flight.schedArr), 'medium') })
    );
  };
  const checkIssuedOn = (typed: string): string | true => {
    const { date, problem } = parseTypedDate(typed);
    if (problem) return problem === 'empty' || t('dateInvalid');
    const expiry = typedDetails(getValues(path))?.expiry;
    return !expiry || issueDateIsPossible(date, expiry, Date.now()) || t('issueDateImpossible');
  };

  return (
    <Column>
      {documentRuleOf(checkingIn ?? flightsAhead(trip)) === 'passport_or_identity_card' && (
        <Segmented
          label={t('travelDocument')}
          options={TRAVEL_DOCUMENT_KINDS.map((value) => ({ value, label: t(value) }))}
          value={values.documentKind}
          onChange={(kind) => setValue(`${path}.documentKind`, kind)}
        />
      )}
      <FormField
        control={control}
        name={`${path}.passportNumber`}
        label={t(`${values.documentKind}Number`)}
        rules={{ validate: (typed) => checkNumber(typed) }}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={40}
      />
      <FormField
        {...dateInput}
        name={`${path}.passportExpiry`}
        label={t('expiry')}
        rules={{ validate: (typed) => checkExpiry(typed) }}
      />
      <NationalityField
        value={values.nationality}
        onChange={(code) => setValue(`${path}.nationality`, code)}
      />
      {values.documentKind === 'passport' && (isVisitor || values.passportIssuedOn !== '') && (
        <FormField
          {...dateInput}
          name={`${path}.passportIssuedOn`}
          label={t('issuedOn')}
          rules={{ validate: (typed) => checkIssuedOn(typed) }}
        />
      )}
      {!blockedFlight(details, checkingIn ?? []) && (
        <DocumentWarnings trip={trip} passenger={passenger} document={details} />
      )}
    </Column>
  );
}
