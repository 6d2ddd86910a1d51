import type { SqlDriver } from '@yardbook/core/database/sqlDriver';
import type { FileStore, PickedFile } from '@yardbook/core/files/fileStore';
import type { ImageProcessor } from '@yardbook/core/photos/imageProcessor';
import type { DeviceLocale } from '@yardbook/core/preferences/schema';
import type { ComponentType } from 'react';

export interface SettingsStore {
  readAllValues(): Promise<Record<string, string>>;
  writeValue(key: string, value: string): Promise<void>;
}

export interface PickedImage {
  uri: string;
  byteCount: number | null;
}

export type ImagePickResult =
  { status: 'picked'; images: PickedImage[] } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePicker {
  takePhoto(): Promise<ImagePickResult>;
  pickPhotos(): Promise<ImagePickResult>;
  /** Returns, once, the images picked while Android had destroyed the app's activity. */
  getPendingImages(): Promise<PickedImage[]>;
  /** Deletes the picker's own copy of `image`. The photo library is not changed. */
  deletePickedImage(image: PickedImage): Promise<void>;
}

export interface DocumentPicker {
  /** Resolves to null when cancelled. */
  pickDocument(fileType: 'pdf' | 'any'): Promise<PickedFile | null>;
  /** Asks for a directory, copies the FileStore file into it and verifies the copy's size. */
  saveToDirectory(path: string): Promise<'saved' | 'cancelled'>;
}

export interface Sharing {
  isAvailable(): Promise<boolean>;
  /** Resolves the same way on cancellation, so it never proves that a destination got the file. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

/** In points, as integers. */
export interface PageSize {
  width: number;
  height: number;
}

export interface Printer {
  /** Renders with no page margin; the HTML supplies its own. */
  createPdf(html: string, pageSize: PageSize, targetPath: string): Promise<void>;
  /** Resolves normally when the user cancels the print dialog. */
  printPdf(path: string): Promise<void>;
}

export interface PdfViewProps {
  uri: string;
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onError: (reason: 'passwordProtected' | 'damaged') => void;
  onLinkPress: (url: string) => void;
}

/** Open while mounted. Exactly one of the two callbacks is called. */
export interface DatePickerProps {
  initialDate: Date;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}

/** Everything that the app needs from the device. Each entry point passes its own implementation. */
export interface Services {
  appVersion: string;
  openSqlDriver: () => Promise<SqlDriver>;
  files: FileStore;
  images: ImageProcessor;
  createId: () => string;
  getNow: () => Date;
  getLocale: () => DeviceLocale;
  settings: SettingsStore;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  sharing: Sharing;
  printer: Printer;
  /** Reads a file that ships with the app. `assetModule` is the value of its import. */
  readAssetBase64: (assetModule: number) => Promise<string>;
  links: { openUrl(url: string): Promise<void>; openSystemSettings(): Promise<void> };
  playHaptic: (kind: 'success' | 'selection') => void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
  /** Runs `task` once the JavaScript thread is idle. Returns a function that cancels it. */
  scheduleIdleTask: (task: () => void) => () => void;
  /** Themes the views that the system draws, such as pickers and the share sheet. */
  setNativeTheme: (choice: 'system' | 'light' | 'dark') => void;
  hideSplashScreen: () => void;
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
