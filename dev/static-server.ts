import { execSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";

/** Builds the production web bundle and serves it on a free loopback port until the process exits. Returns its URL. */
export async function serveWebBuild(): Promise<string> {
  execSync("npm run -s build:web", { stdio: "pipe" });
  const server = createServer(sirv("dev/dist", { maxAge: 3600 }))
    .listen(0, "127.0.0.1")
    .unref();
  await once(server, "listening");
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
