import Svg, { Path } from 'react-native-svg';
import { useTheme, type ColorName } from '../theme';

const VIEW_BOX = { width: 120, height: 42 };

const WHEEL_PATH = [20, 33, 87, 100]
  .map((centerX) => `M${centerX} 29a4.5 4.5 0 1 0 .01 0z`)
  .join('');
const TIE_PATH = Array.from({ length: 15 }, (_, index) => `M${index * 8 + 2} 39.5h4v2h-4z`).join(
  '',
);
const RAIL_PATH = 'M0 38h120v1.5H0z';

export interface DrawingProps {
  width: number;
  color: ColorName;
  showsTrack?: boolean;
}

/** Draws `bodyPath`, with even-odd filling, on two trucks. */
export function EquipmentDrawing({
  bodyPath,
  width,
  color,
  showsTrack,
}: DrawingProps & { bodyPath: string }) {
  const { colors } = useTheme();
  return (
    <Svg
      width={width}
      height={(width * VIEW_BOX.height) / VIEW_BOX.width}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      aria-hidden
    >
      <Path
        d={bodyPath + WHEEL_PATH + (showsTrack ? TIE_PATH : '')}
        fill={colors[color]}
        fillRule="evenodd"
      />
      {showsTrack && <Path d={RAIL_PATH} fill={colors.iconMuted} />}
    </Svg>
  );
}
