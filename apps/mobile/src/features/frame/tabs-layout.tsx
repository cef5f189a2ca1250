import { router } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import Luggage from 'lucide-react-native/icons/luggage';
import Search from 'lucide-react-native/icons/search';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { column, Icon, makeStyles, radius, space, Text, Touchable } from '@/ui';
import { useStrings } from './strings';

const TABS = [
  { name: 'trips', icon: Luggage },
  { name: 'book', icon: Search },
  { name: 'documents', icon: Ticket },
  { name: 'profile', icon: UserRound },
] as const;

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, insets }: BottomTabBarProps): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const selected = state.routes[state.index]?.name === name;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => router.navigate(`/${name}`)}
              style={styles.tab}
            >
              <View style={[styles.pill, selected && styles.selected]}>
                <Icon icon={icon} size={22} tone={selected ? 'accent' : 'muted'} />
              </View>
              <Text
                variant="label"
                tone={selected ? 'text' : 'muted'}
                maxFontSizeMultiplier={1.15}
                style={styles.label}
              >
                {t(name)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.line },
  tabs: { ...column, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexBasis: 56,
    alignItems: 'center',
    gap: space.xxs,
    paddingTop: space.sm,
    paddingBottom: 6,
    outlineOffset: -3,
  },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.pill },
  selected: { backgroundColor: colors.accentSoft },
  label: { fontSize: 11, lineHeight: 14 },
}));
