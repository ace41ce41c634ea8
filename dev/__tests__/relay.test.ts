/** @jest-environment node */
import { create } from "axios";
import { startElevationServer, startHttpServer } from "../../test/support/elevation-server";
import { createRelay } from "../relay";

let upstream;
let relay;

beforeEach(async () => {
  upstream = await startElevationServer();
  const handleRequest = createRelay(upstream.endpoint);
  relay = await startHttpServer((request, response) => handleRequest(request, response, () => response.end()));
});

afterEach(() => {
  upstream.close();
  relay.close();
});

function postThroughRelay(targetUrl) {
  const url = `${relay.origin}/relay/${targetUrl.replace("http://", "")}`;
  return create({ validateStatus: null }).post(url, { locations: "46,8" });
}

test("forwards a request to the configured endpoint", async () => {
  const response = await postThroughRelay(upstream.endpoint);
  expect(response.data.results).toMatchObject([{ elevation: 1500 }]);
});

test("rejects another path on the configured host", async () => {
  const response = await postThroughRelay(upstream.endpoint.replace("/v1/", "/v2/"));
  expect(response.status).toBe(403);
});

test("rejects another host", async () => {
  const otherServer = await startElevationServer();
  const response = await postThroughRelay(otherServer.endpoint);
  otherServer.close();
  expect(response.status).toBe(403);
  expect(otherServer.requests).toEqual([]);
});
