import '@expo/metro-runtime';
import { App } from '@yardbook/mobile/src/App';
import { registerRootComponent } from 'expo';
import { addFaultInjection } from './browser/faults';
import { startFileServiceWorker } from './browser/fileStore';
import { trackFontScale } from './browser/fontScale';
import { loadRequestedData } from './browser/loadRequestedData';
import { browserServices } from './browser/services';

const services = addFaultInjection(browserServices);

async function startPreview(): Promise<void> {
  trackFontScale();
  await startFileServiceWorker();
  await loadRequestedData(browserServices);
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
