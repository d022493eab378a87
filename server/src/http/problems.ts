import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import { isHttpError } from 'http-errors';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../database/errors.ts';

/** An error whose `message` is sent to the client as the problem's `detail`. */
export class ProblemError extends Error {
  readonly status: number;

  constructor(status: number, detail: string) {
    super(detail);
    this.status = status;
  }
}

export const PROBLEM_CONTENT_TYPE = 'application/problem+json';

export function formatProblem({ status, message }: ProblemError): string {
  return JSON.stringify({
    type: 'about:blank',
    title: STATUS_CODES[status],
    status,
    detail: message,
  });
}

function convertToProblem(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  if (error instanceof URIError) {
    return new ProblemError(400, 'Invalid path parameter: malformed percent-encoding');
  }
  // The body parsers raise these.
  if (isHttpError(error) && error.status === 413) {
    return new ProblemError(413, `The body is larger than ${Number(error.limit) / 1024 ** 2} MB.`);
  }
  if (isHttpError(error) && error.status < 500) {
    return new ProblemError(error.status, `Invalid body: ${error.message}`);
  }
  if (isDatabaseUnavailable(error)) return new ProblemError(503, 'The database is unavailable');
  return new ProblemError(500, 'The request failed unexpectedly');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const problem = convertToProblem(error);
    // Only the stack is logged: a database error's other fields can quote the row's values.
    if (problem.status >= 500 && error instanceof Error) {
      logger.error({ stack: error.stack }, 'Request failed');
    }
    response.status(problem.status).type(PROBLEM_CONTENT_TYPE).send(formatProblem(problem));
  };
}
