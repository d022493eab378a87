import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import type { RequestHandler } from 'express';
import { afterAll, beforeEach } from 'vitest';
import { startHttpServer } from '../../src/httpServer.ts';
import { SOURCE_IDS } from '../../src/ingest/schemas.ts';
import type { SourceId } from '../../src/ingest/schemas.ts';

/** A loopback publisher, with a SOURCES_FILE that replaces the URL of every source. */
export async function createDownloadServer() {
  const requestedSources: string[] = [];
  let handlers: Partial<Record<string, RequestHandler>> = {};

  const app = express();
  app.get('/:source', (request, response, next) => {
    requestedSources.push(request.params.source);
    handlers[request.params.source]?.(request, response, next);
  });
  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  const directory = await mkdtemp(join(tmpdir(), 'kerbcheck-test-'));
  const sourcesFile = join(directory, 'sources.json');

  /** A source without a handler gets no URL. */
  async function serveSources(newHandlers: Partial<Record<SourceId, RequestHandler>>) {
    handlers = newHandlers;
    const settings = SOURCE_IDS.map((source) => [
      source,
      { url: handlers[source] ? `http://127.0.0.1:${server.port}/${source}` : null },
    ]);
    await writeFile(sourcesFile, JSON.stringify(Object.fromEntries(settings)));
  }

  beforeEach(async () => {
    requestedSources.length = 0;
    await serveSources({});
  });
  afterAll(async () => {
    await server.close();
    await rm(directory, { recursive: true });
  });
  return { sourcesFile, requestedSources, serveSources };
}

export function respondWith(content: string, status = 200): RequestHandler {
  return (_request, response) => void response.status(status).type('csv').send(content);
}
