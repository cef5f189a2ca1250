import { documentOf } from '@airline/domain/travel-documents';
import { fullName, type Itinerary, type Passenger } from '@airline/domain/trip';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n';
import { Button, Column, Icon, Row, Text } from '@/ui';
import { useDocumentStrings } from './document-strings';
import { DocumentWarnings } from './document-warnings';

/** "•••567 · expires 12 May 2031". A trip that is not verified shows only that a document was given. */
export function useDocumentSummary(): (passenger: Passenger) => string {
  const t = useDocumentStrings();
  const format = useFormat();
  return ({ passportNumber: number, passportExpiry: expiry }) =>
    number && expiry ? t('validUntil', { number, date: format.date(expiry, 'medium') }) : t('given');
}

interface GivenDocumentProps {
  trip: Itinerary;
  passenger: Passenger;
  onReplace: () => void;
}

export function GivenDocument({ trip, passenger, onReplace }: GivenDocumentProps): ReactNode {
  const t = useDocumentStrings();
  const summaryOf = useDocumentSummary();
  return (
    <Column>
      <Row gap="md">
        <Icon icon={IdCard} tone="muted" size={24} />
        <Column gap="none" grow>
          <Text>{t(passenger.documentKind ?? 'passport')}</Text>
          <Text variant="caption" tone="muted" tabular>
            {summaryOf(passenger)}
          </Text>
        </Column>
        <Button
          compact
          variant="plain"
          label={t('replace')}
          accessibilityLabel={t('replaceFor', { name: fullName(passenger) })}
          onPress={onReplace}
        />
      </Row>
      <DocumentWarnings trip={trip} passenger={passenger} document={documentOf(passenger)} />
    </Column>
  );
}
