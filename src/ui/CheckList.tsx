import type { ReactNode } from 'react';
import { ChoiceRow } from './ChoiceRow';
import { List } from './List';

interface CheckListProps<Value> {
  label: string;
  options: readonly { value: Value; title: string; detail?: string }[];
  values: readonly Value[];
  onChange(values: Value[]): void;
}

export function CheckList<Value extends string>({
  label,
  options,
  values,
  onChange,
}: CheckListProps<Value>): ReactNode {
  function toggleValue(value: Value): void {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <List label={label}>
      {options.map(({ value, title, detail }) => (
        <ChoiceRow
          key={value}
          role="checkbox"
          title={title}
          detail={detail}
          isChecked={values.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
    </List>
  );
}
