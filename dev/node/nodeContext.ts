import type { CoreContext } from '@yardbook/core/context';
import { openDatabase } from '@yardbook/core/database/openDatabase';
import { randomUUID } from 'node:crypto';
import { createNodeFileStore } from './nodeFileStore';
import { createNodeImageProcessor } from './nodeImageProcessor';
import { createNodeSqlDriver } from './nodeSqlDriver';

export async function createNodeContext(
  documentDirectory: string,
  sqlDriver = createNodeSqlDriver(),
): Promise<CoreContext> {
  const files = createNodeFileStore(documentDirectory);
  return {
    database: await openDatabase(sqlDriver),
    files,
    images: createNodeImageProcessor(files),
    createId: randomUUID,
    getNow: () => new Date(),
  };
}
