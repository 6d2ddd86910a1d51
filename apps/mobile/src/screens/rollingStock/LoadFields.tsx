import { MAX_TEXT_LENGTH } from '@yardbook/core/limits';
import { appendLoads, includesLoad, listUsedLoads } from '@yardbook/core/rollingStock/loads';
import { useController, useFormContext } from 'react-hook-form';
import { useDatabaseQuery } from '../../data/queries';
import { FormNumberField } from '../../forms/FormNumberField';
import { FormTextField } from '../../forms/FormTextField';
import { Suggestions } from '../../forms/Suggestions';
import { Chip } from '../../ui/Chip';
import { FieldFrame } from '../../ui/FieldFrame';
import { FieldRow } from '../../ui/FieldRow';
import { RoundButton } from '../../ui/RoundButton';
import { SectionHeader } from '../../ui/SectionHeader';
import { Fill, Row } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import type { CarFormValues } from './carForm';

const COMMON_CAPACITY_UNITS = ['tons', 'lb', 'gal', 'cu ft', 'seats', 'tonnes'];
const COMMON_LOADS = ['Coal', 'Grain', 'Lumber', 'Paper', 'Steel', 'Fuel oil', 'Produce', 'Scrap'];

function LoadChipsField() {
  const { control } = useFormContext<CarFormValues>();
  const { field: loadsField } = useController({ control, name: 'loads' });
  const { field: textField, fieldState } = useController({ control, name: 'pendingLoad' });
  const { data: usedLoads = [] } = useDatabaseQuery(['usedLoads'], listUsedLoads);
  const loads = loadsField.value;

  function addLoads(text: string) {
    loadsField.onChange(appendLoads(loads, text));
    textField.onChange('');
  }

  return (
    <FieldFrame label="Allowed loads">
      {loads.length > 0 && (
        <Row wraps>
          {[...new Set(loads)].map((load) => (
            <Chip
              key={load}
              label={load}
              isSelected
              trailingIcon="close"
              accessibilityLabel={`Remove ${load}`}
              onPress={() => loadsField.onChange(loads.filter((other) => other !== load))}
            />
          ))}
        </Row>
      )}
      <Row>
        <Fill>
          <TextField
            ref={textField.ref}
            label="New load"
            hidesLabel
            placeholder="Type a load"
            maxLength={MAX_TEXT_LENGTH}
            value={textField.value}
            error={fieldState.error?.message}
            returnKeyType="done"
            onChangeText={textField.onChange}
            onSubmitEditing={() => addLoads(textField.value)}
          />
        </Fill>
        <RoundButton
          icon="plus"
          label="Add load"
          isDisabled={textField.value.trim() === ''}
          onPress={() => addLoads(textField.value)}
        />
      </Row>
      <Suggestions
        defaults={[...usedLoads, ...COMMON_LOADS].filter((load) => !includesLoad(loads, load))}
        text={textField.value}
        onSelect={addLoads}
      />
    </FieldFrame>
  );
}

export function LoadFields() {
  const { control } = useFormContext<CarFormValues>();
  return (
    <>
      <SectionHeader title="What it carries" />
      <FieldRow>
        <FormNumberField control={control} name="capacity" label="Capacity" fractionDigits={2} />
        <FormTextField
          control={control}
          name="capacityUnit"
          label="Capacity unit"
          autoCapitalize="none"
          suggestionSource="capacityUnit"
          defaultSuggestions={COMMON_CAPACITY_UNITS}
        />
      </FieldRow>
      <LoadChipsField />
    </>
  );
}
