import { listLocomotivesOnAddress, suggestAddress } from '@yardbook/core/locomotives/addresses';
import {
  CONTROLS,
  dccAddressSchema,
  MAX_SHORT_ADDRESS,
  type LocomotiveInput,
} from '@yardbook/core/locomotives/schema';
import { formatDccAddress, formatLocomotiveName } from '@yardbook/core/text/labels';
import { useFormContext, useWatch } from 'react-hook-form';
import { useDatabaseQuery } from '../../data/queries';
import { FormChoiceField } from '../../forms/FormChoiceField';
import { FormNumberField } from '../../forms/FormNumberField';
import { FormSwitchField } from '../../forms/FormSwitchField';
import { FormTextField } from '../../forms/FormTextField';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FieldRow } from '../../ui/FieldRow';
import { ListGroup } from '../../ui/ListGroup';
import { createOptions } from '../../ui/options';
import { Row } from '../../ui/Stack';

const CONTROL_OPTIONS = createOptions(CONTROLS);
const MAX_NAMED_LOCOMOTIVE_COUNT = 3;

interface SharedAddressBannerProps {
  dccAddress: number;
  isLongAddress: boolean;
  excludedId?: string;
}

function SharedAddressBanner(address: SharedAddressBannerProps) {
  const { data: locomotives = [], isPlaceholderData } = useDatabaseQuery(
    ['locomotivesOnAddress', address],
    (database) => listLocomotivesOnAddress(database, address),
  );
  if (isPlaceholderData || locomotives.length === 0) return null;
  const names = locomotives
    .slice(0, MAX_NAMED_LOCOMOTIVE_COUNT)
    .map(formatLocomotiveName)
    .join(', ');
  const omittedCount = locomotives.length - MAX_NAMED_LOCOMOTIVE_COUNT;
  const subject = omittedCount > 0 ? `${names} and ${omittedCount} more` : names;
  const verb = locomotives.length === 1 ? 'uses' : 'use';
  return (
    <Banner
      tone="caution"
      message={`${subject} also ${verb} address ${formatDccAddress(address.dccAddress, address.isLongAddress)}.`}
    />
  );
}

export function ControlFields({ locomotiveId }: { locomotiveId?: string }) {
  const { control, setValue } = useFormContext<LocomotiveInput>();
  const [controlType, dccAddress, isLongAddress, roadNumber] = useWatch({
    control,
    name: ['control', 'dccAddress', 'isLongAddress', 'roadNumber'],
  });
  const controlField = (
    <FormChoiceField control={control} name="control" label="Control" options={CONTROL_OPTIONS} />
  );
  if (controlType === 'DC') return <FieldRow>{controlField}</FieldRow>;

  const validAddress = dccAddressSchema.safeParse(dccAddress).data;
  const suggestedAddress = suggestAddress(roadNumber);
  return (
    <>
      <FieldRow>
        {controlField}
        <FormNumberField control={control} name="dccAddress" label="DCC address" />
      </FieldRow>
      {suggestedAddress !== null && suggestedAddress !== dccAddress && (
        <Row>
          <Button
            label={`Use road number ${suggestedAddress}`}
            icon="auto-fix"
            variant="link"
            onPress={() =>
              setValue('dccAddress', suggestedAddress, { shouldDirty: true, shouldValidate: true })
            }
          />
        </Row>
      )}
      {validAddress !== undefined && (
        <SharedAddressBanner
          dccAddress={validAddress}
          isLongAddress={isLongAddress}
          excludedId={locomotiveId}
        />
      )}
      {validAddress !== undefined && validAddress <= MAX_SHORT_ADDRESS && (
        <ListGroup>
          <FormSwitchField
            control={control}
            name="isLongAddress"
            label="Long address"
            detail={`Dialed as ${formatDccAddress(validAddress, true)} rather than ${validAddress}`}
          />
        </ListGroup>
      )}
      <FormTextField control={control} name="decoder" label="Decoder" suggestionSource="decoder" />
    </>
  );
}
