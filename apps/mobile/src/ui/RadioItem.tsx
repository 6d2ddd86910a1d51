import type { ComponentProps } from 'react';
import { Icon } from './Icon';
import { ListItem } from './ListItem';

/** A row for a ListGroup. */
export function RadioItem({
  isSelected,
  ...itemProps
}: ComponentProps<typeof ListItem> & { isSelected: boolean }) {
  const indicator = (
    <Icon
      name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      color={isSelected ? 'primaryText' : 'textSecondary'}
    />
  );
  return (
    <ListItem
      {...itemProps}
      role="radio"
      aria-checked={isSelected}
      trailing={itemProps.disabled ? null : indicator}
    />
  );
}
