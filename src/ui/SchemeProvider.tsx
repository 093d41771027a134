import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { SchemeContext } from './theme';

/** Subscribes to the system's theme once, instead of once for every piece of text. */
export function SchemeProvider({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}
