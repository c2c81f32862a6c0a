import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The path templates that the server answers for `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

export type RequestBody<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method] extends { requestBody?: infer Request } ? JsonContent<Request> : undefined;

export type ResponseBody<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method] extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export type QueryParameters<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method] extends { parameters: { query?: infer Query } } ? Query : never;

type ParameterOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
  : never;

type BodyOption<Body> = undefined extends Body ? { body?: Body } : { body: Body };

export type RequestOptions<Method extends HttpMethod, Path extends keyof paths> = ParameterOptions<
  paths[Path][Method]
> &
  BodyOption<RequestBody<Method, Path>> & { signal?: AbortSignal; timeout?: number };

export type CurrentUser = ResponseBody<'get', '/me'>;

export type AuthSession = ResponseBody<'post', '/auth/login'>;

export type ErrorBody = Schemas['ErrorBody'];
