import type { Fix } from "@/data/geo";
import type { Profile } from "@/data/route";
import { distanceBetween, EARTH_RADIUS_M, pointBetween } from "../geo/sphere";
import { pointOf } from "../route/along";

const ON_ROUTE_M = 75;
/** The way back is seldom recorded exactly on the way out. */
const SAME_PATH_M = 25;
const SAME_PASS_M = 100;

export interface Whereabouts {
  offRouteM: number;
  /** How far along the route each of its passes by the user is. Empty when they are off it. */
  passesM: number[];
}

/** How far along a step its nearest place to a third point lies, given the three sides of their triangle on the sphere. */
function footAlong(stepM: number, startAwayM: number, endAwayM: number): number {
  const haversine = (metres: number): number => Math.sin(metres / EARTH_RADIUS_M / 2) ** 2;
  const [step, start, end] = [haversine(stepM), haversine(startAwayM), haversine(endAwayM)];
  return (
    EARTH_RADIUS_M *
    Math.atan2(2 * (start + step - end - 2 * start * step), (1 - 2 * start) * Math.sin(stepM / EARTH_RADIUS_M))
  );
}

export function findWhereabouts(profile: Profile, fix: Fix): Whereabouts {
  const { distanceM } = profile;
  const pointsAwayM = Array.from(distanceM, (_, i) => distanceBetween(fix, pointOf(profile, i)));
  const nearest = pointsAwayM.map((awayM, i) => {
    const stepM = distanceM[i + 1] - distanceM[i];
    const footM = stepM > 0 ? footAlong(stepM, awayM, pointsAwayM[i + 1]) : 0;
    if (footM <= 0 || footM >= stepM) return { atM: distanceM[i], awayM };
    return {
      atM: distanceM[i] + footM,
      awayM: distanceBetween(fix, pointBetween(pointOf(profile, i), pointOf(profile, i + 1), footM / stepM)),
    };
  });
  const offRouteM = nearest.reduce((least, { awayM }) => Math.min(least, awayM), Infinity);
  if (offRouteM > ON_ROUTE_M) return { offRouteM, passesM: [] };

  const passes: typeof nearest = [];
  nearest
    .filter(({ awayM }) => awayM <= offRouteM + SAME_PATH_M)
    .forEach((place, i, close) => {
      if (i === 0 || place.atM - close[i - 1].atM > SAME_PASS_M) passes.push(place);
      else if (place.awayM < passes[passes.length - 1].awayM) passes[passes.length - 1] = place;
    });
  return { offRouteM, passesM: passes.map(({ atM }) => atM) };
}
