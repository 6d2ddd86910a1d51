import { listLocomotivesByIds } from '@yardbook/core/jobs/assignments';
import type { JobInput } from '@yardbook/core/jobs/schema';
import { joinParts } from '@yardbook/core/text/joinParts';
import { formatControl, formatLocomotiveName } from '@yardbook/core/text/labels';
import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import { useDatabaseQuery } from '../../data/queries';
import { describeError } from '../../errors/describeError';
import { Banner } from '../../ui/Banner';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { RoundButton } from '../../ui/RoundButton';
import { Column } from '../../ui/Stack';
import { useSheet } from '../../ui/useSheet';
import { describeUnavailableLocomotives } from './availability';
import { LocomotivePicker } from './LocomotivePicker';

interface LocomotivesFieldProps {
  storedIds: readonly string[];
  /** A locomotive that was just created from the picker, and is added to the selection. */
  createdId?: string;
}

export function LocomotivesField({ storedIds, createdId }: LocomotivesFieldProps) {
  const { openSheet, sheetProps } = useSheet();
  const { field } = useController<JobInput, 'locomotiveIds'>({ name: 'locomotiveIds' });
  const selectedIds = field.value;
  const { data = [], error } = useDatabaseQuery(['locomotivesByIds', selectedIds], (database) =>
    listLocomotivesByIds(database, selectedIds),
  );
  // The previous result stays in `data` until the changed selection has been read.
  const locomotives = data.filter((locomotive) => selectedIds.includes(locomotive.id));
  const warning = describeUnavailableLocomotives(locomotives);

  function toggleLocomotive(id: string) {
    field.onChange(
      selectedIds.includes(id)
        ? selectedIds.filter((selectedId) => selectedId !== id)
        : [...selectedIds, id],
    );
  }

  const selectCreatedLocomotive = useEffectEvent((id: string) =>
    field.onChange([...new Set([...selectedIds, id])]),
  );
  useEffect(() => {
    if (createdId) selectCreatedLocomotive(createdId);
  }, [createdId]);

  return (
    <Column gap="sm">
      <ListGroup title="Locomotives">
        {locomotives.map((locomotive) => (
          <ListItem
            key={locomotive.id}
            icon="train"
            title={formatLocomotiveName(locomotive)}
            detail={joinParts([locomotive.model, formatControl(locomotive)])}
            trailing={
              <RoundButton
                icon="close"
                label={`Remove ${formatLocomotiveName(locomotive)}`}
                variant="plain"
                onPress={() => toggleLocomotive(locomotive.id)}
              />
            }
          />
        ))}
        <ListItem title="Assign locomotives" icon="plus" onPress={openSheet} />
      </ListGroup>
      {warning !== '' && <Banner tone="caution" message={`${warning}.`} />}
      {error && <Banner tone="critical" message={describeError(error)} />}
      <LocomotivePicker
        {...sheetProps}
        selectedIds={selectedIds}
        storedIds={storedIds}
        onToggle={toggleLocomotive}
      />
    </Column>
  );
}
