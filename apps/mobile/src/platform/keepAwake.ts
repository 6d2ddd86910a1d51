import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Each call holds its own tag, so the screen stays on until every caller has released it. */
export function keepScreenAwake(): () => void {
  const tag = randomUUID();
  // Both calls reject on Android when the activity is gone, and then there is no screen to keep on.
  activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => {
    deactivateKeepAwake(tag).catch(() => undefined);
  };
}
