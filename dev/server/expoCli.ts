import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';

/** Lets the Expo CLI run without internet, telemetry or windows of its own. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function spawnExpo(
  projectDirectory: string,
  expoArguments: string[],
  stdio: StdioOptions,
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio,
  });
}
