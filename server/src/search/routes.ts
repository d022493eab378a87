import { defineRoute } from '../http/route.ts';
import type { Route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { searchCarriersOperation } from './schemas.ts';
import { searchCarriers } from './searchCarriers.ts';

export function createSearchRoutes(services: Services): Route[] {
  return [
    defineRoute(searchCarriersOperation, ({ query }) =>
      searchCarriers(services, { text: query.q, nation: query.nation || null, page: query.page }),
    ),
  ];
}
