import { sql, type SqlBool } from 'kysely';
import type { Database } from '../database/tables';
import { dccAddressSchema, requiresLongAddress } from './schema';

/** True for a Locomotive row whose address another row also has. */
export const HAS_SHARED_ADDRESS = sql<SqlBool>`exists (
  select 1 from Locomotive as other
  where other.dccAddress = Locomotive.dccAddress
    and other.isLongAddress = Locomotive.isLongAddress
    and other.id <> Locomotive.id
)`;

interface AddressSearch {
  dccAddress: number;
  isLongAddress: boolean;
  excludedId?: string;
}

export function listLocomotivesOnAddress(
  database: Database,
  { dccAddress, isLongAddress, excludedId }: AddressSearch,
) {
  return database
    .selectFrom('Locomotive')
    .select(['roadName', 'roadNumber'])
    .where('dccAddress', '=', dccAddress)
    .where('isLongAddress', '=', isLongAddress || requiresLongAddress(dccAddress))
    .where('id', 'is not', excludedId ?? null)
    .orderBy('sortKey')
    .execute();
}

/** Returns the digits of a road number such as "5432A" as an address, or null if out of range. */
export function suggestAddress(roadNumber: string): number | null {
  return dccAddressSchema.safeParse(Number(roadNumber.replace(/\D/g, ''))).data ?? null;
}
