import { deleteReference } from '@yardbook/core/references/commands';
import type { Reference } from '@yardbook/core/references/schema';
import { useConfirmedDelete } from '../../forms/useConfirmedDelete';

export function useDeleteReference(
  { id, title, fileUri }: Pick<Reference, 'id' | 'title' | 'fileUri'>,
  onDeleted: () => void,
) {
  return useConfirmedDelete({
    recordName: title,
    consequence: fileUri === null ? undefined : 'Yardbook’s copy of the PDF goes with it.',
    deleteRecord: (context) => deleteReference(context, id),
    onDeleted,
  });
}
