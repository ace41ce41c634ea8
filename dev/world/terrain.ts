import { distanceBetween } from "@/utils/geo/sphere";
import { PINS, RANGES } from "./landforms";
import { ease, mix, noise } from "./noise";
import { distanceToEdge, inlandness } from "./shore";

const ALL_RANGES = Object.values(RANGES);
const METRES_PER_DEGREE = 111_000;

/** Sharp crests and broad valleys, 0…1, from 50 km across down to a few hundred metres. */
function ridges(lat: number, lon: number): number {
  const bentLat = lat + 0.018 * noise(lat, lon, 1310);
  const bentLon = lon + 0.022 * noise(lat, lon, 1190);
  let sum = 0;
  let carried = 1;
  for (
    let octave = 0, cells = 610, weight = 0.4;
    octave < 8;
    octave++, cells = cells * 2 + 37, weight *= octave < 4 ? 0.72 : 0.46
  ) {
    const crest = (1 - Math.abs(noise(bentLat, bentLon, cells))) ** 2;
    sum += crest * carried * weight;
    carried = Math.min(1, 0.4 + crest * carried * 1.1);
  }
  return sum;
}

function land(lat: number, lon: number): number {
  const relief = ridges(lat, lon);
  const upland = (0.55 + 0.35 * noise(lat, lon, 23) + 0.2 * noise(lat, lon, 97)) ** 2;
  let range = lat < -66 ? 2600 * ease(Math.min(1, (-66 - lat) / 12)) : 0;
  for (const each of ALL_RANGES) {
    const closeness = 1 - distanceToEdge(lat, lon, each) / each[4];
    if (closeness > 0) range = Math.max(range, ease(closeness) * mix(each[5], each[6], relief));
  }
  return 15 + upland * (250 + 750 * relief) + range;
}

const seaFloor = (lat: number, lon: number): number =>
  -3700 +
  1300 * noise(lat, lon, 19) +
  500 * noise(lat, lon, 83) +
  160 * noise(lat, lon, 410) +
  30 * noise(lat, lon, 2900);

/** The sample world's height in metres. It is continuous, and the readings, the base map and the overlay all come from it. */
export function sampleHeight(lat: number, lon: number): number {
  const inland = inlandness(lat, lon);
  let height = inland > 0 ? land(lat, lon) * inland * (2 - inland) : seaFloor(lat, lon) * ease(-inland);

  for (const pin of PINS) {
    if (Math.abs(lat - pin.lat) * METRES_PER_DEGREE > pin.radiusM) continue;
    const closeness = 1 - distanceBetween(pin, { lat, lon }) / pin.radiusM;
    if (closeness <= 0) continue;
    const pull =
      pin.shape === "summit"
        ? closeness ** (1.8 + 3 * Math.abs(noise(lat, lon, 5100)) + Math.abs(noise(lat, lon, 13_000)))
        : ease(Math.min(1, closeness * 1.1));
    // A basin on land leaves the sea beside it alone.
    height = mix(height, pin.elevationM, pull * (pin.elevationM < -1000 ? 1 : Math.max(0, Math.min(1, inland * 8))));
  }
  return height;
}
