import { listLabeledKeys } from '@yardbook/core/locomotives/functionMaps';
import { FUNCTION_KEY_COUNT, type LocomotiveInput } from '@yardbook/core/locomotives/schema';
import { useFormContext, useWatch } from 'react-hook-form';
import { SectionHeader } from '../../ui/SectionHeader';
import { Column } from '../../ui/Stack';
import { CopyFunctionMapButton } from './CopyFunctionMapButton';
import { FunctionKeyRow } from './FunctionKeyRow';

const KEY_NUMBERS = Array.from({ length: FUNCTION_KEY_COUNT + 1 }, (_, keyNumber) => keyNumber);

export function FunctionFields({ locomotiveId }: { locomotiveId?: string }) {
  const { control } = useFormContext<LocomotiveInput>();
  const [f0Label, f0Latching, functionKeys] = useWatch({
    control,
    name: ['f0Label', 'f0Latching', 'functionKeys'],
  });
  const labeledKeyCount = listLabeledKeys({ f0Label, f0Latching, functionKeys }).length;
  return (
    <Column gap="sm">
      <SectionHeader title={`${labeledKeyCount} of ${KEY_NUMBERS.length} labeled`}>
        <CopyFunctionMapButton locomotiveId={locomotiveId} labeledKeyCount={labeledKeyCount} />
      </SectionHeader>
      {KEY_NUMBERS.map((keyNumber) => (
        <FunctionKeyRow key={keyNumber} control={control} keyNumber={keyNumber} />
      ))}
    </Column>
  );
}
