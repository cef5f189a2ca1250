import { router, useFocusEffect, type Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { page } from '@/platform/page';
import { Night } from './aurora';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { useStrings } from './strings';
import { Text } from './text';
import { column, space, TARGET } from './tokens';

/** A screen opened from a link has nothing behind it, so it goes to `fallback`. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** One of the five tabs: a large title and no way back. */
  tab?: boolean;
  /** Where Back leads when nothing is behind this screen, what to do instead, or `false` for no way back. */
  back?: Href | (() => void) | false;
  /** Icon buttons at the right. */
  actions?: ReactNode;
  /** More on the night band, under the title. It does not scroll, so keep it short. */
  header?: ReactNode;
}

export function Header({ title, subtitle, tab, back, actions, header }: HeaderProps): ReactNode {
  const t = useStrings();
  const insets = useSafeAreaInsets();
  useFocusEffect(useCallback(() => page.setTitle(title), [title]));
  const hasBack = !tab && back !== false;
  const leave = typeof back === 'function' ? back : () => goBack(back || undefined);
  return (
    <Night style={{ paddingTop: insets.top }}>
      <Row gap="none" style={[styles.bar, tab && styles.tall, hasBack && styles.withBack]}>
        {hasBack && <IconButton icon={ChevronLeft} label={t('back')} onPress={leave} />}
        <Column gap="none" grow>
          <Text variant={tab ? 'title' : 'heading'} heading={1} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions}
      </Row>
      {header && <Column style={styles.extra}>{header}</Column>}
    </Night>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...column,
    minHeight: TARGET + space.md,
    paddingVertical: 6,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  tall: { paddingTop: space.xl, paddingBottom: space.lg },
  withBack: { paddingLeft: space.xs },
  extra: { ...column, paddingHorizontal: space.lg, paddingBottom: space.md },
});
