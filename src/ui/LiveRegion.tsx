import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { announceText } from './announce';
import { Text } from './Text';

interface LiveRegionProps extends ViewProps {
  /** Spoken by the screen reader whenever it changes. */
  announcement: string | null | undefined;
  role?: 'status' | 'alert' | 'log';
}

export function LiveRegion({
  announcement,
  role = 'status',
  ...props
}: LiveRegionProps): ReactNode {
  useEffect(() => {
    if (announcement) announceText(announcement);
  }, [announcement]);
  return <View role={role} {...props} />;
}

/** Announces `text` without showing it. */
export function Announcement({ text }: { text: string | null }): ReactNode {
  return (
    <LiveRegion announcement={text} style={styles.invisible}>
      <Text>{text}</Text>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  invisible: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
