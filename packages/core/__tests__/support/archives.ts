import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import type { FileStore } from '../../src/files/fileStore';

export function getSystemPath(files: FileStore, path: string): string {
  return fileURLToPath(files.resolveUri(path));
}

/** Runs Info-ZIP's integrity test, an independent reader, and returns its verdict. */
export function runUnzipTest(files: FileStore, path: string): string {
  return execFileSync('unzip', ['-tq', getSystemPath(files, path)], { encoding: 'utf8' });
}

export function flipBit(bytes: Uint8Array, bitIndex: number): Uint8Array {
  const byteIndex = Math.floor(bitIndex / 8);
  return Uint8Array.from(bytes, (byte, index) =>
    index === byteIndex ? byte ^ (1 << (bitIndex % 8)) : byte,
  );
}
