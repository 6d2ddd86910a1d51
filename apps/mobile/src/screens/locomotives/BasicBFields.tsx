import { AVAILABILITIES, type LocomotiveInput } from '@yardbook/core/locomotives/schema';
import { AVAILABILITY_LABELS } from '@yardbook/core/text/labels';
import { useFormContext } from 'react-hook-form';
import { FormChoiceField } from '../../forms/FormChoiceField';
import { FormSwitchField } from '../../forms/FormSwitchField';
import { FormTextField } from '../../forms/FormTextField';
import { FieldRow } from '../../ui/FieldRow';
import { ListGroup } from '../../ui/ListGroup';
import { createOptions } from '../../ui/options';
import { SectionHeader } from '../../ui/SectionHeader';
import { ControlFields } from './ControlFields';

const AVAILABILITY_OPTIONS = createOptions(AVAILABILITIES, AVAILABILITY_LABELS);

export function BasicBFields({ locomotiveId }: { locomotiveId?: string }) {
  const { control } = useFormContext<LocomotiveInput>();
  return (
    <>
      <ControlFields locomotiveId={locomotiveId} />
      <FormChoiceField
        control={control}
        name="availability"
        label="Availability"
        options={AVAILABILITY_OPTIONS}
      />
      <ListGroup>
        <FormSwitchField control={control} name="hasSound" label="Sound" />
        <FormSwitchField
          control={control}
          name="couplerOk"
          label="Coupler height OK"
          role="checkbox"
        />
      </ListGroup>
      <SectionHeader title="Storage" />
      <FormTextField
        control={control}
        name="storageLocation"
        label="Location"
        suggestionSource="storageLocation"
      />
      <FieldRow>
        <FormTextField control={control} name="storageBox" label="Box" />
        <FormTextField control={control} name="storageShelf" label="Shelf" isLast />
      </FieldRow>
    </>
  );
}
