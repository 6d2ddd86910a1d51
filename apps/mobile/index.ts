import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { phoneServices } from './src/platform/phoneServices';

// App hides the splash screen once startup has succeeded or failed.
void preventAutoHideAsync();

function PhoneApp() {
  return createElement(App, { services: phoneServices });
}

registerRootComponent(PhoneApp);
