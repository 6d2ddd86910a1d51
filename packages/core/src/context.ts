import type { Database } from './database/tables';
import type { FileStore } from './files/fileStore';
import type { ImageProcessor } from './photos/imageProcessor';

/** Dependencies of the operations that write. Queries that only read take a `Database`. */
export interface CoreContext {
  database: Database;
  files: FileStore;
  images: ImageProcessor;
  createId: () => string;
  getNow: () => Date;
}
