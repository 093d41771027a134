import type { ReactNode } from 'react';
import { Value } from '../../ui/Figure';
import { useFormatter } from '../hooks/useRuntime';

interface MgValueProps {
  caffeineMg: number;
  unit?: string;
}

export function MgValue({ caffeineMg, unit = 'mg' }: MgValueProps): ReactNode {
  return <Value value={useFormatter().formatNumber(Math.round(caffeineMg))} unit={unit} />;
}
