import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { SPACING, useColors } from './theme';

export const CONTENT_WIDTH = { narrow: 600, wide: 1080 };

interface ScreenFrameProps {
  /** False above a tab bar, which clears the home bar itself. */
  hasBottomInset?: boolean;
  children: ReactNode;
}

/** Keeps its content clear of the status bar, the home bar and the keyboard. */
export function ScreenFrame({ hasBottomInset = true, children }: ScreenFrameProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };
  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View role="main" style={[styles.fill, padding]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

export interface ScrollAreaProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  width?: keyof typeof CONTENT_WIDTH;
}

export function ScrollArea({
  width = 'narrow',
  contentContainerStyle,
  ...props
}: ScrollAreaProps): ReactNode {
  return (
    <ScrollView
      // Focusable, so that a hardware keyboard can scroll a page that has only text.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.column,
        styles.content,
        { maxWidth: CONTENT_WIDTH[width] },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

interface ScreenProps extends ScrollAreaProps {
  onBack?(): void;
  /** Shown beside the back button. */
  header?: ReactNode;
  /** Pinned below the scrolling content, within reach of a thumb. */
  footer?: ReactNode;
}

export function Screen({ onBack, header, footer, ...scrollProps }: ScreenProps): ReactNode {
  const columnStyle = [styles.column, { maxWidth: CONTENT_WIDTH[scrollProps.width ?? 'narrow'] }];
  return (
    <ScreenFrame>
      {onBack && (
        <Row style={[columnStyle, styles.header]}>
          <IconButton label="Back" icon={ArrowLeft} onPress={onBack} />
          {header}
        </Row>
      )}
      <ScrollArea {...scrollProps} />
      {footer !== undefined && <View style={[columnStyle, styles.footer]}>{footer}</View>}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  header: { paddingTop: SPACING.sm, paddingStart: SPACING.xs, paddingEnd: SPACING.lg },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
});
