import Svg, { Path } from 'react-native-svg';
import { useTheme, type ColorName } from '../theme';

const VIEW_BOX = { width: 120, height: 42 };

// Even-odd filling cuts out the cab windows and the radiator grille.
const BODY_PATH =
  'M10 12a2 2 0 0 1 2-2h10V5a2 2 0 0 1 2-2h15a2 2 0 0 1 2 2v3h12V6h13v2h17V6h17v2h6a4 4 0 0 1 4 4v7H10z' +
  'M25 6v6h5V6zm8 0v6h5V6zm56 5v5h16v-5z' +
  'M10 20.5h100V25h6v3H4v-3h6z' +
  'M46 29h28v5a2 2 0 0 1-2 2H48a2 2 0 0 1-2-2z';
const WHEEL_PATH = [20, 33, 87, 100]
  .map((centerX) => `M${centerX} 29a4.5 4.5 0 1 0 .01 0z`)
  .join('');
const TIE_PATH = Array.from({ length: 15 }, (_, index) => `M${index * 8 + 2} 39.5h4v2h-4z`).join(
  '',
);
const RAIL_PATH = 'M0 38h120v1.5H0z';

interface LocomotiveDrawingProps {
  width: number;
  color: ColorName;
  showsTrack?: boolean;
}

export function LocomotiveDrawing({ width, color, showsTrack }: LocomotiveDrawingProps) {
  const { colors } = useTheme();
  return (
    <Svg
      width={width}
      height={(width * VIEW_BOX.height) / VIEW_BOX.width}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      aria-hidden
    >
      <Path
        d={BODY_PATH + WHEEL_PATH + (showsTrack ? TIE_PATH : '')}
        fill={colors[color]}
        fillRule="evenodd"
      />
      {showsTrack && <Path d={RAIL_PATH} fill={colors.iconMuted} />}
    </Svg>
  );
}
