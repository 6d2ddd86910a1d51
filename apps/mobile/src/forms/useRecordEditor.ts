import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { CoreContext } from '@yardbook/core/context';
import { useEffect, useRef, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { z } from 'zod';
import { useCoreMutation } from '../data/mutations';
import { useServices } from '../services/ServicesContext';
import { useShowDialog } from '../ui/ConfirmDialog';

interface RecordEditorOptions<Values extends FieldValues, Result> {
  schema: z.ZodType<Values, Values>;
  /** The stored record's values, or blank ones. Read on mount only. */
  initialValues: Values;
  /** Unsaved values laid over `initialValues`: a duplicate, a copy or a recovered draft. */
  draft?: Partial<Values>;
  saveValues: (context: CoreContext, values: Values) => Promise<Result>;
  /** Field names in screen order, where that differs from the schema's order. */
  fieldOrder?: readonly string[];
  /** Called before the first invalid field gets focus, so that a tabbed editor can show it. */
  onInvalidField?: (fieldName: string) => void;
}

function findFirstInvalidField(errors: FieldErrors, fieldOrder: readonly string[] = []) {
  return fieldOrder.find((fieldName) => fieldName in errors) ?? Object.keys(errors)[0];
}

/** Descends into an array or object field: `steps` can give `steps.2.text`. */
function findFirstErrorPath(errors: FieldErrors, path: string): string {
  const error: object = get(errors, path);
  return 'message' in error ? path : findFirstErrorPath(errors, `${path}.${Object.keys(error)[0]}`);
}

/** Form state with validation, single submission, and a question before changes are discarded. */
export function useRecordEditor<Values extends FieldValues, Result>({
  schema,
  initialValues,
  draft,
  saveValues,
  fieldOrder,
  onInvalidField,
}: RecordEditorOptions<Values, Result>) {
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const { playHaptic } = useServices();
  const saveMutation = useCoreMutation('Not saved', saveValues);
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: { ...initialValues, ...draft } as DefaultValues<Values>,
    shouldFocusError: false,
  });
  const [hasUnsavedDraft, setHasUnsavedDraft] = useState(draft !== undefined);
  const [focusRequest, setFocusRequest] = useState<{ path: Path<Values> }>();
  const [resetCount, setResetCount] = useState(0);
  const isSubmitting = useRef(false);
  const isLeaving = useRef(false);
  const hasChanges = form.formState.isDirty || hasUnsavedDraft;

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isLeaving.current) {
      leaveScreen();
      return;
    }
    // A write in progress cannot be discarded, and its result must reach `onSaved`.
    if (isSubmitting.current) return;
    showDialog({
      title: 'Discard your changes?',
      message: 'They haven’t been saved.',
      confirm: { label: 'Discard changes', isDestructive: true, onPress: leaveScreen },
      cancelLabel: 'Keep editing',
    });
  });

  useEffect(() => {
    if (focusRequest) form.setFocus(focusRequest.path);
  }, [form, focusRequest]);

  /** Navigates without the question, by default back. For use after a save or a delete. */
  function leaveEditor(navigate = () => navigation.goBack()) {
    isLeaving.current = true;
    navigate();
  }

  /** Makes `values` the saved state, for an editor that stays open after a save. */
  function resetEditor(values: Values) {
    setHasUnsavedDraft(false);
    setResetCount((count) => count + 1);
    form.reset(values);
  }

  function showFirstError(errors: FieldErrors) {
    isSubmitting.current = false;
    const fieldName = findFirstInvalidField(errors, fieldOrder);
    if (fieldName === undefined) return;
    onInvalidField?.(fieldName);
    setFocusRequest({ path: findFirstErrorPath(errors, fieldName) as Path<Values> });
  }

  /** Validates and saves, then calls `onSaved`. A failure keeps the form's input. */
  function submitForm(onSaved: (values: Values, result: Result) => void) {
    if (isSubmitting.current || isLeaving.current) return;
    isSubmitting.current = true;
    void form.handleSubmit((values) => {
      saveMutation.mutate(values, {
        onSuccess: (result) => {
          playHaptic('success');
          onSaved(values, result);
        },
        onSettled: () => {
          isSubmitting.current = false;
        },
      });
    }, showFirstError)();
  }

  return {
    form,
    hasChanges,
    isSaving: saveMutation.isPending,
    submitForm,
    leaveEditor,
    resetEditor,
    /** As the key of the form's content, it makes each new entry start at the top. */
    resetCount,
  };
}

export type RecordEditor<Values extends FieldValues> = ReturnType<
  typeof useRecordEditor<Values, unknown>
>;
