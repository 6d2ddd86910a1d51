import type { ItemKind } from '@yardbook/core/inventory/schema';
import { Thumbnail } from '../../components/Thumbnail';
import { Icon, type IconName } from '../../ui/Icon';

const KIND_ICONS: Record<ItemKind, IconName> = {
  RollingStock: 'train-car-box',
  Structure: 'home-city-outline',
  Electronics: 'chip',
  Tool: 'wrench',
  Scenery: 'pine-tree',
  Other: 'package-variant-closed',
};

interface ItemThumbnailProps {
  path: string | null | undefined;
  kind: ItemKind;
  size: number;
}

export function ItemThumbnail({ path, kind, size }: ItemThumbnailProps) {
  return (
    <Thumbnail
      path={path}
      width={size}
      height={size}
      placeholder={<Icon name={KIND_ICONS[kind]} size={size / 2} color="textSecondary" />}
    />
  );
}
