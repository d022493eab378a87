import { AxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';

/** A method and the first segment of a path, such as "GET /carriers" or "POST /alerts". */
export type Route = `${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`;

export interface FakeRequest {
  route: Route;
  path: string;
  params: Record<string, unknown>;
  body: unknown;
  installId: string | undefined;
  timeoutMs: number | undefined;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
}

export type RouteHandler = (request: FakeRequest) => FakeResponse;

/** A status code is answered with a problem. */
type Fault = number | 'timeout' | 'unreachable';

export function createProblem(status: number, detail = 'Simulated failure'): FakeResponse {
  return { status, body: { type: 'about:blank', title: 'Problem', status, detail } };
}

/** Answers axios in memory, and records requests and injects faults by route. */
export function createFakeHttpServer(
  handlers: Partial<Record<Route, RouteHandler>>,
  getIsOnline: () => boolean,
) {
  const requests: FakeRequest[] = [];
  const faults = new Map<Route, Fault | null>();
  const gates = new Map<Route, Promise<void>>();

  const adapter: AxiosAdapter = async (config) => {
    if (!getIsOnline()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const path = config.url ?? '';
    const route = `${config.method?.toUpperCase()} /${path.split('/')[1]}` as Route;
    const isJson = config.headers.get('Content-Type') === 'application/json';
    const request: FakeRequest = {
      route,
      path,
      params: config.params ?? {},
      body: isJson && config.data ? JSON.parse(config.data) : config.data,
      installId: config.headers.get('X-Install-Id')?.toString(),
      timeoutMs: config.timeout,
    };
    requests.push(request);

    const fault = faults.get(route);
    if (fault === 'timeout') throw new AxiosError('Timeout', AxiosError.ETIMEDOUT, config);
    if (fault === 'unreachable')
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { status, body = '' } = fault
      ? createProblem(fault)
      : (handlers[route]?.(request) ?? createProblem(501, `No fake handler for ${route}`));
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const gate = gates.get(route);
    gates.delete(route);
    await gate;

    const response: AxiosResponse = { status, statusText: '', headers: {}, config, data };
    if (status >= 400) throw new AxiosError('Request failed', undefined, config, null, response);
    return response;
  };

  return {
    adapter,
    listRequests: (route?: Route) =>
      requests.filter((request) => route === undefined || request.route === route),
    setHandler(route: Route, handler: RouteHandler) {
      handlers[route] = handler;
    },
    /** Lasts until it is set to null. */
    setFault(route: Route, fault: Fault | null) {
      faults.set(route, fault);
    },
    /** Delays the route's next response until the returned function is called. */
    holdNextResponse(route: Route): () => void {
      let release = () => {};
      gates.set(route, new Promise((resolve) => (release = resolve)));
      return release;
    },
  };
}
