import { EquipmentDrawing, type DrawingProps } from './EquipmentDrawing';

// Even-odd filling cuts out the cab windows and the radiator grille.
const BODY_PATH =
  'M10 12a2 2 0 0 1 2-2h10V5a2 2 0 0 1 2-2h15a2 2 0 0 1 2 2v3h12V6h13v2h17V6h17v2h6a4 4 0 0 1 4 4v7H10z' +
  'M25 6v6h5V6zm8 0v6h5V6zm56 5v5h16v-5z' +
  'M10 20.5h100V25h6v3H4v-3h6z' +
  'M46 29h28v5a2 2 0 0 1-2 2H48a2 2 0 0 1-2-2z';

export function LocomotiveDrawing(props: DrawingProps) {
  return <EquipmentDrawing {...props} bodyPath={BODY_PATH} />;
}
