import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { OperationProvider } from '../data/OperationProvider';
import { PreferencesProvider, useThemeChoice } from '../data/preferences';
import { createQueryClient } from '../data/queryClient';
import { RootNavigator } from '../navigation/RootNavigator';
import { ChangeTracker } from '../screens/backup/ChangeTracker';
import { RestoreRecovery } from '../screens/backup/RestoreRecovery';
import { useServices } from '../services/ServicesContext';
import { DialogProvider } from '../ui/ConfirmDialog';
import { ToastProvider } from '../ui/Toast';
import type { AppResources } from './startApp';
import { scheduleAfterFirstPaint } from './storageCleanup';
import { ThemeProvider } from './ThemeProvider';

/** The app once its database and settings are open. */
export function RunningApp({ runStorageCleanup }: Pick<AppResources, 'runStorageCleanup'>) {
  const { setNativeTheme } = useServices();
  const [themeChoice] = useThemeChoice();
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  useEffect(() => setNativeTheme(themeChoice), [setNativeTheme, themeChoice]);
  useEffect(
    () => scheduleAfterFirstPaint(queryClient, runStorageCleanup),
    [queryClient, runStorageCleanup],
  );
  return (
    <ThemeProvider choice={themeChoice}>
      <QueryClientProvider client={queryClient}>
        <ChangeTracker />
        <PreferencesProvider>
          <RestoreRecovery />
          <DialogProvider>
            <ToastProvider>
              <OperationProvider>
                <RootNavigator />
              </OperationProvider>
            </ToastProvider>
          </DialogProvider>
        </PreferencesProvider>
      </QueryClientProvider>
    </ThemeProvider>
  );
}
