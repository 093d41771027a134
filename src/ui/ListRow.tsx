import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACING, type ColorRole } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleColor?: ColorRole;
  detail?: string;
  /** A figure. It moves below the title when the two don't fit on a line. */
  value?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  detail,
  value,
  leading,
  trailing,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.text}>
          <Text variant="strong" color={titleColor}>
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          )}
        </View>
        {value}
      </View>
      {trailing}
    </>
  );
  return touchableProps.onPress ? (
    <Touchable style={[styles.row, style]} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

/** A row that opens another screen. */
export function NavigationRow(props: ListRowProps): ReactNode {
  return <ListRow trailing={<Icon glyph={ChevronRight} color="muted" />} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    // The list clips its corners, so the keyboard focus ring is drawn inside the row.
    outlineOffset: -3,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
