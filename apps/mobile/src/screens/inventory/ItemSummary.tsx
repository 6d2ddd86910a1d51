import type { ItemInput } from '@yardbook/core/inventory/schema';
import { joinParts } from '@yardbook/core/text/joinParts';
import { ITEM_KIND_LABELS } from '@yardbook/core/text/labels';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { RecordSummary } from '../../ui/RecordSummary';
import { ItemThumbnail } from './ItemThumbnail';

/** The head of the editor, which follows the form's current values. */
export function ItemSummary({ children }: { children?: ReactNode }) {
  const { control } = useFormContext<ItemInput>();
  const [name, kind, storageLocation, photos] = useWatch({
    control,
    name: ['name', 'kind', 'storageLocation', 'photos'],
  });
  return (
    <RecordSummary
      thumbnail={<ItemThumbnail path={photos[0]?.thumbnailUri} kind={kind} size={80} />}
      name={name.trim() || 'New item'}
      description={joinParts([ITEM_KIND_LABELS[kind], storageLocation])}
    >
      {children}
    </RecordSummary>
  );
}
