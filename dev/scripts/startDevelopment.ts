import getPort from 'get-port';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { environment } from '../server/environment';
import { spawnExpo } from '../server/expoCli';
import { startPreviewServer } from '../server/previewServer';

const REPOSITORY_DIRECTORY = join(__dirname, '../..');
const PREFERRED_PHONE_PORT = 8081;
const PREFERRED_PREVIEW_PORT = 8090;
const POLL_MILLISECONDS = 250;

/** Starts Metro and ties its lifetime to this process. Resolves to its URL once it responds. */
async function startMetro(projectPath: string, port: number, flags: string[]): Promise<string> {
  const metro = spawnExpo(
    join(REPOSITORY_DIRECTORY, projectPath),
    ['start', '--port', String(port), ...flags],
    ['ignore', 'inherit', 'inherit'],
  );
  process.on('exit', () => metro.kill());
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 1));

  const url = `http://localhost:${port}`;
  while (!(await fetch(`${url}/status`).catch(() => null))) await setTimeout(POLL_MILLISECONDS);
  return url;
}

async function startDevelopment(): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

  const phonePort = await getPort({ port: PREFERRED_PHONE_PORT });
  const previewPort = environment.PREVIEW_PORT ?? (await getPort({ port: PREFERRED_PREVIEW_PORT }));
  const [, previewMetroUrl] = await Promise.all([
    startMetro('apps/mobile', phonePort, ['--dev-client']),
    startMetro('dev', await getPort(), ['--localhost']),
  ]);
  const { url } = await startPreviewServer(
    createProxyMiddleware({ target: previewMetroUrl, ws: true }),
    previewPort,
  );

  console.log(`
Yardbook is running. Press Ctrl+C to stop.

  Browser preview    ${url}
  With sample data   ${url}/?data=sample
  Phone              Open the development build on the same network as this computer, and
                     enter http://<this computer's IP address>:${phonePort}
`);
}

void startDevelopment();
