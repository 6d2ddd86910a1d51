import { View } from 'react-native';
import { createStylesHook, radii } from '../theme';
import { Icon } from './Icon';
import { ListItem } from './ListItem';

/** The picture of a switch. The row around it is the control, to give a large touch target. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

export function CheckboxIndicator({ isOn }: { isOn: boolean }) {
  return (
    <Icon
      name={isOn ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={26}
      color={isOn ? 'primaryText' : 'textSecondary'}
    />
  );
}

export interface SwitchFieldProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  role?: 'switch' | 'checkbox';
}

/** A row for a ListGroup. */
export function SwitchField({ label, detail, value, onChange, role = 'switch' }: SwitchFieldProps) {
  const Indicator = role === 'switch' ? SwitchIndicator : CheckboxIndicator;
  return (
    <ListItem
      title={label}
      detail={detail}
      role={role}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<Indicator isOn={value} />}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 46,
    height: 28,
    padding: 2,
    borderRadius: radii.full,
    backgroundColor: colors.fieldOutline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.onPrimary },
}));
