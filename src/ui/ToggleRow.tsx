import { startTransition, useOptimistic, type ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { ListRow } from './ListRow';
import { useColors } from './theme';

interface ToggleRowProps {
  title: string;
  detail?: string;
  isOn: boolean;
  /** The switch keeps its new position until a returned promise settles. */
  onChange(isOn: boolean): Promise<void> | void;
}

export function ToggleRow({ title, detail, isOn, onChange }: ToggleRowProps): ReactNode {
  const colors = useColors();
  const [isShownOn, setIsShownOn] = useOptimistic(isOn);

  function handleChange(value: boolean): void {
    const change = onChange(value);
    startTransition(async () => {
      setIsShownOn(value);
      await change;
    });
  }

  return (
    <ListRow
      title={title}
      detail={detail}
      trailing={
        <Switch
          accessibilityLabel={title}
          value={isShownOn}
          onValueChange={handleChange}
          style={styles.toggle}
          trackColor={{ false: colors.outline, true: colors.clean }}
          thumbColor={colors.thumb}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ toggle: { alignSelf: 'center' } });
