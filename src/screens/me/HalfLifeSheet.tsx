import { useState, type ReactNode } from 'react';
import { validateNumberText } from '../../domain/numberText';
import { HALF_LIFE_RANGE, HalfLifeSchema } from '../../domain/profile';
import { updateProfile } from '../../state/profileActions';
import { Text } from '../../ui/Text';
import { FormSheet } from '../components/FormSheet';
import { NumberField } from '../components/NumberField';
import { useQuit, useRuntime } from '../hooks/useRuntime';

export function HalfLifeSheet({ onClose }: { onClose(): void }): ReactNode {
  const runtime = useRuntime();
  const { profile } = useQuit();
  const [text, setText] = useState(runtime.formatter.formatNumber(profile.halfLifeHours));
  const result = validateNumberText(text, HalfLifeSchema);

  return (
    <FormSheet
      title="Caffeine half-life"
      value={result.ok ? result.value : null}
      onSubmit={(halfLifeHours) => updateProfile(runtime, { halfLifeHours })}
      onClose={onClose}
    >
      {(showsErrors) => (
        <>
          <NumberField
            label="Half-life in hours"
            text={text}
            error={showsErrors && !result.ok ? result.message : null}
            range={{ ...HALF_LIFE_RANGE, step: 0.5 }}
            typicalValue={profile.halfLifeHours}
            onChangeText={setText}
          />
          <Text color="muted">
            How long your body takes to clear half of a dose. About 5 hours is typical. Smoking
            shortens it. Pregnancy, the pill and some medicines lengthen it, sometimes beyond the 8
            hours that you can set here.
          </Text>
        </>
      )}
    </FormSheet>
  );
}
