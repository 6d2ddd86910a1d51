export interface FileEntry {
  name: string;
  byteCount: number;
}

export interface PickedFile {
  /** Outside app storage; pass it to `FileStore.copyExternalFile`. */
  uri: string;
  name: string;
  /** Null when the picker does not report it. */
  byteCount: number | null;
}

export interface FileReader {
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  appendBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * App storage. Every `path` is relative to the document directory. Writes create missing parent
 * directories, replace an existing file and are not atomic. Reads of a missing file reject.
 */
export interface FileStore {
  /** Returns the absolute URI that image views, the PDF view and the share sheet need. */
  resolveUri(path: string): string;
  /** Returns null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Lists the files directly inside `directory`; empty when it does not exist. */
  listFiles(directory: string): Promise<FileEntry[]>;
  /** As `listFiles`, but much faster because it reads no sizes. Includes subdirectories. */
  listNames(directory: string): Promise<string[]>;
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  openReader(path: string): Promise<FileReader>;
  openWriter(path: string): Promise<FileWriter>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Copies a file that a picker returned into app storage. */
  copyExternalFile(sourceUri: string, targetPath: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Recursive. Does nothing when the directory does not exist. */
  deleteDirectory(directory: string): Promise<void>;
  /** Returns lowercase hexadecimal, computed natively on the phone. */
  calculateMd5(path: string): Promise<string>;
  /** Returns null when the platform cannot tell. */
  getAvailableBytes(): Promise<number | null>;
}
