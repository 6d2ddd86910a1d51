import { ActionSheet } from '../../ui/ActionSheet';
import type { SheetProps } from '../../ui/useSheet';

interface DestinationSheetProps extends SheetProps {
  onSaveToDirectory: () => void;
  onShare: () => void;
}

export function DestinationSheet({
  onSaveToDirectory,
  onShare,
  ...sheetProps
}: DestinationSheetProps) {
  return (
    <ActionSheet
      {...sheetProps}
      title="Choose location"
      actions={[
        {
          label: 'Save to a folder',
          detail: 'On this phone, a memory card or a drive',
          icon: 'folder-outline',
          onPress: onSaveToDirectory,
        },
        {
          label: 'Share',
          detail: 'Send it with another app',
          icon: 'share-variant-outline',
          onPress: onShare,
        },
      ]}
    />
  );
}
