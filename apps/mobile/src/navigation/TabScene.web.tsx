import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

/** On the web a tab that is not in front is only covered, so the Tab key would still reach it. */
export function TabScene({ children }: { children: ReactNode }) {
  const visibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <div style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0, visibility }}>
      {children}
    </div>
  );
}
