import type { SqlDriver } from '@yardbook/core/database/sqlDriver';
import { runAsync } from '@yardbook/core/promises';
import sqlite from 'node-sqlite3-wasm';

export function createNodeSqlDriver(fileName = ':memory:'): SqlDriver {
  const connection = new sqlite.Database(fileName);
  // This SQLite build has no shared memory, so it supports WAL only with an exclusive lock.
  connection.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    queryRows: (sql, parameters) => runAsync(() => connection.all(sql, parameters)),
    runStatement: (sql, parameters) => runAsync(() => connection.run(sql, parameters).changes),
    close: () => runAsync(() => connection.close()),
  };
}
