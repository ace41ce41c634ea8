import { createRandom } from "./random";

export const METERS_PER_DEGREE = (6_371_000 * Math.PI) / 180;

export interface TestPoint {
  lat: number;
  lon: number;
  elevationM: number | null;
}

/** Builds points along a meridian, `spacingM` apart, one for each elevation. */
export function buildMeridianPoints(elevations: (number | null)[], spacingM = 100, startLat = 46): TestPoint[] {
  return elevations.map((elevationM, index) => ({
    lat: startLat + (index * spacingM) / METERS_PER_DEGREE,
    lon: 8,
    elevationM,
  }));
}

/** Generates a winding, hilly recording with points about 10 m apart. */
export function generateRecording(pointCount: number, seed = 1): TestPoint[] {
  const random = createRandom(seed);
  let [lat, lon, heading] = [46, 8, 0];
  return Array.from({ length: pointCount }, (_, index) => {
    heading += (random() - 0.5) * 0.5;
    lat += (10 * Math.cos(heading)) / METERS_PER_DEGREE;
    lon += (14 * Math.sin(heading)) / METERS_PER_DEGREE;
    const elevationM = 1200 + 180 * Math.sin(index / 300) + 8 * Math.sin(index / 23) + random();
    return { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)), elevationM: Number(elevationM.toFixed(1)) };
  });
}

export function formatPointElement({ lat, lon, elevationM }: TestPoint, tag = "trkpt", children = ""): string {
  const elevation = elevationM === null ? "" : `<ele>${elevationM}</ele>`;
  return `<${tag} lat="${lat}" lon="${lon}">${elevation}${children}</${tag}>`;
}

export function formatSegment(points: TestPoint[]): string {
  return `<trkseg>\n${points.map((point) => formatPointElement(point)).join("\n")}\n</trkseg>`;
}

export function wrapInGpx(content: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1" xmlns:ns3="urn:test:extensions">
${content}
</gpx>`;
}

export function buildGpx(points: TestPoint[], name = "Test track"): string {
  return wrapInGpx(`<trk><name>${name}</name>${formatSegment(points)}</trk>`);
}

/** Builds a file in the layout of a Garmin export: each point has a time, a heart rate and a cadence. */
export function buildGarminGpx(points: TestPoint[], name = "Test ride"): string {
  const elements = points.map((point, index) =>
    formatPointElement(
      point,
      "trkpt",
      `
        <time>${new Date(Date.UTC(2026, 5, 1, 8, 0, index)).toISOString()}</time>
        <extensions>
          <ns3:TrackPointExtension>
            <ns3:hr>${110 + (index % 60)}</ns3:hr>
            <ns3:cad>${70 + (index % 25)}</ns3:cad>
          </ns3:TrackPointExtension>
        </extensions>
      `,
    ),
  );
  return wrapInGpx(`<trk><name>${name}</name><trkseg>\n      ${elements.join("\n      ")}\n</trkseg></trk>`);
}
