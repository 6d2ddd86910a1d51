import type { CoreContext } from '@yardbook/core/context';
import { createContext } from 'react';
import { useRequiredContext } from '../useRequiredContext';

export const CoreReactContext = createContext<CoreContext | null>(null);

export function useCoreContext(): CoreContext {
  return useRequiredContext(CoreReactContext, 'CoreReactContext');
}
