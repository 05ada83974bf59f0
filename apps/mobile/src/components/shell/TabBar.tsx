import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles } from '@/theme/makeStyles';

/** The tabs in order, by route name. */
export const TABS = [
  { name: 'index', icon: 'home' },
  { name: 'blood', icon: 'water' },
  { name: 'jobs', icon: 'briefcase' },
  { name: 'events', icon: 'calendar' },
  { name: 'market', icon: 'storefront' },
] as const satisfies { name: string; icon: IconName }[];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation('session');
  const styles = useStyles();
  const aboveHomeBar = { paddingBottom: insets.bottom };

  function open(name: string): void {
    // Lists listen for this event, to scroll to the top when their tab is pressed again.
    const target = state.routes.find((route) => route.name === name)?.key;
    const press = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!press.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, aboveHomeBar]}>
      <View role="tablist" testID="tab-bar" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const active = state.routes[state.index]?.name === name;
          const ink = active ? 'red' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={active}
              feedback="choice"
              onPress={() => open(name)}
              style={styles.tab}
            >
              <Icon name={active ? icon : `${icon}-outline`} size={22} color={ink} />
              <Text variant="tag" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  tabs: { flexDirection: 'row', height: 64, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
}));
