import { useFormatter } from '../../data/preferences';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { FeatureCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Fill, Row } from '../../ui/Stack';
import { useSheet } from '../../ui/useSheet';
import { DestinationSheet } from './DestinationSheet';
import type { Destinations } from './useDestinations';
import { useIsBackupDue, useLastBackup, useLastBackupStatus } from './useLastBackup';

interface BackupCardProps {
  destinations: Destinations;
  /** Makes a backup on the device, then passes its path to `copyBackup`. */
  onBackUp: (copyBackup?: (path: string) => void) => void;
}

export function BackupCard({ destinations, onBackUp }: BackupCardProps) {
  const { formatTimestamp } = useFormatter();
  const [lastBackup] = useLastBackup();
  const status = useLastBackupStatus();
  const { openSheet, sheetProps } = useSheet();
  const isDue = useIsBackupDue();
  return (
    <>
      <FeatureCard>
        <Row gap="md">
          <Icon
            name={isDue ? 'shield-alert-outline' : 'shield-check-outline'}
            size={36}
            color={isDue ? 'cautionText' : 'positiveText'}
          />
          <Fill>
            <AppText variant="heading">{status}</AppText>
            <AppText variant="caption" color="textSecondary">
              {lastBackup === null
                ? 'One file holds every record, photo and PDF.'
                : formatTimestamp(lastBackup.createdAt)}
            </AppText>
          </Fill>
        </Row>
        <Column gap="sm">
          <AppText variant="overline" color="textSecondary">
            Back up now
          </AppText>
          <Button
            label="On this device"
            accessibilityLabel="Back up on this device"
            icon="cellphone-arrow-down"
            onPress={() => onBackUp()}
          />
          <Button
            label="Choose location"
            icon="folder-outline"
            variant="secondary"
            isBusy={destinations.isSavingToDirectory}
            onPress={openSheet}
          />
        </Column>
      </FeatureCard>
      <DestinationSheet
        {...sheetProps}
        onSaveToDirectory={() => onBackUp(destinations.saveToDirectory)}
        onShare={() => onBackUp(destinations.shareBackup)}
      />
    </>
  );
}
