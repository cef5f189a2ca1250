import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAirline } from '@/data';
import { useFormat } from '@/i18n';
import { Card, FieldError, Icon, IconButton, Perforation, Row, space, Text, Touchable } from '@/ui';
import { changeSearch, type Search } from './draft';
import { useStrings } from './strings';

export type SearchField = 'origin' | 'destination' | 'departure' | 'homecoming';

interface ChoiceProps {
  label: string;
  value: string | null;
  /** Under a large value. */
  detail?: string;
  placeholder: string;
  end?: boolean;
  onPress: () => void;
}

function Choice({ label, value, detail, placeholder, end, onPress }: ChoiceProps): ReactNode {
  const large = detail !== undefined;
  const spoken = value ? [value, detail].filter(Boolean).join(' ') : placeholder;
  return (
    <Touchable
      aria-label={`${label}: ${spoken}`}
      onPress={onPress}
      style={[styles.choice, end && styles.end]}
    >
      <Text variant="overline" tone="muted">
        {label}
      </Text>
      {large && (
        <View style={styles.code}>
          {value ? (
            <Text variant="display">{value}</Text>
          ) : (
            <Icon icon={end ? PlaneLanding : PlaneTakeoff} size={32} tone="muted" />
          )}
        </View>
      )}
      <Text
        variant={large && value ? 'body' : 'strong'}
        tone={value ? (large ? 'muted' : 'text') : 'accent'}
        style={end && styles.right}
      >
        {value ? (detail ?? value) : placeholder}
      </Text>
    </Touchable>
  );
}

interface RouteCardProps {
  search: Search;
  routeError: string | undefined;
  dateError: string | undefined;
  onOpen: (field: SearchField) => void;
}

/** The search, drawn as the ticket that it will become. */
export function RouteCard({ search, routeError, dateError, onOpen }: RouteCardProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { airports } = useAirline();
  const place = (field: 'origin' | 'destination'): ReactNode => (
    <Choice
      label={t(field)}
      value={search[field]}
      detail={airports.find(({ code }) => code === search[field])?.city ?? ''}
      placeholder={t(`${field}Empty`)}
      end={field === 'destination'}
      onPress={() => onOpen(field)}
    />
  );
  const day = (field: 'departure' | 'homecoming'): ReactNode => (
    <Choice
      label={t(field)}
      value={search[field] && format.date(search[field])}
      placeholder={t('chooseDate')}
      end={field === 'homecoming'}
      onPress={() => onOpen(field)}
    />
  );
  const error = (message: string | undefined): ReactNode =>
    message && (
      <View style={styles.error}>
        <FieldError message={message} />
      </View>
    );
  return (
    <Card flush>
      <Row gap="none">
        {place('origin')}
        <IconButton
          filled
          icon={ArrowLeftRight}
          label={t('swap')}
          onPress={() => changeSearch({ origin: search.destination, destination: search.origin })}
        />
        {place('destination')}
      </Row>
      {error(routeError)}
      <Perforation />
      <Row gap="none" align="stretch">
        {day('departure')}
        {search.returning && day('homecoming')}
      </Row>
      {error(dateError)}
    </Card>
  );
}

const styles = StyleSheet.create({
  choice: {
    flex: 1,
    alignSelf: 'stretch',
    gap: space.xxs,
    padding: space.lg,
    outlineOffset: -6,
    borderRadius: 20,
  },
  end: { alignItems: 'flex-end' },
  code: { minHeight: 46, justifyContent: 'center' },
  right: { textAlign: 'right' },
  error: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
