import { View } from 'react-native';
import { createStylesHook, radii } from '../theme';

/** `fraction` is from 0 to 1. */
export function ProgressIndicator({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.primary },
}));
