import { saveLayout } from '@yardbook/core/layout/commands';
import { getLayout } from '@yardbook/core/layout/queries';
import { layoutInputSchema, type LayoutInput } from '@yardbook/core/layout/schema';
import { LENGTH_UNITS, type LengthUnit } from '@yardbook/core/units';
import { Screen } from '../../components/Screen';
import { useShowError } from '../../data/mutations';
import { usePreferences } from '../../data/preferences';
import { EditorLoader } from '../../forms/EditorLoader';
import { FormTextField } from '../../forms/FormTextField';
import { SaveFooter } from '../../forms/SaveFooter';
import { useRecordEditor } from '../../forms/useRecordEditor';
import { ChoiceField } from '../../ui/ChoiceField';
import { createOptions } from '../../ui/options';
import { ScrollContent } from '../../ui/ScrollContent';
import { useShowToast } from '../../ui/Toast';
import { FormLengthField } from './FormLengthField';
import { ScaleFields } from './ScaleFields';

const TITLE = 'Layout details';
const UNIT_OPTIONS = createOptions(LENGTH_UNITS, { metric: 'Metric', imperial: 'Feet and inches' });

function LengthUnitField() {
  const { preferences, savePreferences } = usePreferences();
  const showError = useShowError();

  function changeUnit(lengthUnit: LengthUnit) {
    savePreferences({ ...preferences, lengthUnit }).catch((error: unknown) =>
      showError('Units not saved', error),
    );
  }

  return (
    <ChoiceField
      label="Units"
      hint="Used for every length in Yardbook."
      options={UNIT_OPTIONS}
      value={preferences.lengthUnit}
      onChange={changeUnit}
    />
  );
}

function LayoutEditor({ initialValues }: { initialValues: LayoutInput }) {
  const showToast = useShowToast();
  const { form, isSaving, submitForm, leaveEditor } = useRecordEditor({
    schema: layoutInputSchema,
    initialValues,
    saveValues: saveLayout,
  });
  const { control } = form;

  function closeAfterSave() {
    showToast('Layout saved');
    leaveEditor();
  }

  return (
    <Screen title={TITLE}>
      <ScrollContent>
        <FormTextField control={control} name="name" label="Layout name" autoCapitalize="words" />
        <ScaleFields form={form} />
        <LengthUnitField />
        <FormLengthField control={control} name="widthCm" label="Width" />
        <FormLengthField control={control} name="lengthCm" label="Length" />
        <FormTextField control={control} name="notes" label="Notes" multiline />
      </ScrollContent>
      <SaveFooter isSaving={isSaving} onSave={() => submitForm(closeAfterSave)} />
    </Screen>
  );
}

export function LayoutEditorScreen() {
  return (
    <EditorLoader title={TITLE} readValues={getLayout}>
      {(initialValues) => <LayoutEditor initialValues={initialValues} />}
    </EditorLoader>
  );
}
