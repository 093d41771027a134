import type { ReactNode } from 'react';
import { HEALTH_FLAG_TEXT } from '../../content/safetyText';
import { HEALTH_FLAGS, type HealthFlag } from '../../domain/doseNotices';
import { CheckList } from '../../ui/CheckList';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface HealthFlagListProps {
  flags: readonly HealthFlag[];
  onChange(flags: HealthFlag[]): void;
}

export function HealthFlagList({ flags, onChange }: HealthFlagListProps): ReactNode {
  const options = HEALTH_FLAGS.map((flag) => ({
    value: flag,
    title: HEALTH_FLAG_TEXT[flag].label,
    detail: flags.includes(flag) ? HEALTH_FLAG_TEXT[flag].advice : undefined,
  }));
  return (
    <Stack gap="sm">
      <CheckList label="Health flags" options={options} values={flags} onChange={onChange} />
      <Text variant="caption" color="muted">
        Optional. These stay on this device, outside sync and backups.
      </Text>
    </Stack>
  );
}
