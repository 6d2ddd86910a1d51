import { useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { DialogCard } from './DialogCard';
import { ProgressIndicator } from './ProgressIndicator';
import { useHasElapsed } from './useHasElapsed';

interface ProgressOverlayProps {
  title: string;
  fraction: number;
  onCancel: () => void;
}

/** Blocks input at once. Not a Modal, which would stop iOS from presenting what follows it. */
export function ProgressOverlay({ title, fraction, onCancel }: ProgressOverlayProps) {
  const { colors } = useTheme();
  const isVisible = useHasElapsed();
  const [isCancelling, setIsCancelling] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  const cancelButton = (
    <Button
      label={isCancelling ? 'Canceling…' : 'Cancel'}
      variant="secondary"
      isDisabled={isCancelling}
      onPress={() => {
        setIsCancelling(true);
        onCancel();
      }}
    />
  );
  return (
    <View
      collapsable={false}
      style={[StyleSheet.absoluteFill, isVisible && { backgroundColor: colors.scrim }]}
    >
      {isVisible && (
        <DialogCard title={title} buttons={cancelButton}>
          <ProgressIndicator label={title} fraction={fraction} />
          <AppText variant="caption" color="textSecondary" isTabular>
            {Math.round(fraction * 100)}% · Keep Yardbook open
          </AppText>
        </DialogCard>
      )}
    </View>
  );
}
