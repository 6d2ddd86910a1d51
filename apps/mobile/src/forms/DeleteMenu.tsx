import { OverflowMenu } from '../ui/OverflowMenu';
import { useConfirmedDelete } from './useConfirmedDelete';

/** An overflow menu whose only action is Delete. */
export function DeleteMenu(options: Parameters<typeof useConfirmedDelete>[0]) {
  return <OverflowMenu title={options.recordName} actions={[useConfirmedDelete(options)]} />;
}
