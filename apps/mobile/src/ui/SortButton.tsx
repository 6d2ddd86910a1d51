import type { Option } from './options';
import { OptionSheet } from './OptionSheet';
import { RoundButton } from './RoundButton';
import { useSheet } from './useSheet';

interface SortButtonProps<T extends string> {
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

export function SortButton<T extends string>(optionProps: SortButtonProps<T>) {
  const { openSheet, sheetProps } = useSheet();
  return (
    <>
      <RoundButton icon="sort-variant" label="Sort" variant="plain" onPress={openSheet} />
      <OptionSheet {...sheetProps} {...optionProps} title="Sort by" />
    </>
  );
}
