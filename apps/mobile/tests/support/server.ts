import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/native';

const API_URL = 'http://server.test/api/v1';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface RecordedRequest {
  params: Record<string, string>;
  query: URLSearchParams;
  headers: Headers;
  body: any;
}

let isNetworkUp = true;

export function setNetworkUp(isUp: boolean) {
  isNetworkUp = isUp;
}

export function respondWithError(status: number, code: string, fields?: Record<string, string[]>) {
  return HttpResponse.json({ code, message: 'Message for programmers', fields }, { status });
}

export function buildPage<Item>(results: Item[], nextCursor: string | null = null) {
  return { results, next_cursor: nextCursor };
}

/** An operation that a test does not mock answers 404. */
export const server = setupServer(
  http.all(`${API_URL}/*`, ({ request }) => {
    if (!isNetworkUp) {
      return HttpResponse.error();
    }
    return request.url.endsWith('/health')
      ? HttpResponse.json({})
      : respondWithError(404, 'not_found');
  }),
);

async function recordRequest(request: Request, params): Promise<RecordedRequest> {
  const isJson = request.headers.get('Content-Type')?.includes('json');
  const text = await request.text();
  return {
    params,
    query: new URL(request.url).searchParams,
    headers: request.headers,
    body: isJson && text ? JSON.parse(text) : text,
  };
}

/**
 * Mocks one operation, and returns the list that collects its requests. `response` is a JSON body,
 * a Response, undefined for 204, or a function of the request that returns one of those.
 */
export function mockApi(
  method: Method,
  path: string,
  response?: object | ((request: RecordedRequest) => unknown),
) {
  const requests: RecordedRequest[] = [];
  server.use(
    http[method](`${API_URL}${path}`, async ({ request, params }) => {
      if (!isNetworkUp) {
        return HttpResponse.error();
      }
      const recordedRequest = await recordRequest(request, params);
      requests.push(recordedRequest);
      const result = typeof response === 'function' ? await response(recordedRequest) : response;
      if (result instanceof Response) {
        return result.type === 'error' ? result : result.clone();
      }
      return result === undefined
        ? new HttpResponse(null, { status: 204 })
        : HttpResponse.json(result);
    }),
  );
  return requests;
}
