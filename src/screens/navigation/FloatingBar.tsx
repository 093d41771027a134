import { useIsFocused, useNavigation } from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { RADIUS, SPACING } from '../../ui/theme';
import { ToastOutlet } from '../../ui/Toast';

/** The bottom padding that lets content scroll clear of the bar, at the largest text size too. */
export const FLOATING_BAR_CLEARANCE = 84;

/** The toast and the Panic button, floating at the bottom of a tab. */
export function FloatingBar(): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  return (
    <Row isWrapping style={styles.bar}>
      {isFocused && <ToastOutlet />}
      <Button
        label="Panic"
        variant="danger"
        icon={Siren}
        onPress={() => navigation.navigate('Panic')}
        style={styles.panic}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.md,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  panic: { marginStart: 'auto', paddingHorizontal: SPACING.lg, borderRadius: RADIUS.pill },
});
