import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  View,
  type RefreshControlProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Header, type HeaderProps } from './header';
import { Column } from './layout';
import { useStrings } from './strings';
import { makeStyles, useTheme } from './theme';
import { column, space } from './tokens';

interface FrameProps extends HeaderProps {
  /** Stays at the foot, above the keyboard: the total and the main button. */
  footer?: ReactNode;
  /** Pull to refresh. A browser cannot pull, so there it is a button in the header. */
  onRefresh?: () => Promise<unknown>;
}

interface Scrolling {
  refreshControl: ReactElement<RefreshControlProps> | undefined;
  keyboardShouldPersistTaps: 'handled';
  tabIndex: 0 | undefined;
  contentContainerStyle: object[];
}

function Frame({
  footer,
  onRefresh,
  actions,
  body,
  ...header
}: FrameProps & { body: (scrolling: Scrolling) => ReactNode }): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);
  const web = Platform.OS === 'web';
  const homeBar = header.tab ? 0 : insets.bottom;
  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };
  const allActions = (
    <>
      {onRefresh && web && (
        <IconButton icon={RefreshCw} label={t('refresh')} disabled={refreshing} onPress={refresh} />
      )}
      {actions}
    </>
  );
  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={styles.screen}>
      <Header {...header} actions={allActions} />
      {body({
        refreshControl:
          onRefresh && !web ? (
            <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.muted} />
          ) : undefined,
        keyboardShouldPersistTaps: 'handled',
        // A keyboard can scroll only what it can focus.
        tabIndex: web ? 0 : undefined,
        contentContainerStyle: [styles.content, { paddingBottom: space.xl + (footer ? 0 : homeBar) }],
      })}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: homeBar }]}>
          <Column gap="sm" style={styles.footerContent}>
            {footer}
          </Column>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends FrameProps {
  /** False hands all the room under the header to children that scroll by themselves. */
  scroll?: boolean;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
  children?: ReactNode;
}

/** Every screen's frame. Its children are stacked with even gaps. */
export function Screen({ scroll = true, scrollRef, children, ...frame }: ScreenProps): ReactNode {
  const body = (scrolling: Scrolling): ReactNode =>
    scroll ? (
      <ScrollView ref={scrollRef} {...scrolling}>
        {children}
      </ScrollView>
    ) : (
      <Column gap="none" grow style={column}>
        {children}
      </Column>
    );
  return <Frame {...frame} body={body} />;
}

interface ListScreenProps<Item> extends FrameProps {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  onEndReached?: () => void;
  /** Shown in place of no items. */
  empty?: ReactElement;
  /** Above the items. */
  children?: ReactNode;
}

/** A screen whose list may be long: only the items near the window are drawn. */
export function ListScreen<Item>({
  items,
  keyOf,
  renderItem,
  onEndReached,
  empty,
  children,
  ...frame
}: ListScreenProps<Item>): ReactNode {
  const body = (scrolling: Scrolling): ReactNode => (
    <FlatList
      {...scrolling}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      onEndReached={onEndReached}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={7}
      ListHeaderComponent={children ? <Column gap="lg">{children}</Column> : undefined}
      ListEmptyComponent={empty}
    />
  );
  return <Frame {...frame} body={body} />;
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { ...column, flexGrow: 1, padding: space.lg, gap: space.lg },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.line },
  footerContent: { ...column, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
