import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CoreReactContext } from './data/coreContext';
import { SettingsContext } from './data/settingsCache';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import { FailureScreen } from './startup/FailureScreen';
import { RenderErrorBoundary } from './startup/RenderErrorBoundary';
import { RunningApp } from './startup/RunningApp';
import { startApp, type AppResources } from './startup/startApp';

type StartupState =
  | { status: 'starting' }
  | { status: 'failed'; error: unknown }
  | ({ status: 'running' } & AppResources);

export function App({ services }: { services: Services }) {
  const [startup, setStartup] = useState<StartupState>({ status: 'starting' });

  useEffect(() => {
    if (startup.status !== 'starting') {
      services.hideSplashScreen();
      return;
    }
    startApp(services).then(
      (resources) => setStartup({ status: 'running', ...resources }),
      (error: unknown) => setStartup({ status: 'failed', error }),
    );
  }, [services, startup.status]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            {startup.status === 'failed' && (
              <FailureScreen
                title="Your records couldn’t be opened"
                error={startup.error}
                onRetry={() => setStartup({ status: 'starting' })}
              />
            )}
            {startup.status === 'running' && (
              <CoreReactContext value={startup.context}>
                <SettingsContext value={startup.settings}>
                  <RenderErrorBoundary>
                    <RunningApp runStorageCleanup={startup.runStorageCleanup} />
                  </RenderErrorBoundary>
                </SettingsContext>
              </CoreReactContext>
            )}
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
