import { SafetyCopyError } from '@yardbook/core/backup/errors';
import type { ReplacementOptions } from '@yardbook/core/backup/safetyCopy';
import type { CoreContext } from '@yardbook/core/context';
import { useOperationMutation } from '../../data/mutations';
import { describeError } from '../../errors/describeError';
import { useShowDialog } from '../../ui/ConfirmDialog';

interface ReplacementLabels {
  progressTitle: string;
  errorTitle: string;
  /** The button that retries without a safety copy. */
  retryLabel: string;
}

/**
 * Returns a function that starts a restore or an erase. If the safety copy fails, a dialog gives
 * the cause and offers to continue without one.
 */
export function useReplacementMutation(
  { retryLabel, ...titles }: ReplacementLabels,
  replaceData: (context: CoreContext, options: ReplacementOptions) => Promise<unknown>,
  onReplaced?: () => void,
): () => void {
  const showDialog = useShowDialog();
  const { mutate } = useOperationMutation(
    titles,
    async (context, skipsSafetyCopy: boolean, options) => {
      try {
        await replaceData(context, { ...options, skipsSafetyCopy });
        return null;
      } catch (error) {
        if (error instanceof SafetyCopyError) return error;
        throw error;
      }
    },
  );

  function offerRetry({ cause }: SafetyCopyError) {
    showDialog({
      title: 'The safety copy couldn’t be saved',
      message: `${describeError(cause)}\n\nIf you go ahead without one, you can’t undo this. Anything that isn’t in another backup is lost for good.`,
      confirm: { label: retryLabel, isDestructive: true, onPress: () => startReplacement(true) },
    });
  }

  function startReplacement(skipsSafetyCopy: boolean) {
    mutate(skipsSafetyCopy, { onSuccess: (error) => (error ? offerRetry(error) : onReplaced?.()) });
  }

  return () => startReplacement(false);
}
