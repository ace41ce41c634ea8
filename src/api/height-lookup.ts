import type { QueryClient } from "@tanstack/react-query";
import { MAX_POINTS_PER_CALL } from "@/constants/limits";
import type { Point } from "@/data/geo";
import type { HeightResult, HeightResults, LookupFailure } from "@/data/reading";
import { ElevationError, type ElevationSource } from "@/services/elevation-source";
import type { CachedHeight } from "@/services/storage/height-cache";
import { pointKey, pointOfKey } from "@/utils/geo/point-key";

interface Options {
  /** Once aborted, whatever has not been sent never is, and the results lack those points. */
  signal?: AbortSignal;
  /** Waits behind whatever the user asked for. */
  background?: boolean;
  /** Called with each part of the results as it arrives. */
  onResults?: (results: HeightResults) => void;
}

/** Gives a result for each point, by its key. It never rejects: a failure is a result too. */
export type HeightLookup = (points: readonly Point[], options?: Options) => Promise<HeightResults>;

interface Request extends Options {
  waiting: Set<string>;
  results: HeightResults;
  cacheChecked: boolean;
  resolve: (results: HeightResults) => void;
}

interface Parts {
  source: ElevationSource;
  queryClient: QueryClient;
  isOnline: () => boolean;
  readCache: (keys: string[]) => Promise<Map<string, CachedHeight>>;
  writeCache: (heights: Record<string, CachedHeight>) => Promise<unknown>;
}

const reasonOf = (error: unknown): LookupFailure => (error instanceof ElevationError ? error.reason : "unreachable");

// A tap goes ahead of a long route, and both go ahead of background work.
const byUrgency = (a: Request, b: Request): number =>
  Number(a.background ?? false) - Number(b.background ?? false) || a.waiting.size - b.waiting.size;

/** The one way to a height: the cache first, then the source, one batch at a time and no point twice. */
export function createHeightLookup({ source, queryClient, isOnline, readCache, writeCache }: Parts): HeightLookup {
  const requests = new Set<Request>();
  let sending = false;

  const known = ([elevationM, fetchedAt]: CachedHeight): HeightResult => ({
    status: "ok",
    elevationM,
    fetchedAt,
    source: source.name,
  });
  const queued = (): Request[] => [...requests].filter(({ cacheChecked }) => cacheChecked);
  const waitingOn = (batch: string[]): Request[] =>
    queued().filter(({ waiting }) => batch.some((key) => waiting.has(key)));

  function close(request: Request): void {
    requests.delete(request);
    request.waiting.clear();
    request.resolve(request.results);
  }

  function deliver(request: Request, results: [string, HeightResult][]): void {
    const wanted = results.filter(([key]) => request.waiting.delete(key));
    for (const [key, result] of wanted) request.results.set(key, result);
    if (wanted.length > 0) request.onResults?.(new Map(wanted));
    if (request.waiting.size === 0) close(request);
  }

  function fail(request: Request, reason: LookupFailure): void {
    deliver(
      request,
      [...request.waiting].map((key) => [key, { status: "failed", reason }]),
    );
  }

  async function send(batch: string[]): Promise<void> {
    if (!isOnline()) throw new ElevationError("offline");
    const elevations = await queryClient.fetchQuery({
      queryKey: ["elevation-call", source.name, batch],
      queryFn: () => source.getElevations(batch.map(pointOfKey)),
      retry: (failures, error) => failures === 0 && reasonOf(error) === "timeout" && waitingOn(batch).length > 0,
      retryDelay: 0,
      staleTime: 0,
    });

    const fetchedAt = new Date().toISOString();
    const heights: Record<string, CachedHeight> = {};
    for (const [i, metres] of elevations.entries())
      if (metres !== null) heights[batch[i]] = [Math.round(metres) || 0, fetchedAt];
    await writeCache(heights);

    const results = batch.map((key): [string, HeightResult] => [
      key,
      key in heights ? known(heights[key]) : { status: "no-data" },
    ]);
    for (const request of [...requests]) deliver(request, results);
  }

  async function drain(): Promise<void> {
    sending = true;
    while (queued().length > 0) {
      await source.whenFree();
      const keys = queued()
        .sort(byUrgency)
        .flatMap(({ waiting }) => [...waiting]);
      const batch = [...new Set(keys)].slice(0, MAX_POINTS_PER_CALL);
      if (batch.length === 0) continue;
      await send(batch).catch((error: unknown) =>
        waitingOn(batch).forEach((request) => fail(request, reasonOf(error))),
      );
    }
    sending = false;
  }

  async function admit(request: Request): Promise<void> {
    const cached = await readCache([...request.waiting]);
    deliver(
      request,
      [...cached].map(([key, height]) => [key, known(height)]),
    );
    request.cacheChecked = true;
    if (!isOnline()) fail(request, "offline");
    else if (!sending) await drain();
  }

  return (points, options = {}) =>
    new Promise((resolve) => {
      const request: Request = {
        ...options,
        waiting: new Set(points.map(pointKey)),
        results: new Map(),
        cacheChecked: false,
        resolve,
      };
      // Listed before the cache is read, so that a call already under way serves it too.
      requests.add(request);
      options.signal?.addEventListener("abort", () => close(request));
      void admit(request);
    });
}
