export const TARGET_TABLES = {
  inventory: 'InventoryItem',
  locomotives: 'Locomotive',
  cars: 'RollingStock',
  locations: 'Location',
} as const;

export const PHOTO_OWNER_TYPES = { inventory: 'item', locomotives: 'loco', cars: 'car' } as const;
