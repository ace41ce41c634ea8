import type { Draft, Route, RouteCard, RouteContent } from "@/data/route";
import { heightAt } from "./along";
import { groundFor, groundLine, groundSamples } from "./ground";
import { measureRoute } from "./measure";

const OUTLINE_STEPS = 40;

export function toRoute(
  { id, source, createdAt, waypoints, ground }: RouteContent,
  name: string,
  updatedAt: string,
): Route {
  const profile = measureRoute(waypoints);
  return {
    id,
    name,
    source,
    createdAt,
    updatedAt,
    ...profile.totals,
    waypoints: waypoints.map((waypoint, order) => ({ ...waypoint, routeId: id, order })),
    ground: groundFor(groundSamples(waypoints, profile), ground),
  };
}

export function toDraft({ id, name, source, createdAt, updatedAt, waypoints, ground }: Route): Draft {
  const plain = waypoints.map(({ routeId: _routeId, order: _order, ...waypoint }) => waypoint);
  return { id, name, source, createdAt, waypoints: plain, ground, savedAt: updatedAt, unsaved: false };
}

export function toCard({
  id,
  name,
  createdAt,
  updatedAt,
  totalDistanceM,
  ascentM,
  descentM,
  waypoints,
  ground,
}: Route): RouteCard {
  const profile = measureRoute(waypoints);
  const samples = groundSamples(waypoints, profile);
  const line = samples.length > 0 ? groundLine(profile, samples, ground) : profile;
  const heights = Array.from({ length: OUTLINE_STEPS + 1 }, (_, i) =>
    heightAt(line, (totalDistanceM * i) / OUTLINE_STEPS),
  );
  const outline = heights.filter((height) => height !== null).map(Math.round);
  return {
    id,
    name,
    createdAt,
    updatedAt,
    totalDistanceM,
    ascentM,
    descentM,
    missingHeights: profile.missingHeights,
    outline,
  };
}
