import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CanLog } from '../../domain/logs';
import { IconButton } from '../../ui/IconButton';
import { SwipeToDelete } from '../../ui/SwipeToDelete';
import { SPACING } from '../../ui/theme';
import { useSetToast } from '../../ui/Toast';
import { LogRow } from '../components/LogRow';
import { useFormatter } from '../hooks/useRuntime';
import { useUndoableLogs } from '../hooks/useUndoableLogs';

interface EditableLogRowProps {
  log: CanLog;
  note?: string;
}

/** A tap edits the log. A swipe or the trash button deletes it. */
export const EditableLogRow = memo(function EditableLogRow({
  log,
  note,
}: EditableLogRowProps): ReactNode {
  const navigation = useNavigation();
  const { formatTime } = useFormatter();
  const { deleteLogWithUndo } = useUndoableLogs();
  const setToast = useSetToast();

  function deleteRow(): Promise<void> {
    return deleteLogWithUndo(log).catch(() => setToast({ text: 'Couldn’t delete. Try again.' }));
  }

  return (
    <SwipeToDelete onDelete={deleteRow}>
      {(isSwiping) => (
        <>
          <LogRow
            log={log}
            note={note}
            accessibilityHint="Edits this log."
            onPress={() => {
              if (!isSwiping) navigation.navigate('Log', { log });
            }}
            style={styles.row}
          />
          <IconButton
            label={`Delete ${log.drink.name} at ${formatTime(log.loggedAt)}`}
            icon={Trash}
            color="muted"
            onPress={() => {
              if (!isSwiping) void deleteRow();
            }}
            style={styles.deleteButton}
          />
        </>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, paddingEnd: SPACING.xs },
  deleteButton: { width: 48 },
});
