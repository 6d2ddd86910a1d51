import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { DatePickerProps } from '../services/types';
import { spacing, useTheme } from '../theme';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';

/** UIDatePicker is a plain view with no confirm action, so a sheet supplies Done and Close. */
export function IosDatePicker({ initialDate, onConfirm, onCancel }: DatePickerProps) {
  const { colors, isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  return (
    <BottomSheet isOpen title="Choose a date" onClose={onCancel}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.calendar}>
        <DateTimePicker
          mode="date"
          display="inline"
          value={selectedDate}
          onValueChange={(_event, date) => setSelectedDate(date)}
          accentColor={colors.primaryText}
          themeVariant={isDark ? 'dark' : 'light'}
        />
      </ScrollView>
      <Button label="Done" onPress={() => onConfirm(selectedDate)} style={styles.doneButton} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignItems: 'center' },
  doneButton: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
