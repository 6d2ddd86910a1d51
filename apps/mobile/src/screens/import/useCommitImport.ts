import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { commitImport } from '@yardbook/core/import/commit';
import { ImportPhotoError } from '@yardbook/core/import/errors';
import { flagUnreadablePhotos, type ImportReview } from '@yardbook/core/import/review';
import { useRef } from 'react';
import { useOperationMutation } from '../../data/mutations';
import { useServices } from '../../services/ServicesContext';
import { useShowDialog } from '../../ui/ConfirmDialog';
import { changeReview } from './importSession';

/** Returns a function that commits once. Until then, leaving the screen with changes asks first. */
export function useCommitImport(review: ImportReview, hasChanges: boolean) {
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const { playHaptic } = useServices();
  const isCommitted = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isCommitted.current) {
      leaveScreen();
      return;
    }
    showDialog({
      title: 'Discard your changes to the rows?',
      message: 'Going back reads the rows from your file again.',
      confirm: { label: 'Discard changes', isDestructive: true, onPress: leaveScreen },
      cancelLabel: 'Keep reviewing',
    });
  });

  const { mutate } = useOperationMutation(
    { progressTitle: 'Importing', errorTitle: 'Nothing was imported' },
    async (context, _variables, options) => {
      // The button stays on screen during the transition that follows a commit.
      if (isCommitted.current) return;
      const batch = await commitImport(context, review, options).catch((error: unknown) => {
        if (error instanceof ImportPhotoError) changeReview(flagUnreadablePhotos);
        throw error;
      });
      isCommitted.current = true;
      playHaptic('success');
      navigation.dispatch((state) => {
        const earlierRoutes = state.routes.slice(
          0,
          state.routes.findIndex(({ name }) => name === 'ImportMapping'),
        );
        const routes = [...earlierRoutes, { name: 'ImportResult', params: { batch } }];
        return CommonActions.reset({ ...state, routes, index: earlierRoutes.length });
      });
    },
  );
  return () => mutate();
}
