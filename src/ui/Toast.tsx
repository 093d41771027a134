import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { announceText } from './announce';
import { Row } from './Stack';
import { Text } from './Text';
import { CONTROL_HEIGHT, RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 12_000;

interface Toast {
  text: string;
  onUndo?(): void;
}

type SetToast = (toast: Toast | null) => void;

const ToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<SetToast>(() => undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return undefined;
    announceText(toast.onUndo ? `${toast.text}. Undo is available.` : toast.text);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

export function useSetToast(): SetToast {
  return useContext(SetToastContext);
}

/** Shows the current toast, in the free width of a row. */
export function ToastOutlet(): ReactNode {
  const colors = useColors();
  const toast = useContext(ToastContext);
  const setToast = useSetToast();

  function handleUndo(): void {
    setToast(null);
    toast?.onUndo?.();
  }

  return (
    <View role="status" style={styles.outlet}>
      {toast && (
        <Row isSpread style={[styles.toast, { backgroundColor: colors.text }]}>
          <Text variant="strong" color="background">
            {toast.text}
          </Text>
          {toast.onUndo && (
            <Touchable aria-label="Undo" onPress={handleUndo}>
              <Text variant="label" color="background" style={styles.undo}>
                Undo
              </Text>
            </Touchable>
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outlet: { flexGrow: 1, flexBasis: 160, maxWidth: 360, pointerEvents: 'box-none' },
  toast: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  undo: { textDecorationLine: 'underline' },
});
