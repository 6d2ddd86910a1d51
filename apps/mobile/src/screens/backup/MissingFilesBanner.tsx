import type { MissingFileOwner } from '@yardbook/core/backup/missingFiles';
import { formatNameList } from '../../errors/nameList';
import { Banner } from '../../ui/Banner';

const OWNER_LABELS: Record<MissingFileOwner['ownerType'], string> = {
  loco: 'locomotive photo',
  car: 'car photo',
  item: 'item photo',
  reference: 'PDF',
};

export function MissingFilesBanner({ owners }: { owners: readonly MissingFileOwner[] }) {
  if (owners.length === 0) return null;
  const names = owners.map(({ name, ownerType }) => `${name} (${OWNER_LABELS[ownerType]})`);
  return (
    <Banner
      tone="caution"
      message={`Your backup is saved, but these files were already missing from this phone, or can’t be read:\n${formatNameList(names)}`}
    />
  );
}
