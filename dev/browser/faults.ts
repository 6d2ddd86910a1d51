import type { SqlDriver } from '@yardbook/core/database/sqlDriver';
import type { Services } from '@yardbook/mobile/src/services/types';

// A fault is a sessionStorage entry from its name to its mode, so it also applies after a reload.

/** Operations that reject in the mode `fail`, and wait until the fault is cleared in `stall`. */
type OperationFault =
  | 'sqlOpen'
  | 'sqlRead'
  | 'sqlWrite'
  | 'fileRead'
  | 'fileWrite'
  | 'imageDecode'
  | 'pdfCreate'
  | 'print'
  | 'share'
  | 'saveToDirectory'
  | 'openUrl'
  | 'settingsWrite';

/** States of the device, in effect in either mode. */
type StateFault = 'cameraDenied' | 'sharingUnavailable' | 'storageFull' | 'newerDatabase';

export type FaultName = OperationFault | StateFault;
export type FaultMode = 'fail' | 'stall';

const STALL_POLL_MILLISECONDS = 50;
const NEWER_SCHEMA_VERSION = 999;

function hasFault(name: StateFault): boolean {
  return sessionStorage.getItem(name) !== null;
}

async function applyFault(name: OperationFault): Promise<void> {
  while (sessionStorage.getItem(name) === 'stall')
    await new Promise((resolve) => setTimeout(resolve, STALL_POLL_MILLISECONDS));
  if (sessionStorage.getItem(name) === 'fail') throw new Error(`Injected fault: ${name}`);
}

/** Returns a copy of `service` whose listed asynchronous methods first apply their fault. */
function wrapMethods<T extends object>(
  service: T,
  faultByMethod: Partial<Record<keyof T, OperationFault>>,
): T {
  const wrappedMethods = Object.entries(faultByMethod).map(([methodName, faultName]) => {
    const method = service[methodName as keyof T] as (...parameters: unknown[]) => Promise<unknown>;
    const wrappedMethod = async (...parameters: unknown[]) => {
      await applyFault(faultName as OperationFault);
      return method(...parameters);
    };
    return [methodName, wrappedMethod] as const;
  });
  return { ...service, ...Object.fromEntries(wrappedMethods) };
}

/** Transaction control and pragmas always succeed, so the database opens and rolls back. */
async function applySqlFault(sql: string): Promise<void> {
  if (/^\s*(select|with)\b/i.test(sql)) await applyFault('sqlRead');
  if (/^\s*(insert|update|delete)\b/i.test(sql)) await applyFault('sqlWrite');
}

function wrapSqlDriver(driver: SqlDriver): SqlDriver {
  return {
    async queryRows(sql, parameters) {
      if (sql === 'PRAGMA user_version' && hasFault('newerDatabase'))
        return [{ user_version: NEWER_SCHEMA_VERSION }];
      await applySqlFault(sql);
      return driver.queryRows(sql, parameters);
    },
    async runStatement(sql, parameters) {
      await applySqlFault(sql);
      return driver.runStatement(sql, parameters);
    },
    close: () => driver.close(),
  };
}

export function addFaultInjection(services: Services): Services {
  const { files, imagePicker, sharing } = services;
  return {
    ...services,
    async openSqlDriver() {
      await applyFault('sqlOpen');
      return wrapSqlDriver(await services.openSqlDriver());
    },
    files: {
      ...wrapMethods(files, {
        listFiles: 'fileRead',
        listNames: 'fileRead',
        readBytes: 'fileRead',
        openReader: 'fileRead',
        writeBytes: 'fileWrite',
        openWriter: 'fileWrite',
        copyFile: 'fileWrite',
        moveFile: 'fileWrite',
        copyExternalFile: 'fileWrite',
      }),
      getAvailableBytes: async () => (hasFault('storageFull') ? 0 : files.getAvailableBytes()),
    },
    images: wrapMethods(services.images, { decodeImage: 'imageDecode' }),
    settings: wrapMethods(services.settings, { writeValue: 'settingsWrite' }),
    imagePicker: {
      ...imagePicker,
      takePhoto: async () =>
        hasFault('cameraDenied') ? { status: 'denied' } : imagePicker.takePhoto(),
    },
    documentPicker: wrapMethods(services.documentPicker, { saveToDirectory: 'saveToDirectory' }),
    sharing: {
      ...wrapMethods(sharing, { shareFile: 'share' }),
      isAvailable: async () => !hasFault('sharingUnavailable') && sharing.isAvailable(),
    },
    printer: wrapMethods(services.printer, { createPdf: 'pdfCreate', printPdf: 'print' }),
    links: wrapMethods(services.links, { openUrl: 'openUrl' }),
  };
}
