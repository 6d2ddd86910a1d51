import mobilePackage from '@yardbook/mobile/package.json';
import { scheduleIdleTask } from '@yardbook/mobile/src/platform/idleTasks';
import { getLocale } from '@yardbook/mobile/src/platform/locale';
import { settingsStore } from '@yardbook/mobile/src/platform/settingsStore';
import { openSqlDriver } from '@yardbook/mobile/src/platform/sqlDriver';
import type { Services } from '@yardbook/mobile/src/services/types';
import { readAssetBase64 } from './assets';
import { DatePicker } from './DatePicker';
import { browserDocumentPicker, browserImagePicker, browserSharing } from './fileDialogs';
import { browserFileStore } from './fileStore';
import { createBrowserImageProcessor } from './imageProcessor';
import { PdfView } from './PdfView';
import { browserPrinter } from './printer';

/** A browser has no haptics, native theme, splash screen or display timeout that matters to the preview. */
const doNothing = () => undefined;

export const browserServices: Services = {
  appVersion: mobilePackage.version,
  openSqlDriver,
  files: browserFileStore,
  images: createBrowserImageProcessor(browserFileStore),
  createId: () => crypto.randomUUID(),
  getNow: () => new Date(),
  getLocale,
  settings: settingsStore,
  imagePicker: browserImagePicker,
  documentPicker: browserDocumentPicker,
  sharing: browserSharing,
  printer: browserPrinter,
  readAssetBase64,
  links: {
    openUrl(url) {
      window.open(url, '_blank', 'noopener');
      return Promise.resolve();
    },
    openSystemSettings() {
      alert('On a phone, this opens Settings.');
      return Promise.resolve();
    },
  },
  playHaptic: doNothing,
  keepScreenAwake: () => doNothing,
  scheduleIdleTask,
  setNativeTheme: doNothing,
  hideSplashScreen: doNothing,
  PdfView,
  DatePicker,
};
