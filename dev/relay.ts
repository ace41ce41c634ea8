import type { IncomingMessage, ServerResponse } from "node:http";
import { text } from "node:stream/consumers";
import { create } from "axios";

const PATH_PREFIX = "/relay/";
const JSON_HEADERS = { "content-type": "application/json" };
const http = create({ headers: JSON_HEADERS, responseType: "text", maxRedirects: 0, validateStatus: null });

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => Promise<void>;

/** Proxies POST requests to `endpoint`, or to a suffix of its dataset list. Any other target gets status 403. */
export function createRelay(endpoint: string): Middleware {
  const { protocol, host, pathname, search } = new URL(endpoint);
  const basePath = pathname.slice(0, pathname.lastIndexOf("/") + 1);
  const datasets = pathname.slice(basePath.length).split(",");
  const allowedTargets = datasets.map((_, index) => host + basePath + datasets.slice(index).join(",") + search);

  return async (request, response, next) => {
    if (!request.url?.startsWith(PATH_PREFIX)) return next();
    const target = allowedTargets.find((allowedTarget) => PATH_PREFIX + allowedTarget === request.url);
    if (request.method !== "POST" || !target) return void response.writeHead(403).end();
    try {
      const { status, data } = await http.post<string>(`${protocol}//${target}`, await text(request));
      response.writeHead(status, JSON_HEADERS).end(data);
    } catch {
      response.writeHead(502).end();
    }
  };
}
