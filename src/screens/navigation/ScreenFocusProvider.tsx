import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IsScreenFocusedContext } from '../../ui/Sheet';

export function ScreenFocusProvider({ children }: { children: ReactNode }): ReactNode {
  return <IsScreenFocusedContext value={useIsFocused()}>{children}</IsScreenFocusedContext>;
}
