import type { CarCounts, CarFlags } from '@yardbook/core/rollingStock/queries';
import { WEIGHT_UNITS, type WeightUnit } from '@yardbook/core/units';
import { StyleSheet } from 'react-native';
import { useShowError } from '../../data/mutations';
import { usePreferences } from '../../data/preferences';
import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/Chip';
import { ChipBar } from '../../ui/ChipBar';
import { createOptions } from '../../ui/options';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Row } from '../../ui/Stack';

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
    <ChipBar>
      {visibleChips.map(({ name, label }) => (
        <Chip
          key={name}
          role="checkbox"
          label={label}
          isSelected={flags[name]}
          onPress={() => onToggleFlag(name)}
        />
      ))}
      <Row style={styles.unitControl}>
        {visibleChips.length === 0 && (
          <AppText variant="caption" color="textSecondary">
            {UNIT_LABEL}
          </AppText>
        )}
        <SegmentedControl
          role="radio"
          label={UNIT_LABEL}
          options={WEIGHT_UNIT_OPTIONS}
          value={preferences.weightUnit}
          onChange={saveWeightUnit}
        />
      </Row>
    </ChipBar>
  );
}

const styles = StyleSheet.create({ unitControl: { marginLeft: 'auto' } });
