import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStrings } from '../contexts/LanguageContext';
import { HiddenHeading } from './HiddenHeading';

/** One message in the middle of the screen, for when there are no pages to show. */
export function WholeScreen({ children }: { children: ReactNode }) {
  return (
    <ScrollView contentContainerStyle={styles.centre}>
      <HiddenHeading>{useStrings().appName}</HiddenHeading>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ centre: { flexGrow: 1, justifyContent: 'center' } });
