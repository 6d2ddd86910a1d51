import { FUNCTION_MAP_PRESETS } from '@yardbook/core/locomotives/functionMapPresets';
import { listFunctionMapSources, type FunctionMap } from '@yardbook/core/locomotives/functionMaps';
import { getLocomotiveInput } from '@yardbook/core/locomotives/queries';
import type { LocomotiveInput } from '@yardbook/core/locomotives/schema';
import { joinParts } from '@yardbook/core/text/joinParts';
import { formatLocomotiveName } from '@yardbook/core/text/labels';
import { useFormContext } from 'react-hook-form';
import { useCoreContext } from '../../data/coreContext';
import { useShowError } from '../../data/mutations';
import { useFormatter } from '../../data/preferences';
import { useDatabaseQuery } from '../../data/queries';
import { describeError } from '../../errors/describeError';
import { ActionSheet } from '../../ui/ActionSheet';
import { Button } from '../../ui/Button';
import { useShowDialog } from '../../ui/ConfirmDialog';
import { OptionSheet } from '../../ui/OptionSheet';
import { useShowToast } from '../../ui/Toast';
import { useSheet } from '../../ui/useSheet';

interface CopyFunctionMapButtonProps {
  locomotiveId?: string;
  labeledKeyCount: number;
}

export function CopyFunctionMapButton({
  locomotiveId,
  labeledKeyCount,
}: CopyFunctionMapButtonProps) {
  const { setValue } = useFormContext<LocomotiveInput>();
  const { database } = useCoreContext();
  const { formatCount } = useFormatter();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const showError = useShowError();
  const sourceSheet = useSheet();
  const locomotiveSheet = useSheet();
  const sourcesQuery = useDatabaseQuery(['functionMapSources'], listFunctionMapSources, {
    enabled: sourceSheet.sheetProps.isOpen || locomotiveSheet.sheetProps.isOpen,
  });

  function applyMap({ f0Label, f0Latching, functionKeys }: FunctionMap) {
    const options = { shouldDirty: true };
    setValue('f0Label', f0Label, options);
    setValue('f0Latching', f0Latching, options);
    setValue('functionKeys', functionKeys, options);
    showToast('Copied. Check the labels against your decoder.');
  }

  function confirmMap(sourceName: string, functionMap: FunctionMap) {
    if (labeledKeyCount === 0) {
      applyMap(functionMap);
      return;
    }
    showDialog({
      title: `Replace ${formatCount(labeledKeyCount, 'label')}?`,
      message: `Every key will be set to match ${sourceName}.`,
      confirm: { label: 'Replace', onPress: () => applyMap(functionMap) },
    });
  }

  function copyFromLocomotive(sourceId: string) {
    getLocomotiveInput(database, sourceId).then(
      (source) => confirmMap(formatLocomotiveName(source), source),
      (error: unknown) => showError('Not copied', error),
    );
  }

  const locomotiveOptions = (sourcesQuery.data ?? [])
    .filter(({ id }) => id !== locomotiveId)
    .map((source) => ({
      value: source.id,
      label: formatLocomotiveName(source),
      detail: joinParts([source.model, source.decoder]),
    }));

  return (
    <>
      <Button label="Copy from…" variant="link" onPress={sourceSheet.openSheet} />
      <ActionSheet
        {...sourceSheet.sheetProps}
        title="Copy functions from"
        actions={[
          { label: 'Another locomotive', icon: 'train', onPress: locomotiveSheet.openSheet },
          ...FUNCTION_MAP_PRESETS.map(({ name, functionMap }) => ({
            label: name,
            icon: 'chip' as const,
            onPress: () => confirmMap(name, functionMap),
          })),
        ]}
      />
      <OptionSheet
        {...locomotiveSheet.sheetProps}
        title="Copy functions from"
        options={locomotiveOptions}
        value={null}
        onDismissedWithValue={copyFromLocomotive}
        emptyMessage={
          sourcesQuery.error
            ? describeError(sourcesQuery.error)
            : 'No other locomotive has labeled keys yet.'
        }
      />
    </>
  );
}
