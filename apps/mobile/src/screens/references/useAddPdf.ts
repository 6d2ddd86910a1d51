import { useNavigation } from '@react-navigation/native';
import { addPdfReference } from '@yardbook/core/references/commands';
import { useRef } from 'react';
import { useOperationMutation, useShowError } from '../../data/mutations';
import { useServices } from '../../services/ServicesContext';
import { useShowToast } from '../../ui/Toast';

const ERROR_TITLE = 'PDF not added';

/** Returns a function that picks a PDF, stores it, and opens its editor for a title and a type. */
export function useAddPdf() {
  const navigation = useNavigation();
  const { documentPicker } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  const { mutate } = useOperationMutation(
    { progressTitle: 'Adding PDF', errorTitle: ERROR_TITLE },
    addPdfReference,
  );
  // The system picker rejects a second call while it is open.
  const isPicking = useRef(false);

  function openEditor(id: string) {
    showToast('PDF added');
    navigation.navigate('ReferenceEditor', { id });
  }

  return async function addPdf(): Promise<void> {
    if (isPicking.current) return;
    isPicking.current = true;
    try {
      const pickedPdf = await documentPicker.pickDocument('pdf');
      if (pickedPdf) mutate(pickedPdf, { onSuccess: openEditor });
    } catch (error) {
      showError(ERROR_TITLE, error);
    } finally {
      isPicking.current = false;
    }
  };
}
