import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { ListRow } from './ListRow';
import { useColors } from './theme';

interface ToggleRowProps {
  title: string;
  detail?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function ToggleRow({ title, detail, isOn, onChange }: ToggleRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      title={title}
      detail={detail}
      trailing={
        <Switch
          aria-label={title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.clean }}
          thumbColor={colors.thumb}
        />
      }
    />
  );
}
