import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Text } from './Text';
import { SPACING, useColors } from './theme';

const DELETE_DISTANCE = 80;

interface SwipeToDeleteProps {
  /** The row slides back if it is still mounted when this settles. */
  onDelete(): Promise<void>;
  /** A pointer's swipe ends in a click, which the row's controls ignore while `isSwiping`. */
  children(isSwiping: boolean): ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  async function handleOpen(): Promise<void> {
    await onDelete();
    swipeableRef.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={DELETE_DISTANCE}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={handleOpen}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor: colors.danger }]}>
          <Text variant="label" color="onDanger">
            Delete
          </Text>
        </View>
      )}
    >
      <View style={[styles.row, { backgroundColor: colors.card }]}>{children(isSwiping)}</View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingEnd: SPACING.lg },
  row: { flexDirection: 'row' },
});
