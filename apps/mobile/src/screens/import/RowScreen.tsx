import type { FieldTexts } from '@yardbook/core/import/cellReader';
import { isFieldMapped, type ImportMapping } from '@yardbook/core/import/mapping';
import {
  evaluateEditedRow,
  formatAvailablePhotos,
  hasMissingPhoto,
  replaceRow,
  type ImportReview,
} from '@yardbook/core/import/review';
import { listRowWarnings, type ReviewRow } from '@yardbook/core/import/reviewRow';
import { isNumberField, type ImportField } from '@yardbook/core/import/targets/field';
import { TARGET_FIELDS } from '@yardbook/core/import/targets/targetFields';
import { Fragment, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Screen } from '../../components/Screen';
import { FormTextField } from '../../forms/FormTextField';
import { useRecordEditor } from '../../forms/useRecordEditor';
import type { RouteProps } from '../../navigation/screenMap';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { ScrollContent } from '../../ui/ScrollContent';
import { changeReview, useImportSession } from './importSession';
import { UNIT_LABELS } from './unitLabels';

const FUNCTION_FIELD_KEY = /^f\d+$/;

/** Lists the fields with errors first, and omits the function keys that the file lacks. */
function listEditableFields({ mapping }: ImportReview, row: ReviewRow): ImportField[] {
  const fields = TARGET_FIELDS[mapping.target].filter(({ key, type }) => {
    const isOptional = FUNCTION_FIELD_KEY.test(key) || type === 'photos';
    return !isOptional || isFieldMapped(mapping, key);
  });
  const hasError = ({ key }: ImportField) => row.errors.some(({ fieldKey }) => fieldKey === key);
  return [...fields.filter(hasError), ...fields.filter((field) => !hasError(field))];
}

function createRowSchema(review: ImportReview, row: ReviewRow) {
  return z.record(z.string(), z.string()).superRefine((texts, context) => {
    for (const { fieldKey, message } of evaluateEditedRow(review, row, texts).errors)
      context.addIssue({ code: 'custom', path: [fieldKey ?? 'root'], message });
  });
}

function getInputProps(field: ImportField, mapping: ImportMapping) {
  const column = mapping.columns.find(({ fieldKey }) => fieldKey === field.key);
  const unit = column?.unit ?? field.storedUnit ?? (field.units && mapping.defaultWeightUnit);
  const choiceLabels = field.choices && Object.values(field.choices).map(([label]) => label);
  return {
    label: column?.isLineTotal ? `${field.label} (line total)` : field.label,
    isRequired: field.isRequired,
    multiline: /notes$/i.test(field.key),
    hint: unit && !field.choices ? `In ${UNIT_LABELS[unit].toLowerCase()}` : undefined,
    inputMode: isNumberField(field) || field.type === 'year' ? ('decimal' as const) : undefined,
    defaultSuggestions: field.type === 'boolean' ? ['Yes', 'No'] : choiceLabels,
  };
}

function RowEditor({ review, row }: { review: ImportReview; row: ReviewRow }) {
  const [fields] = useState(() => listEditableFields(review, row));
  const [schema] = useState(() => createRowSchema(review, row));
  const { form, submitForm, leaveEditor } = useRecordEditor({
    schema,
    initialValues: Object.fromEntries(fields.map(({ key }) => [key, row.texts[key] ?? ''])),
    fieldOrder: fields.map(({ key }) => key),
    saveValues: (_context, texts) => {
      changeReview((current) => replaceRow(current, evaluateEditedRow(current, row, texts)));
      return Promise.resolve();
    },
  });
  const texts = useWatch({ control: form.control }) as FieldTexts;
  const serializedTexts = JSON.stringify(texts);
  // Unlike a blank editor, this one opens with errors and clears each as it is fixed.
  useEffect(() => void form.trigger(), [form, serializedTexts]);
  const editedRow = evaluateEditedRow(review, row, texts);
  const warnings = listRowWarnings(row).join(' ');

  return (
    <>
      <ScrollContent>
        {row.source.error !== undefined && <Banner tone="critical" message={row.source.error} />}
        {warnings !== '' && <Banner tone="caution" message={warnings} />}
        {fields.map((field) => (
          <Fragment key={field.key}>
            <FormTextField
              control={form.control}
              name={field.key}
              isLast={field === fields.at(-1)}
              {...getInputProps(field, review.mapping)}
            />
            {field.type === 'photos' && hasMissingPhoto(editedRow) && (
              <Button
                label="Import without the missing photos"
                icon="image-off-outline"
                variant="secondary"
                onPress={() =>
                  form.setValue(field.key, formatAvailablePhotos(editedRow), { shouldDirty: true })
                }
              />
            )}
          </Fragment>
        ))}
      </ScrollContent>
      <ScreenFooter>
        <Button label="Use these values" onPress={() => submitForm(() => leaveEditor())} />
      </ScreenFooter>
    </>
  );
}

export function RowScreen({ route }: RouteProps<{ rowNumber: number }>) {
  const { rowNumber } = route.params;
  const review = useImportSession()?.review;
  const row = review?.rows.find(({ source }) => source.rowNumber === rowNumber);
  return (
    <Screen title={`Row ${rowNumber}`} subtitle={review?.source.fileName}>
      {review && row && <RowEditor review={review} row={row} />}
    </Screen>
  );
}
