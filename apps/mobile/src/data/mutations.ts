import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { CoreContext } from '@yardbook/core/context';
import { OperationCancelledError } from '@yardbook/core/errors';
import type { OperationOptions } from '@yardbook/core/progress';
import { describeError } from '../errors/describeError';
import { useShowDialog } from '../ui/ConfirmDialog';
import { useCoreContext } from './coreContext';
import { useRunOperation } from './OperationProvider';

/** Returns a function that shows an error in the user's words. Cancellation shows nothing. */
export function useShowError() {
  const showDialog = useShowDialog();
  return (title: string, error: unknown) => {
    if (!(error instanceof OperationCancelledError))
      showDialog({ title, message: describeError(error) });
  };
}

/** Runs a core write. A failure opens a dialog titled `errorTitle`, such as "Not saved". */
export function useCoreMutation<Result, Variables = void>(
  errorTitle: string,
  writeData: (context: CoreContext, variables: Variables) => Promise<Result>,
) {
  const context = useCoreContext();
  const queryClient = useQueryClient();
  const showError = useShowError();
  return useMutation({
    mutationFn: (variables: Variables) => writeData(context, variables),
    onError: (error) => showError(errorTitle, error),
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

/** As useCoreMutation, for work that can exceed a second: shows progress and Cancel. */
export function useOperationMutation<Result, Variables = void>(
  { progressTitle, errorTitle }: { progressTitle: string; errorTitle: string },
  operation: (
    context: CoreContext,
    variables: Variables,
    options: OperationOptions,
  ) => Promise<Result>,
) {
  const runOperation = useRunOperation();
  return useCoreMutation(errorTitle, (context, variables: Variables) =>
    runOperation(progressTitle, (options) => operation(context, variables, options)),
  );
}
