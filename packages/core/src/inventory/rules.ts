import { sql, type SqlBool } from 'kysely';

// The only definitions of these rules. The list, the tab badge and the reports all select them.

/** False while `reorderLevel` is null. As a result column, its value is 0 or 1. */
export const NEEDS_REORDER = sql<SqlBool>`coalesce(InventoryItem.quantity <= InventoryItem.reorderLevel, false)`;

/** Null while `unitValue` is null. */
export const ITEM_VALUE = sql<number | null>`(InventoryItem.quantity * InventoryItem.unitValue)`;

/** An aggregate that is 0 when no row has a value. */
export const TOTAL_VALUE = sql<number>`total(${ITEM_VALUE})`;
