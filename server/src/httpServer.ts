import { once } from 'node:events';
import { createServer } from 'node:http';
import type { RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createHttpTerminator } from 'http-terminator';
import type { Config } from './config.ts';
import { handleClientError } from './http/clientErrors.ts';

/** Longer than the app's 8-second request timeout. */
const DRAIN_TIMEOUT_MS = 10_000;
/** Longer than the usual 60 seconds of a proxy, which otherwise reuses a socket as we close it. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

interface HttpServer {
  port: number;
  /** Refuses new connections and waits for the requests in progress. */
  close(): Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  { host, port }: Pick<Config, 'host' | 'port'>,
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
  server.on('clientError', handleClientError);
  const terminator = createHttpTerminator({ server, gracefulTerminationTimeout: DRAIN_TIMEOUT_MS });
  await once(server.listen(port, host), 'listening');
  return { port: (server.address() as AddressInfo).port, close: () => terminator.terminate() };
}
