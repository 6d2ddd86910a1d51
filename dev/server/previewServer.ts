import type { PageSize } from '@yardbook/mobile/src/services/types';
import express, { type RequestHandler } from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { dirname } from 'node:path';
import { renderPdf } from './renderPdf';

const LOOPBACK_ADDRESS = '127.0.0.1';
const MAX_HTML_SIZE = '256mb';
const PDFJS_DIRECTORY = dirname(require.resolve('pdfjs-dist/package.json'));

export interface PreviewServer {
  url: string;
  stop(): void;
}

/** Serves the PDF stand-ins, and everything else from `serveApp`. Port 0 selects a free port. */
export async function startPreviewServer(
  serveApp: RequestHandler,
  port: number,
): Promise<PreviewServer> {
  const server = express()
    .post('/pdf', express.json({ limit: MAX_HTML_SIZE }), async (request, response) => {
      const { html, pageSize } = request.body as { html: string; pageSize: PageSize };
      response.type('pdf').send(await renderPdf(html, pageSize));
    })
    .use('/pdfjs', express.static(PDFJS_DIRECTORY))
    .use(serveApp)
    .listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
