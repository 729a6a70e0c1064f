import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../contexts/LanguageContext';
import { useTheme } from '../contexts/ThemeContext';
import { space } from '../theme/tokens';
import { IconButton } from './IconButton';

interface Props {
  /** A tab has the tab bar under it; any other page has a way back and reaches the screen's foot. */
  isTab?: boolean;
  /** Icon buttons for the top bar. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ isTab = false, actions, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const strings = useStrings();
  const padding = isTab
    ? { paddingTop: insets.top }
    : { paddingTop: insets.top, paddingBottom: insets.bottom };
  return (
    <View style={[styles.page, padding, { backgroundColor: colors.page }]}>
      <View style={styles.column}>
        {!isTab && (
          <View style={styles.bar}>
            <IconButton icon="back" label={strings.actions.back} onPress={navigation.goBack} />
            <View style={styles.actions}>{actions}</View>
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: 640 },
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: space.xs,
    paddingTop: space.sm,
  },
  actions: { flexDirection: 'row', gap: space.xs },
});
