import type { IncomingMessage, ServerResponse } from "node:http";
import { text } from "node:stream/consumers";

const PREFIX = "/relay/";

type Handler = (request: IncomingMessage, response: ServerResponse, next: () => void) => Promise<void>;

/** Passes the browser's elevation calls on to the endpoint, or to some of its datasets, and to nowhere else. */
export function relayTo(endpoint: string): Handler {
  const { protocol, host, pathname, search } = new URL(endpoint);
  const folder = pathname.slice(0, pathname.lastIndexOf("/") + 1);
  const datasets = pathname.slice(folder.length).split(",");
  const allowed = datasets.map((_, i) => host + folder + datasets.slice(i).join(",") + search);

  return async (request, response, next) => {
    if (!request.url?.startsWith(PREFIX)) return next();
    const target = allowed.find((address) => PREFIX + address === request.url);
    if (request.method !== "POST" || !target) return void response.writeHead(403).end();
    try {
      const headers = { "content-type": "application/json" };
      const reply = await fetch(`${protocol}//${target}`, {
        method: "POST",
        headers,
        body: await text(request),
        redirect: "error",
      });
      const body = await reply.text();
      response.writeHead(reply.status, headers).end(body);
    } catch {
      response.writeHead(502).end();
    }
  };
}
