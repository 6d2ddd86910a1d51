import type { ItemInput } from '@yardbook/core/inventory/schema';
import { useController } from 'react-hook-form';
import { useServices } from '../../services/ServicesContext';
import { FieldFrame } from '../../ui/FieldFrame';
import { NumberField } from '../../ui/NumberField';
import { RoundButton } from '../../ui/RoundButton';
import { Fill, Row } from '../../ui/Stack';

export function QuantityField() {
  const { playHaptic } = useServices();
  const { field, fieldState } = useController<ItemInput, 'quantity'>({ name: 'quantity' });
  // The form holds null for blank text and NaN for invalid text; both step from 0.
  const quantity = Math.max(0, Math.floor(field.value) || 0);

  function stepQuantity(step: number) {
    playHaptic('selection');
    field.onChange(quantity + step);
  }

  return (
    <FieldFrame label="Quantity" error={fieldState.error?.message}>
      <Row>
        <RoundButton
          icon="minus"
          label="One fewer"
          isDisabled={quantity === 0}
          onPress={() => stepQuantity(-1)}
        />
        <Fill>
          <NumberField
            ref={field.ref}
            label="Quantity"
            hidesLabel
            selectTextOnFocus
            value={field.value}
            onChange={field.onChange}
          />
        </Fill>
        <RoundButton icon="plus" label="One more" onPress={() => stepQuantity(1)} />
      </Row>
    </FieldFrame>
  );
}
