import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../theme';
import { useHasElapsed } from './useHasElapsed';

export function LoadingView() {
  const { colors } = useTheme();
  const isVisible = useHasElapsed();
  return (
    <View style={styles.container}>
      {isVisible && <ActivityIndicator size="large" color={colors.primary} aria-label="Loading" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
