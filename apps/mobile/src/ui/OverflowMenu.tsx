import { ActionSheet, type SheetAction } from './ActionSheet';
import { RoundButton } from './RoundButton';
import { useSheet } from './useSheet';

export function OverflowMenu({
  title,
  actions,
}: {
  title: string;
  actions: readonly SheetAction[];
}) {
  const { openSheet, sheetProps } = useSheet();
  return (
    <>
      <RoundButton icon="dots-horizontal" label="More actions" onPress={openSheet} />
      <ActionSheet {...sheetProps} title={title} actions={actions} />
    </>
  );
}
