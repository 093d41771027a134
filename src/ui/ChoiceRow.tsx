import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const GLYPHS = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

interface ChoiceRowProps extends ListRowProps {
  role: keyof typeof GLYPHS;
  isChecked: boolean;
}

export function ChoiceRow({ role, isChecked, ...props }: ChoiceRowProps): ReactNode {
  const glyph = GLYPHS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      leading={<Icon glyph={glyph} color={isChecked ? 'caffeine' : 'outline'} />}
      {...props}
    />
  );
}
