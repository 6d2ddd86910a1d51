import type { CoreContext } from '../context';

function deferMethods<T extends object>(
  service: T,
  methodNames: readonly (keyof T)[],
  prerequisite: () => Promise<void>,
): T {
  return new Proxy(service, {
    get(target, property) {
      const name = property as keyof T;
      if (!methodNames.includes(name)) return target[name];
      return async (...parameters: unknown[]) => {
        await prerequisite();
        return (target[name] as (...parameters: unknown[]) => Promise<unknown>)(...parameters);
      };
    },
  });
}

/** Returns a context that awaits `prerequisite` before it creates any file. Reads do not wait. */
export function deferFileWrites(
  context: CoreContext,
  prerequisite: () => Promise<void>,
): CoreContext {
  return {
    ...context,
    files: deferMethods(
      context.files,
      ['writeBytes', 'openWriter', 'copyFile', 'moveFile', 'copyExternalFile'],
      prerequisite,
    ),
    // A decoded image saves itself without going through `files`.
    images: deferMethods(context.images, ['decodeImage'], prerequisite),
  };
}
