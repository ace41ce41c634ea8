import { create, isAxiosError } from "axios";
import { z } from "zod";
import type { Point } from "@/data/geo";
import type { LookupFailure } from "@/data/reading";
import { ElevationError, type ElevationSource } from "@/services/elevation-source";
import { pointKey } from "@/utils/geo/point-key";
import { createTurns } from "@/utils/in-turn";
import { wait } from "@/utils/wait";

const LOWEST_M = -11_100;
const HIGHEST_M = 8_900;

// The last part of the path lists the datasets, which the service tries in order.
const DATASETS = /[^/?]+(?=$|\?)/;

const http = create();

const replySchema = z.object({
  status: z.literal("OK"),
  results: z.array(
    z.object({
      dataset: z.string().optional(),
      elevation: z
        .number()
        .transform((metres) => (metres < LOWEST_M || metres > HIGHEST_M ? null : metres))
        .nullable(),
    }),
  ),
});

type Answer = z.infer<typeof replySchema>["results"][number];

interface Timing {
  timeoutMs?: number;
  /** The public host allows one call a second. */
  spacingMs?: number;
}

function failureOf(error: unknown): LookupFailure {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  if (!status) return "unreachable";
  return status === 429 ? "busy" : "bad-reply";
}

/** The elevation source for a server that speaks Open Topo Data's protocol. */
export function openTopoData(
  endpoint: string,
  { timeoutMs = 10_000, spacingMs = 1_100 }: Timing = {},
): ElevationSource {
  const inTurn = createTurns();
  const datasets = DATASETS.exec(endpoint)?.[0].split(",") ?? [];
  let freeAt = 0;

  async function whenFree(): Promise<void> {
    const left = freeAt - performance.now();
    if (left > 0) await wait(left);
  }

  async function post(url: string, points: Point[]): Promise<unknown> {
    await whenFree();
    // On Android, axios reports its own timeout as a network error, so a signal tells the two apart.
    const limit = new AbortController();
    const timer = setTimeout(() => limit.abort(), timeoutMs);
    try {
      return (await http.post(url, { locations: points.map(pointKey).join("|") }, { signal: limit.signal })).data;
    } catch (error) {
      throw new ElevationError(limit.signal.aborted ? "timeout" : failureOf(error));
    } finally {
      clearTimeout(timer);
      // Counted from the reply, since a slow handshake can bring two calls closer at the server than they were here.
      freeAt = performance.now() + spacingMs;
    }
  }

  async function ask(url: string, points: Point[]): Promise<Answer[]> {
    const reply = replySchema.safeParse(await inTurn(() => post(url, points)));
    if (reply.data?.results.length !== points.length) throw new ElevationError("bad-reply");
    return reply.data.results;
  }

  async function getElevations(points: Point[]): Promise<(number | null)[]> {
    const answers = await ask(endpoint, points);
    const heights = answers.map(({ elevation }) => elevation);

    // A land dataset reads 0 over coastal sea, where a later one may know the depth.
    for (const [position, name] of datasets.slice(0, -1).entries()) {
      const zeros = answers.flatMap(({ dataset, elevation }, i) => (dataset === name && elevation === 0 ? [i] : []));
      if (zeros.length === 0) continue;
      const later = endpoint.replace(DATASETS, datasets.slice(position + 1).join(","));
      const depths = await ask(
        later,
        zeros.map((i) => points[i]),
      );
      for (const [i, { elevation }] of depths.entries())
        if (elevation !== null && elevation < 0) heights[zeros[i]] = elevation;
    }
    return heights;
  }

  const { hostname } = new URL(endpoint);
  return { name: hostname === "api.opentopodata.org" ? "Open Topo Data" : hostname, getElevations, whenFree };
}
