import { createNodeContext } from '@yardbook/dev/node/nodeContext';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { CoreContext } from '../../src/context';
import type { SqlDriver } from '../../src/database/sqlDriver';

/** Noon local time on 15 June 2026. */
export const TEST_NOW = new Date(2026, 5, 15, 12);

const temporaryDirectories: string[] = [];

afterAll(() => {
  for (const directory of temporaryDirectories) rmSync(directory, { recursive: true, force: true });
});

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'yardbook-test-'));
  temporaryDirectories.push(directory);
  return directory;
}

/** Real SQLite in memory, real files in a temporary directory, and a clock fixed at TEST_NOW. */
export async function createTestContext(sqlDriver?: SqlDriver): Promise<CoreContext> {
  return {
    ...(await createNodeContext(createTemporaryDirectory(), sqlDriver)),
    getNow: () => TEST_NOW,
  };
}
