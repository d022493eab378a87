import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import type { ResponseConfig, RouteConfig } from '@asteasolutions/zod-to-openapi';
import { listAlertsOperation, markAlertsReadOperation } from './alerts/schemas.ts';
import { getCarrierOperation, listSnapshotsOperation } from './carriers/schemas.ts';
import { listRecentOperation, recordCheckOperation } from './checks/schemas.ts';
import { listFilingsOperation } from './companies/schemas.ts';
import { deleteDeviceOperation, putDeviceOperation } from './devices/schemas.ts';
import { recordEventsOperation } from './events/schemas.ts';
import { getHealthOperation } from './health/schemas.ts';
import type { Access, Operation } from './http/operation.ts';
import { problemSchema } from './http/schemas.ts';
import { matchImportOperation } from './imports/schemas.ts';
import { searchCarriersOperation } from './search/schemas.ts';
import { getNationStatsOperation, getStatsOverviewOperation } from './stats/schemas.ts';

const OPERATIONS: Operation[] = [
  searchCarriersOperation,
  getCarrierOperation,
  listSnapshotsOperation,
  listFilingsOperation,
  recordCheckOperation,
  listRecentOperation,
  putDeviceOperation,
  deleteDeviceOperation,
  listAlertsOperation,
  markAlertsReadOperation,
  getStatsOverviewOperation,
  getNationStatsOperation,
  matchImportOperation,
  recordEventsOperation,
  getHealthOperation,
];

const COMMON_ERRORS = {
  400: 'A parameter is invalid',
  429: 'The rate limit is exceeded',
  503: 'The database is unavailable',
};
const INSTALL_ID_ERROR = { 401: 'X-Install-Id is missing or is not a UUID' };
const ACCESS_ERRORS: Record<Access, Record<number, string>> = {
  public: {},
  device: INSTALL_ID_ERROR,
  pro: { ...INSTALL_ID_ERROR, 403: 'The install has no verified Pro purchase' },
};

function describeRequestBody(operation: Operation): NonNullable<RouteConfig['request']>['body'] {
  if (operation.body) {
    return { required: true, content: { 'application/json': { schema: operation.body } } };
  }
  if (operation.maxFileBytes) {
    const schema = { type: 'string', format: 'binary' } as const;
    return { required: true, content: { 'application/octet-stream': { schema } } };
  }
  return undefined;
}

function describeResponses({ response, access, errors }: Operation): RouteConfig['responses'] {
  const responses: Record<string, ResponseConfig> = response
    ? { 200: { description: 'OK', content: { 'application/json': { schema: response } } } }
    : { 204: { description: 'No content' } };
  const descriptions = { ...COMMON_ERRORS, ...ACCESS_ERRORS[access], ...errors };
  for (const [status, description] of Object.entries(descriptions)) {
    responses[status] = {
      description,
      content: { 'application/problem+json': { schema: problemSchema } },
    };
  }
  return responses;
}

export function buildOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'installId', {
    type: 'apiKey',
    in: 'header',
    name: 'X-Install-Id',
  });
  for (const operation of OPERATIONS) {
    const { operationId, method, path, summary, access, params, query } = operation;
    registry.registerPath({
      operationId,
      method,
      path,
      summary,
      security: access === 'public' ? [] : [{ installId: [] }],
      request: { params, query, body: describeRequestBody(operation) },
      responses: describeResponses(operation),
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Kerbcheck API', version: '1.0.0' },
  });
}
