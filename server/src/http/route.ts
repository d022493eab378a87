import express from 'express';
import type { Request, RequestHandler, Router } from 'express';
import { z } from 'zod';
import type { Operation } from './operation.ts';
import { ProblemError } from './problems.ts';

/** Holds a watchlist of the maximum length. */
const MAX_JSON_BYTES = 1024 * 1024;

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface RouteInput<Op extends Operation> {
  params: Parsed<Op['params']>;
  query: Parsed<Op['query']>;
  body: Op extends { maxFileBytes: number } ? Buffer : Parsed<Op['body']>;
  installId: Op['access'] extends 'public' ? undefined : string;
}

type RouteOutput<Op extends Operation> = Op extends { response: z.ZodType }
  ? z.output<Op['response']>
  : void;

export interface Route {
  operation: Operation;
  handle: RequestHandler;
}

function parseRequestPart(schema: z.ZodType | undefined, value: unknown, part: string): unknown {
  const result = schema?.safeParse(value);
  const issue = result?.error?.issues[0];
  if (!issue) return result?.data;
  const name = issue.path.length > 0 ? `${part} "${issue.path.join('.')}"` : 'body';
  throw new ProblemError(400, `Invalid ${name}: ${issue.message}`);
}

const installIdSchema = z.uuid();

function parseInstallId(request: Request): string {
  const result = installIdSchema.safeParse(request.get('X-Install-Id'));
  if (result.success) return result.data.toLowerCase();
  throw new ProblemError(401, 'Invalid header "X-Install-Id": expected a UUID');
}

function parseBody(operation: Operation, request: Request): unknown {
  if (operation.maxFileBytes) return request.body ?? Buffer.alloc(0);
  return parseRequestPart(operation.body, request.body, 'body field');
}

/** Binds `handler` to `operation`, whose schemas validate its input and type its output. */
export function defineRoute<Op extends Operation>(
  operation: Op,
  handler: (input: RouteInput<Op>) => Promise<RouteOutput<Op>>,
): Route {
  const handle: RequestHandler = async (request, response) => {
    const output = await handler({
      installId: operation.access === 'public' ? undefined : parseInstallId(request),
      params: parseRequestPart(operation.params, request.params, 'path parameter'),
      query: parseRequestPart(operation.query, request.query, 'query parameter'),
      body: parseBody(operation, request),
    } as RouteInput<Op>);
    if (operation.response) response.json(output);
    else response.status(204).end();
  };
  return { operation, handle };
}

export function createRouter(
  routes: Route[],
  checkIsPro: (installId: string) => Promise<boolean>,
): Router {
  const requirePro: RequestHandler = async (request, _response, next) => {
    if (await checkIsPro(parseInstallId(request))) return next();
    throw new ProblemError(403, 'This route requires a verified Pro purchase');
  };

  const router = express.Router();
  for (const { operation, handle } of routes) {
    const middleware: RequestHandler[] = [];
    if (operation.access === 'pro') middleware.push(requirePro);
    if (operation.body) middleware.push(express.json({ limit: MAX_JSON_BYTES }));
    if (operation.maxFileBytes) {
      middleware.push(express.raw({ type: () => true, limit: operation.maxFileBytes }));
    }
    router[operation.method](operation.path.replace(/\{(\w+)\}/g, ':$1'), ...middleware, handle);
  }
  return router;
}
