import { saveCar } from '@yardbook/core/rollingStock/commands';
import { createNextCarEntry } from '@yardbook/core/rollingStock/drafts';
import { getCarInput } from '@yardbook/core/rollingStock/queries';
import { createBlankCar, type CarInput } from '@yardbook/core/rollingStock/schema';
import { formatCarName } from '@yardbook/core/text/labels';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { PhotoField } from '../../components/PhotoField';
import { useEditorPhotos } from '../../components/photos/useEditorPhotos';
import { Screen } from '../../components/Screen';
import { usePreferences } from '../../data/preferences';
import { EditorLoader } from '../../forms/EditorLoader';
import { FormTextField } from '../../forms/FormTextField';
import { RecordFooter } from '../../forms/RecordFooter';
import { useRecordEditor } from '../../forms/useRecordEditor';
import type { EditorParams, RouteProps } from '../../navigation/screenMap';
import { useServices } from '../../services/ServicesContext';
import { ScrollContent } from '../../ui/ScrollContent';
import { SectionHeader } from '../../ui/SectionHeader';
import { createCarFormSchema, toCarFormValues, toCarInput, type CarFormValues } from './carForm';
import { CarMenu } from './CarMenu';
import { CarSummary } from './CarSummary';
import { IdentityFields } from './IdentityFields';
import { LoadFields } from './LoadFields';
import { WeightFields } from './WeightFields';

const FIELD_ORDER: (keyof CarFormValues)[] = [
  'reportingMark',
  'number',
  'buildYear',
  'carType',
  'model',
  'lengthScaleFeet',
  'emptyWeight',
  'loadedWeight',
  'capacity',
  'capacityUnit',
];

function CarEditor({ id, draft, initialCar }: EditorParams<CarInput> & { initialCar: CarInput }) {
  const { getNow } = useServices();
  const [schema] = useState(() => createCarFormSchema(getNow().getFullYear()));
  const editor = useRecordEditor({
    schema,
    initialValues: toCarFormValues(initialCar),
    draft,
    saveValues: (context, values: CarFormValues) => saveCar(context, toCarInput(values), id),
    fieldOrder: FIELD_ORDER,
  });
  const { form, hasChanges, leaveEditor, resetCount } = editor;
  useEditorPhotos(form);

  return (
    <FormProvider {...form}>
      <Screen
        title="Car"
        actions={
          id && (
            <CarMenu
              id={id}
              name={formatCarName(initialCar)}
              hasChanges={hasChanges}
              onDeleted={() => leaveEditor()}
            />
          )
        }
      >
        <ScrollContent key={resetCount}>
          <CarSummary control={form.control} />
          <IdentityFields carId={id} focusesNumber={resetCount > 0} />
          <WeightFields />
          <LoadFields />
          <PhotoField />
          <SectionHeader title="Storage and notes" />
          <FormTextField
            control={form.control}
            name="storageLocation"
            label="Storage location"
            suggestionSource="storageLocation"
          />
          <FormTextField control={form.control} name="notes" label="Notes" multiline />
        </ScrollContent>
        <RecordFooter
          editor={editor}
          isNew={!id}
          formatName={formatCarName}
          createNextEntry={(values) => toCarFormValues(createNextCarEntry(values))}
        />
      </Screen>
    </FormProvider>
  );
}

export function CarEditorScreen({ route }: RouteProps<EditorParams<CarInput>>) {
  const { id } = route.params;
  const { weightUnit } = usePreferences().preferences;
  return (
    <EditorLoader
      title="Car"
      readValues={(database) => (id ? getCarInput(database, id) : createBlankCar(weightUnit))}
    >
      {(initialCar) => <CarEditor {...route.params} initialCar={initialCar} />}
    </EditorLoader>
  );
}
