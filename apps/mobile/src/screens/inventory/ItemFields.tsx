import { ITEM_KINDS, type ItemInput } from '@yardbook/core/inventory/schema';
import { ITEM_KIND_LABELS } from '@yardbook/core/text/labels';
import { useFormContext, useWatch } from 'react-hook-form';
import { CategoryField } from '../../components/CategoryField';
import { usePreferences } from '../../data/preferences';
import { FormChoiceField } from '../../forms/FormChoiceField';
import { FormNumberField } from '../../forms/FormNumberField';
import { FormSwitchField } from '../../forms/FormSwitchField';
import { FormTextField } from '../../forms/FormTextField';
import { FieldRow } from '../../ui/FieldRow';
import { ListGroup } from '../../ui/ListGroup';
import { createOptions } from '../../ui/options';
import { QuantityField } from './QuantityField';

const KIND_OPTIONS = createOptions(ITEM_KINDS, ITEM_KIND_LABELS);

export const ITEM_FIELD_ORDER: (keyof ItemInput)[] = [
  'name',
  'quantity',
  'unitValue',
  'reorderLevel',
  'storageLocation',
  'askingPrice',
  'notes',
];

export function ItemFields({ focusesName }: { focusesName: boolean }) {
  const { control } = useFormContext<ItemInput>();
  const { currency } = usePreferences().preferences;
  const forSale = useWatch({ control, name: 'forSale' });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        isRequired
        autoFocus={focusesName}
      />
      <QuantityField />
      <FieldRow>
        <FormNumberField
          control={control}
          name="unitValue"
          label="Value each"
          fractionDigits={2}
          padsFraction
          suffix={currency}
        />
        <FormNumberField
          control={control}
          name="reorderLevel"
          label="Reorder level"
          placeholder="No reminder"
        />
      </FieldRow>
      <FormChoiceField control={control} name="kind" label="Kind" options={KIND_OPTIONS} />
      <CategoryField />
      <FormTextField
        control={control}
        name="storageLocation"
        label="Storage location"
        suggestionSource="storageLocation"
      />
      <ListGroup>
        <FormSwitchField control={control} name="forSale" label="For sale" />
      </ListGroup>
      {forSale && (
        <FormNumberField
          control={control}
          name="askingPrice"
          label="Asking price"
          isRequired
          fractionDigits={2}
          padsFraction
          suffix={currency}
        />
      )}
      <FormTextField control={control} name="notes" label="Notes" multiline />
    </>
  );
}
