import type { QueryParameters, ResponseBody } from '@/api';

export type Locality = ResponseBody<'get', '/geocode'>['items'][number];
export type GeocodeMode = NonNullable<QueryParameters<'get', '/geocode'>['mode']>;
