import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useStrings } from '../contexts/LanguageContext';
import { useTheme } from '../contexts/ThemeContext';
import { space } from '../theme/tokens';
import type { TabRoutes } from '../types/routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Map: 'map',
  Favourites: 'star',
  Settings: 'settings',
};

/** VoiceOver knows no tab role: it announces the buttons of a tab bar as tabs. */
const IS_IOS = Platform.OS === 'ios';

/** Unlike the stock bar, this one grows with large text. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const strings = useStrings();
  const { colors } = useTheme();
  return (
    <View
      role={IS_IOS ? undefined : 'tablist'}
      accessibilityRole={IS_IOS ? 'tabbar' : undefined}
      aria-label={strings.tabs.label}
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.line, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isOpen = index === state.index;
        const tone = isOpen ? 'text' : 'quietText';
        return (
          <Touchable
            key={key}
            role={IS_IOS ? 'button' : 'tab'}
            aria-selected={isOpen}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={ICONS[name as keyof TabRoutes]} tone={tone} />
            <Text
              variant="caption"
              tone={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={isOpen && styles.open}
            >
              {descriptors[key]?.options.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: {
    flex: 1,
    minWidth: 'auto',
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
  },
  open: { fontWeight: '700' },
});
