import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

/** Serves `handler` on a free loopback port. */
export async function startHttpServer(handler) {
  const server = createServer(handler).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

export function sendJson(response, status, body) {
  response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(body));
}

/**
 * Starts a server with Open Topo Data's protocol and limits. `handlers[index]` replaces the response to the request
 * with that index, and a request within `minIntervalMs` of the previous one gets status 429.
 */
export async function startElevationServer() {
  const state = { requests: [], handlers: [], minIntervalMs: 0, getElevation: () => 1500 };
  let previousRequestTime = -Infinity;

  const { origin, close } = await startHttpServer(async (request, response) => {
    const intervalMs = Date.now() - previousRequestTime;
    previousRequestTime = Date.now();
    const body = await json(request);
    const locations = body.locations.split("|").map((pair) => pair.split(",").map(Number));
    const handler = state.handlers[state.requests.length];
    state.requests.push({ method: request.method, url: request.url, body, locations });

    if (handler) return handler(response);
    if (intervalMs < state.minIntervalMs) return response.writeHead(429).end();
    if (locations.length > 100)
      return sendJson(response, 400, { status: "INVALID_REQUEST", error: "Too many locations" });
    const dataset = request.url.split("/").at(-1).split(",")[0];
    const results = locations.map(([lat, lng]) => ({
      dataset,
      elevation: state.getElevation({ lat, lon: lng }, dataset),
      location: { lat, lng },
    }));
    sendJson(response, 200, { status: "OK", results });
  });
  return Object.assign(state, { endpoint: `${origin}/v1/srtm30m,mapzen,etopo1`, close });
}
