import type { z } from 'zod';

/** `device` requires a valid X-Install-Id header; `pro` also requires a verified purchase. */
export type Access = 'public' | 'device' | 'pro';

/** The contract of one route. It validates requests and generates `openapi.json`. */
export interface Operation {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'delete';
  /** In OpenAPI syntax, such as `/carriers/{id}`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** The schema of a JSON body. */
  body?: z.ZodType;
  /** Declares that the body is a file of at most this size, in any content type. */
  maxFileBytes?: number;
  /** The schema of the 200 response. Without it the response is 204. */
  response?: z.ZodType;
  /** Descriptions of the error statuses that are particular to this operation. */
  errors?: Record<number, string>;
}
