import { Chip } from './Chip';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import type { Option } from './options';
import { SegmentedControl } from './SegmentedControl';
import { Row } from './Stack';

const MAX_SEGMENT_COUNT = 3;

interface ChoiceFieldProps<T extends string> extends FieldFrameProps {
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** One choice among a few visible options: segments for up to three, and chips for more. */
export function ChoiceField<T extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: ChoiceFieldProps<T>) {
  return (
    <FieldFrame {...frameProps}>
      {options.length <= MAX_SEGMENT_COUNT ? (
        <SegmentedControl
          role="radio"
          isField
          label={frameProps.label}
          options={options}
          value={value}
          onChange={onChange}
        />
      ) : (
        <Row wraps role="radiogroup" aria-label={frameProps.label}>
          {options.map((option) => (
            <Chip
              key={option.value}
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </Row>
      )}
    </FieldFrame>
  );
}
