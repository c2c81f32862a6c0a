import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/api/schema';

export type ApiClient = Client<paths>;

/** Creates a client, typed by the OpenAPI schema, whose calls reject on a 4xx or 5xx status. */
export function createApiClient(baseUrl: string, accessToken?: string): ApiClient {
  const client = createClient<paths>({
    baseUrl,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
  });
  client.use({
    async onResponse({ request, response, schemaPath }) {
      if (response.ok) return;
      const body = await response.text();
      throw new Error(`${request.method} ${schemaPath} returned ${response.status}: ${body}`);
    },
  });
  return client;
}

/** Resolves to the response body of an `ApiClient` call. */
export async function readBody<Body>(
  call: Promise<{ data?: Body; response: Response }>,
): Promise<Body> {
  const { data, response } = await call;
  if (data === undefined) throw new Error(`${response.url} returned no body.`);
  return data;
}
