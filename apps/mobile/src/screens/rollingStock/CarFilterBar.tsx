import type { CarCounts, CarFlags } from '@yardbook/core/rollingStock/queries';
import { WEIGHT_UNITS, type WeightUnit } from '@yardbook/core/units';
import { ScrollView, StyleSheet } from 'react-native';
import { useShowError } from '../../data/mutations';
import { usePreferences } from '../../data/preferences';
import { spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/Chip';
import { createOptions } from '../../ui/options';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Fill, Row } from '../../ui/Stack';

const UNIT_LABEL = 'Show weights in';
const WEIGHT_UNIT_OPTIONS = createOptions(WEIGHT_UNITS);

interface CarFilterBarProps {
  counts: CarCounts;
  flags: CarFlags;
  onToggleFlag: (name: keyof CarFlags) => void;
}

export function CarFilterBar({ counts, flags, onToggleFlag }: CarFilterBarProps) {
  const { preferences, savePreferences } = usePreferences();
  const showError = useShowError();
  const chips = [
    { name: 'isUnderweight', label: 'Underweight', isOffered: counts.hasWeightStandard },
    { name: 'hasDueService', label: 'Service due', isOffered: counts.dueServiceCount > 0 },
  ] as const;
  const visibleChips = chips.filter(({ name, isOffered }) => isOffered || flags[name]);

  function saveWeightUnit(weightUnit: WeightUnit) {
    savePreferences({ ...preferences, weightUnit }).catch((error: unknown) =>
      showError('Weight unit not saved', error),
    );
  }

  return (
    <Row>
      {visibleChips.length > 0 ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.chipBar}
          contentContainerStyle={styles.chips}
        >
          {visibleChips.map(({ name, label }) => (
            <Chip
              key={name}
              role="checkbox"
              label={label}
              isSelected={flags[name]}
              onPress={() => onToggleFlag(name)}
            />
          ))}
        </ScrollView>
      ) : (
        <Fill>
          <AppText variant="caption" color="textSecondary" style={styles.unitLabel}>
            {UNIT_LABEL}
          </AppText>
        </Fill>
      )}
      <SegmentedControl
        role="radio"
        label={UNIT_LABEL}
        options={WEIGHT_UNIT_OPTIONS}
        value={preferences.weightUnit}
        onChange={saveWeightUnit}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  chipBar: { flex: 1 },
  chips: { gap: spacing.sm },
  unitLabel: { textAlign: 'right' },
});
