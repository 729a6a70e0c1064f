import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from '../theme/tokens';

interface Theme {
  isDark: boolean;
  colors: Colors;
}

const light: Theme = { isDark: false, colors: lightColors };
const dark: Theme = { isDark: true, colors: darkColors };

const ThemeContext = createContext(light);

export function ThemeProvider({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? dark : light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);
