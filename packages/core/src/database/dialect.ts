import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';
import { decodeRows, encodeParameter } from './columnCodec';
import type { SqlDriver } from './sqlDriver';

function returnsRows({ query }: CompiledQuery): boolean {
  const isWrite =
    query.kind === 'InsertQueryNode' ||
    query.kind === 'UpdateQueryNode' ||
    query.kind === 'DeleteQueryNode';
  return !isWrite || query.returning !== undefined;
}

function createConnection(sqlDriver: SqlDriver): DatabaseConnection {
  return {
    async executeQuery<R>(compiledQuery: CompiledQuery): Promise<QueryResult<R>> {
      const parameters = compiledQuery.parameters.map(encodeParameter);
      if (returnsRows(compiledQuery)) {
        return {
          rows: decodeRows(await sqlDriver.queryRows(compiledQuery.sql, parameters)) as R[],
        };
      }
      const changeCount = await sqlDriver.runStatement(compiledQuery.sql, parameters);
      return { rows: [], numAffectedRows: BigInt(changeCount) };
    },
    streamQuery() {
      throw new Error('SqlDriver does not support streaming queries');
    },
  };
}

async function rollBackTransaction(sqlDriver: SqlDriver): Promise<void> {
  try {
    await sqlDriver.runStatement('ROLLBACK', []);
  } catch (error) {
    // SQLite rolls back by itself on a full disk; this error would mask that cause.
    if (!String(error).includes('no transaction is active')) throw error;
  }
}

function createDriver(sqlDriver: SqlDriver): Driver {
  const connection = createConnection(sqlDriver);
  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: async () => {
      await sqlDriver.runStatement('BEGIN', []);
    },
    commitTransaction: async () => {
      await sqlDriver.runStatement('COMMIT', []);
    },
    rollbackTransaction: () => rollBackTransaction(sqlDriver),
    destroy: () => sqlDriver.close(),
  };
}

/** With SqliteAdapter, Kysely serializes all access to the one connection. */
export function createDialect(sqlDriver: SqlDriver): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(sqlDriver),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
