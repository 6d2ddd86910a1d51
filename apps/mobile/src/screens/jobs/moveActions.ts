import type { SheetAction } from '../../ui/ActionSheet';

/** The alternatives to dragging the row at `index`. Omits moves that would change nothing. */
export function listMoveActions(
  index: number,
  rowCount: number,
  moveRow: (fromIndex: number, toIndex: number) => void,
): SheetAction[] {
  const moves = [
    { label: 'Move to top', icon: 'arrow-collapse-up', toIndex: 0 },
    { label: 'Move up', icon: 'arrow-up', toIndex: index - 1 },
    { label: 'Move down', icon: 'arrow-down', toIndex: index + 1 },
    { label: 'Move to bottom', icon: 'arrow-collapse-down', toIndex: rowCount - 1 },
  ] as const;
  return moves
    .filter(({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < rowCount)
    .map(({ label, icon, toIndex }) => ({ label, icon, onPress: () => moveRow(index, toIndex) }));
}
