import { readFile } from 'node:fs/promises';

interface OpenApiDocument {
  paths: Record<string, Record<string, { operationId: string }>>;
}

interface HttpArchive {
  log: { entries: { request: { method: string; url: string }; response: { status: number } }[] };
}

/** The ids of the operations that have no 2xx response in the HAR file at `archivePath`. */
export async function listOperationsWithoutSuccess(
  documentPath: string,
  archivePath: string,
): Promise<string[]> {
  const { paths }: OpenApiDocument = JSON.parse(await readFile(documentPath, 'utf8'));
  const { log }: HttpArchive = JSON.parse(await readFile(archivePath, 'utf8'));
  const requests = log.entries
    .filter(({ response }) => response.status >= 200 && response.status < 300)
    .map(({ request }) => ({ method: request.method, path: new URL(request.url).pathname }));

  return Object.entries(paths).flatMap(([template, operationsByMethod]) => {
    const pattern = new RegExp(`^${template.replaceAll(/\{\w+\}/g, '[^/]+')}$`);
    // `/listings/pins` is a route of its own, not a request for `/listings/{id}`.
    const methods = requests
      .filter(({ path }) => (path in paths ? path === template : pattern.test(path)))
      .map(({ method }) => method.toLowerCase());
    return Object.entries(operationsByMethod)
      .filter(([method]) => !methods.includes(method))
      .map(([, { operationId }]) => operationId);
  });
}
