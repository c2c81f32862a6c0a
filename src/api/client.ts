import type { AxiosRequestConfig } from 'axios';

import { sendRequest } from './http';
import { sendAuthorizedRequest } from './session/authorizedRequest';
import type { ApiPath, HttpMethod, RequestOptions, ResponseBody } from './types';

const PUBLIC_PATH_PREFIX = '/auth/';

type PathParameters = Record<string, string | number>;

interface UntypedOptions extends Pick<AxiosRequestConfig, 'signal' | 'timeout'> {
  path?: PathParameters;
  query?: object;
  body?: unknown;
}

/** The options argument is optional when the operation requires no parameter and no body. */
type OptionsArgument<Options> = object extends Options ? [options?: Options] : [options: Options];

type RequestFunction<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  template: Path,
  ...options: OptionsArgument<RequestOptions<Method, Path>>
) => Promise<ResponseBody<Method, Path>>;

function expandPathTemplate(template: string, parameters: PathParameters = {}): string {
  return template.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(parameters[name])),
  );
}

function createRequestFunction<Method extends HttpMethod>(method: Method): RequestFunction<Method> {
  return (template: string, options: unknown = {}) => {
    const { path, query, body, signal, timeout } = options as UntypedOptions;
    const url = expandPathTemplate(template, path);
    const send = url.startsWith(PUBLIC_PATH_PREFIX) ? sendRequest : sendAuthorizedRequest;
    return send({ method, url, params: query, data: body, signal, timeout });
  };
}

function postForm<Path extends ApiPath<'post'>>(
  url: Path,
  formData: FormData,
  options?: Pick<AxiosRequestConfig, 'onUploadProgress' | 'signal' | 'timeout'>,
): Promise<ResponseBody<'post', Path>> {
  const headers = { 'Content-Type': 'multipart/form-data' };
  return sendAuthorizedRequest({ ...options, method: 'post', url, data: formData, headers });
}

/** The API, typed by the server's OpenAPI file. Calls resolve to the response body. */
export const api = {
  get: createRequestFunction('get'),
  post: createRequestFunction('post'),
  put: createRequestFunction('put'),
  patch: createRequestFunction('patch'),
  delete: createRequestFunction('delete'),
  postForm,
};
