import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { hide } from 'expo-splash-screen';
import { Appearance, Platform } from 'react-native';
import type { Services } from '../services/types';
import { AndroidDatePicker } from './AndroidDatePicker';
import { readAssetBase64 } from './assets';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { playHaptic } from './haptics';
import { scheduleIdleTask } from './idleTasks';
import { imagePicker } from './imagePicker';
import { imageProcessor } from './imageProcessor';
import { IosDatePicker } from './IosDatePicker';
import { keepScreenAwake } from './keepAwake';
import { links } from './links';
import { getLocale } from './locale';
import { PdfView } from './PdfView';
import { printer } from './printer';
import { settingsStore } from './settingsStore';
import { sharing } from './sharing';
import { openSqlDriver } from './sqlDriver';

export const phoneServices: Services = {
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  openSqlDriver,
  files: fileStore,
  images: imageProcessor,
  createId: randomUUID,
  getNow: () => new Date(),
  getLocale,
  settings: settingsStore,
  imagePicker,
  documentPicker,
  sharing,
  printer,
  readAssetBase64,
  links,
  playHaptic,
  keepScreenAwake,
  scheduleIdleTask,
  setNativeTheme: (choice) =>
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
  hideSplashScreen: hide,
  PdfView,
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
};
