import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Night } from './aurora';
import { Button } from './button';
import { Card } from './card';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { useStrings } from './strings';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xl" style={styles.empty}>
      <View style={styles.frame}>
        <Night style={styles.window}>
          <Icon icon={icon} size={36} tone="accent" />
        </Night>
      </View>
      <Column gap="sm">
        <Text variant="heading" heading={2} center>
          {title}
        </Text>
        {message ? (
          <Text tone="muted" center>
            {message}
          </Text>
        ) : null}
      </Column>
      {children && <Column gap="sm">{children}</Column>}
    </Column>
  );
}

export function ErrorState({
  title,
  message,
  onRetry,
}: {
  title?: string;
  message: string;
  onRetry: () => void;
}): ReactNode {
  const t = useStrings();
  return (
    <EmptyState icon={CloudAlert} title={title ?? t('wentWrong')} message={message}>
      <Button label={t('tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}

export function Skeleton({
  width = '100%',
  height = 16,
}: {
  width?: DimensionValue;
  height?: number;
}): ReactNode {
  return <View style={[useStyles().bone, { width, height }]} />;
}

/** The loading state of a screen of cards. */
export function SkeletonCards({ count = 3 }: { count?: number }): ReactNode {
  const t = useStrings();
  return (
    <Column gap="lg" accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: count }, (_, at) => (
        <Card key={at}>
          <Skeleton width="40%" />
          <Row justify="space-between">
            <Skeleton width="28%" height={40} />
            <Skeleton width="28%" height={40} />
          </Row>
          <Skeleton width="65%" />
        </Card>
      ))}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  empty: { width: '100%', maxWidth: 360, alignSelf: 'center', paddingVertical: space.xxl },
  // A cabin window at night.
  frame: {
    alignSelf: 'center',
    padding: 7,
    borderRadius: 47,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.line,
  },
  window: { width: 92, height: 124, borderRadius: 40, alignItems: 'center', justifyContent: 'center' },
  bone: { borderRadius: radius.sm, backgroundColor: colors.sunken },
}));
