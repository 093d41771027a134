import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from '../../ui/theme';

const VIEW_BOX = { width: 360, height: 200 };
const WINDOW_HEIGHT_RATIO = 0.23;
const CANS_PER_COLUMN = [3, 3, 2, 2, 1, 1];
const CAN_PITCH = { x: 44, y: 62 };
const GROUND_Y = 194;
const CAN_PATH = 'M3 0h28v2.5H3ZM4 4h26l4 6v42l-4 6H4l-4-6V10Z';
const BOLT_PATH = 'M20 16 9 34h7l-2 13 11-19h-7Z';
const STEP_PATH = `M0 2H86V64H174V126H262V${GROUND_Y}H350`;

/** Stacks of cans that step down to none. */
export function TaperIllustration(): ReactNode {
  const colors = useColors();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const positions = CANS_PER_COLUMN.flatMap((canCount, columnIndex) =>
    Array.from(
      { length: canCount },
      (_, rowIndex) =>
        `${columnIndex * CAN_PITCH.x} ${GROUND_Y + 3 - (rowIndex + 1) * CAN_PITCH.y}`,
    ),
  );
  return (
    <View aria-hidden style={{ height }}>
      <Svg
        width="100%"
        height="100%"
        preserveAspectRatio="xMinYMid"
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        {positions.map((position) => (
          <G key={position} transform={`translate(${position})`}>
            <Path d={CAN_PATH} fill={colors.action} />
            <Path d={BOLT_PATH} fill={colors.onAction} />
          </G>
        ))}
        <Path d={STEP_PATH} fill="none" stroke={colors.text} strokeWidth={2.5} />
        <Circle cx={352} cy={GROUND_Y} r={6} fill={colors.clean} />
      </Svg>
    </View>
  );
}
