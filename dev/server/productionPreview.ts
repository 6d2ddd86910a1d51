import express from 'express';
import { once } from 'node:events';
import { join } from 'node:path';
import { environment } from './environment';
import { spawnExpo } from './expoCli';
import { startPreviewServer, type PreviewServer } from './previewServer';

const PROJECT_DIRECTORY = join(__dirname, '..');
const EXPORT_DIRECTORY = join(PROJECT_DIRECTORY, 'dist');

async function exportPreview(): Promise<void> {
  const expo = spawnExpo(
    PROJECT_DIRECTORY,
    ['export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY],
    ['ignore', 'ignore', 'inherit'],
  );
  const [exitCode] = (await once(expo, 'exit')) as [number | null];
  if (exitCode !== 0) throw new Error(`expo export exited with code ${String(exitCode)}`);
}

/** Builds the preview, unless SKIP_BUILD is set, and serves it on PREVIEW_PORT or a free port. */
export async function startProductionPreview(): Promise<PreviewServer> {
  if (!environment.SKIP_BUILD) await exportPreview();
  return startPreviewServer(express.static(EXPORT_DIRECTORY), environment.PREVIEW_PORT ?? 0);
}
