import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenFrame, ScrollArea, type ScrollAreaProps } from '../../ui/Screen';
import { SPACING } from '../../ui/theme';
import { FLOATING_BAR_CLEARANCE, FloatingBar } from './FloatingBar';

/** A scrolling tab, whose content can always be scrolled clear of the Panic button. */
export function TabScreen(props: ScrollAreaProps): ReactNode {
  return (
    <ScreenFrame hasBottomInset={false}>
      <TabScrollArea {...props} />
      <FloatingBar />
    </ScreenFrame>
  );
}

export function TabScrollArea(props: ScrollAreaProps): ReactNode {
  return <ScrollArea width="wide" contentContainerStyle={styles.content} {...props} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingBottom: FLOATING_BAR_CLEARANCE },
});
