import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { httpClient, setApiUrl } from '@/api/http';
import type {
  ApiPath,
  ErrorBody,
  HttpMethod,
  QueryParameters,
  RequestBody,
  ResponseBody,
} from '@/api/types';

export const TEST_API_URL = 'https://api.kotenou.test';

/** A request's failure: an HTTP error response, or an axios error code when there is none. */
class MockFailure {
  constructor(
    readonly code: string,
    readonly response?: { status: number; data: unknown },
  ) {}
}

export function refuseRequest(
  status: number,
  body: Pick<ErrorBody, 'code'> & Partial<ErrorBody>,
): MockFailure {
  const data = { message: body.code, detail: body.code, ...body };
  return new MockFailure(AxiosError.ERR_BAD_REQUEST, { status, data });
}

export function failRequest(kind: 'network' | 'timeout' | 'server'): MockFailure {
  if (kind === 'network') return new MockFailure(AxiosError.ERR_NETWORK);
  if (kind === 'timeout') return new MockFailure(AxiosError.ETIMEDOUT);
  return new MockFailure(AxiosError.ERR_BAD_RESPONSE, { status: 500, data: '' });
}

interface MockRequest<Query = unknown, Body = unknown> {
  path: Record<string, string>;
  query: Query;
  body: Body;
  headers: Record<string, unknown>;
}

type MockResult<Method extends HttpMethod, Path extends ApiPath<Method>> =
  ResponseBody<Method, Path> | MockFailure;

type MockHandler<Method extends HttpMethod, Path extends ApiPath<Method>> = (
  request: MockRequest<NonNullable<QueryParameters<Method, Path>>, RequestBody<Method, Path>>,
) => MockResult<Method, Path> | Promise<MockResult<Method, Path>>;

interface MockRoute {
  method: HttpMethod;
  template: string;
  pattern: RegExp;
  handler: (request: MockRequest) => unknown;
}

/** Newest first, so that a test overrides a handler from its set-up. */
let routes: MockRoute[] = [];

function createRouteRegistrar<Method extends HttpMethod>(method: Method) {
  return <Path extends ApiPath<Method>>(
    template: Path,
    result?: MockResult<Method, Path> | MockHandler<Method, Path>,
  ): jest.Mock<unknown, Parameters<MockHandler<Method, Path>>> => {
    const pattern = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    const handler = jest.fn((request) => (typeof result === 'function' ? result(request) : result));
    routes.unshift({ method, template, pattern, handler });
    return handler;
  };
}

/** Registers the response, failure or handler for a route, and returns its Jest mock function. */
export const mockApi = {
  get: createRouteRegistrar('get'),
  post: createRouteRegistrar('post'),
  put: createRouteRegistrar('put'),
  patch: createRouteRegistrar('patch'),
  delete: createRouteRegistrar('delete'),
};

/** A route without a handler fails as a server error does. */
function runHandler({ method, url = '', params, data, headers }: InternalAxiosRequestConfig) {
  const matches = routes.filter((route) => route.method === method && route.pattern.test(url));
  const route = matches.find(({ template }) => template === url) ?? matches[0];
  if (!route) return failRequest('server');

  return route.handler({
    path: { ...route.pattern.exec(url)?.groups },
    query: params ?? {},
    body: typeof data === 'string' ? JSON.parse(data) : data,
    headers: headers.toJSON(),
  });
}

async function handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const result = await runHandler(config);
  const response = { status: 200, statusText: '', headers: {}, config, data: result };
  if (!(result instanceof MockFailure)) return response;

  const errorResponse = result.response && { ...response, ...result.response };
  throw new AxiosError(result.code, result.code, config, undefined, errorResponse);
}

export function resetMockApi(): void {
  routes = [];
  setApiUrl(TEST_API_URL);
  httpClient.defaults.adapter = handleRequest;
}
