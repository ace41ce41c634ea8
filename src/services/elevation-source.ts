import type { Point } from "@/data/geo";
import type { LookupFailure } from "@/data/reading";

export interface ElevationSource {
  /** What a reading names as its source. */
  name: string;
  /** One height in metres per point, in order, for up to 100 points. Rejects with an `ElevationError`. */
  getElevations(points: Point[]): Promise<(number | null)[]>;
  /** Resolves once a call would be sent without waiting, so that a batch can be chosen at the last moment. */
  whenFree(): Promise<void>;
}

export class ElevationError extends Error {
  constructor(readonly reason: LookupFailure) {
    super(`Elevation lookup failed: ${reason}`);
  }
}
