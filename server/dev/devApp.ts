import cors from 'cors';
import express from 'express';
import type { Express } from 'express';
import { z } from 'zod';
import { runRecheck } from '../src/alerts/recheck.ts';
import { createApp } from '../src/app.ts';
import { createErrorHandler, ProblemError } from '../src/http/problems.ts';
import type { Services } from '../src/services.ts';
import type { FakeCompaniesHouse } from './fakeCompaniesHouse.ts';
import { API_FAULT_HANDLERS, COMPANIES_HOUSE_FAULTS, faultsSchema } from './faults.ts';
import type { Faults } from './faults.ts';
import type { FakePushSender } from './pushSender.fake.ts';

/** Wraps the production app with CORS, fault injection and the /dev control routes. */
export function createDevApp(
  services: Services,
  companiesHouse: FakeCompaniesHouse,
  pushSender: FakePushSender,
): Express {
  let faults: Faults = { api: 'none', companiesHouse: 'none' };

  const app = express();
  app.set('etag', false);
  app.use(cors());

  app.get('/dev/faults', (_request, response) => {
    response.json(faults);
  });
  app.put('/dev/faults', express.json(), (request, response) => {
    const result = faultsSchema.safeParse(request.body);
    if (!result.success) throw new ProblemError(400, z.prettifyError(result.error));
    faults = result.data;
    companiesHouse.setFault(COMPANIES_HOUSE_FAULTS[faults.companiesHouse]);
    response.json(faults);
  });
  app.post('/dev/recheck', async (_request, response) => {
    response.json(await runRecheck(services));
  });
  app.get('/dev/pushes', (_request, response) => {
    response.json({ pushes: pushSender.sentMessages });
  });

  app.use((request, response, next) => API_FAULT_HANDLERS[faults.api](request, response, next));
  app.use(createApp(services));
  app.use(createErrorHandler(services.logger));
  return app;
}
