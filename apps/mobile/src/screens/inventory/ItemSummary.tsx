import type { ItemInput } from '@yardbook/core/inventory/schema';
import { joinParts } from '@yardbook/core/text/joinParts';
import { ITEM_KIND_LABELS } from '@yardbook/core/text/labels';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { AppText } from '../../ui/AppText';
import { Fill, Row } from '../../ui/Stack';
import { ItemThumbnail } from './ItemThumbnail';

/** The head of the editor, which follows the form's current values. */
export function ItemSummary({ children }: { children?: ReactNode }) {
  const { control } = useFormContext<ItemInput>();
  const [name, kind, storageLocation, photos] = useWatch({
    control,
    name: ['name', 'kind', 'storageLocation', 'photos'],
  });
  return (
    <Row gap="md">
      <ItemThumbnail path={photos[0]?.thumbnailUri} kind={kind} size={80} />
      <Fill>
        <AppText variant="heading" numberOfLines={1}>
          {name.trim() || 'New item'}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {joinParts([ITEM_KIND_LABELS[kind], storageLocation])}
        </AppText>
        <Row>{children}</Row>
      </Fill>
    </Row>
  );
}
