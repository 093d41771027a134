import X from 'lucide-react-native/icons/x';
import { createContext, useContext, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { CONTENT_WIDTH, ScrollArea } from './Screen';
import { Row } from './Stack';
import { Heading } from './Text';
import { RADIUS, SPACING, useColors } from './theme';
import { useIsWide } from './useIsWide';
import { useIsMotionReduced } from './useIsMotionReduced';

/** Below this window height, as on a phone in landscape, a pinned footer leaves no room. */
const MIN_HEIGHT_FOR_PINNED_FOOTER = 500;

/** iOS dismisses a modal without an event when a link opens another screen, so it is hidden first. */
export const IsScreenFocusedContext = createContext(true);

interface SheetProps {
  title: string;
  onClose(): void;
  /** Keeps the full height, so that content which changes does not move the sheet's top. */
  isTall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet in a narrow window, and a centered dialog in a wide one. */
function SheetPanel({
  title,
  onClose,
  isTall = false,
  footer,
  children,
  ...viewProps
}: SheetProps & ViewProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isFooterPinned = useWindowDimensions().height >= MIN_HEIGHT_FOR_PINNED_FOOTER;
  const frame = {
    backgroundColor: colors.background,
    borderColor: colors.line,
    marginTop: insets.top + SPACING.md,
    ...(isWide ? { marginBottom: insets.bottom + SPACING.md } : { paddingBottom: insets.bottom }),
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, isWide && styles.centered, { backgroundColor: colors.scrim }]}
    >
      <View
        {...viewProps}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, isWide && styles.dialog, isTall && styles.tall, frame]}
      >
        <Row isSpread style={styles.header}>
          <Heading variant="title">{title}</Heading>
          <IconButton label="Close" icon={X} onPress={onClose} />
        </Row>
        <ScrollArea contentContainerStyle={styles.content}>
          {children}
          {!isFooterPinned && footer}
        </ScrollArea>
        {isFooterPinned && footer !== undefined && (
          <View style={[styles.footer, { borderColor: colors.line }]}>{footer}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The content of a route that is presented as a transparent modal. */
export function Sheet(props: SheetProps): ReactNode {
  return <SheetPanel role="dialog" aria-modal aria-label={props.title} {...props} />;
}

/** A sheet that a component shows by rendering it, with no route of its own. */
export function ModalSheet(props: SheetProps): ReactNode {
  return (
    <Modal
      visible={useContext(IsScreenFocusedContext)}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      animationType={useIsMotionReduced() ? 'none' : 'fade'}
      onRequestClose={props.onClose}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTH.narrow,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    overflow: 'hidden',
  },
  dialog: { maxHeight: 940, borderRadius: RADIUS.sheet, borderWidth: 1 },
  content: { gap: SPACING.md, paddingTop: SPACING.sm },
  tall: { flexGrow: 1 },
  header: { paddingTop: SPACING.md, paddingStart: SPACING.lg, paddingEnd: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
});
