import compression from 'compression';
import express from 'express';
import type { Express } from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';
import { createAlertRoutes } from './alerts/routes.ts';
import { createCarrierRoutes } from './carriers/routes.ts';
import { createCheckRoutes } from './checks/routes.ts';
import { createCompanyRoutes } from './companies/routes.ts';
import { checkIsPro } from './devices/entitlements.ts';
import { createDeviceRoutes } from './devices/routes.ts';
import { createEventRoutes } from './events/routes.ts';
import { createHealthRoutes } from './health/routes.ts';
import { createErrorHandler, ProblemError } from './http/problems.ts';
import { createRequestLogger } from './http/requestLogger.ts';
import { createRouter } from './http/route.ts';
import { createImportRoutes } from './imports/routes.ts';
import { createSearchRoutes } from './search/routes.ts';
import type { Services } from './services.ts';
import { createStatsRoutes } from './stats/routes.ts';

export function createApp(services: Services): Express {
  const { config, logger } = services;
  const routes = [
    ...createSearchRoutes(services),
    ...createCarrierRoutes(services),
    ...createCompanyRoutes(services),
    ...createCheckRoutes(services),
    ...createDeviceRoutes(services),
    ...createAlertRoutes(services),
    ...createStatsRoutes(services),
    ...createImportRoutes(services),
    ...createEventRoutes(services),
    ...createHealthRoutes(services),
  ];

  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    // A response from an HTTP cache would pass an old status off as a new check.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(
    rateLimit({
      windowMs: 60_000,
      limit: config.rateLimitPerMinute,
      standardHeaders: true,
      legacyHeaders: false,
      handler: (_request, _response, next) =>
        next(new ProblemError(429, `More than ${config.rateLimitPerMinute} requests a minute`)),
    }),
  );
  app.use(compression());
  app.use(createRouter(routes, (installId) => checkIsPro(services, installId)));
  app.use(() => {
    throw new ProblemError(404, 'No route has this method and path');
  });
  app.use(createErrorHandler(logger));
  return app;
}
