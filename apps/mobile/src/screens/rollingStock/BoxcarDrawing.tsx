import { EquipmentDrawing, type DrawingProps } from '../../ui/EquipmentDrawing';

const ROOF_WALK_PATH = 'M12 1h96v1.5H12z';
const SIDE_PATH = 'M10 5.5a2 2 0 0 1 2-2h96a2 2 0 0 1 2 2V25h6v3H78v3H42v-3H4v-3h6z';
const DOOR_PATH = 'M48 7h24v18H48zM49.5 8.5h21v15h-21z';
const RIB_PATH = [19, 28, 37, 82, 91, 100].map((left) => `M${left} 7h1v18h-1z`).join('');

export function BoxcarDrawing(props: DrawingProps) {
  return (
    <EquipmentDrawing {...props} bodyPath={ROOF_WALK_PATH + SIDE_PATH + DOOR_PATH + RIB_PATH} />
  );
}
