import type { Option } from '../../ui/options';
import { OptionSheet } from '../../ui/OptionSheet';
import { SelectField } from '../../ui/SelectField';
import { useSheet } from '../../ui/useSheet';

interface OptionFieldProps<T extends string> {
  label: string;
  hint?: string;
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
}

export function OptionField<T extends string>({
  label,
  hint,
  ...choiceProps
}: OptionFieldProps<T>) {
  const { openSheet, sheetProps } = useSheet();
  const selectedOption = choiceProps.options.find(({ value }) => value === choiceProps.value);
  return (
    <>
      <SelectField
        label={label}
        hint={hint}
        valueLabel={selectedOption?.label}
        placeholder="Choose"
        onPress={openSheet}
      />
      <OptionSheet {...sheetProps} {...choiceProps} title={label} />
    </>
  );
}
