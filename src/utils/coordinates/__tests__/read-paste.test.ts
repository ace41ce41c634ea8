import * as fc from "fast-check";
import { readPaste, withFixes, swapPairs } from "../read-paste";

const readPairs = (text) => readPaste(text).points.map(({ lat, lon }) => [lat, lon]);

const formatDecimal = (degrees) => degrees.toFixed(5);
const formatDecimalComma = (degrees) => formatDecimal(degrees).replace(".", ",");
const getHemisphere = (degrees, letters) => letters[degrees < 0 ? 1 : 0];

function formatDms(degrees, letters) {
  const milliseconds = Math.round(Math.abs(degrees) * 3_600_000);
  const minutes = Math.floor(milliseconds / 60_000);
  return `${Math.floor(minutes / 60)}°${minutes % 60}'${(milliseconds % 60_000) / 1000}"${getHemisphere(degrees, letters)}`;
}

function formatDecimalMinutes(degrees, letters) {
  const magnitude = Math.abs(degrees);
  return `${getHemisphere(degrees, letters)} ${Math.floor(magnitude)}° ${((magnitude % 1) * 60).toFixed(4)}`;
}

/** Each template's `{lat}` and `{lon}` are filled in by its formatter. */
const FORMATS = [
  ...[
    "{lat}, {lon}",
    "{lat},{lon}",
    "{lat} {lon}",
    "{lat};{lon}",
    "{lat}\t{lon}",
    "({lat}, {lon})",
    "[{lat}, {lon}]",
    '"{lat}","{lon}"',
    "Hut, {lat}, {lon}",
    "{lat}, {lon} Hut",
    "17\t{lat}\t{lon}\t1234.5",
    "lon: {lon}, lat: {lat}",
    "POINT({lon} {lat})",
    "geo:{lat},{lon}",
    "https://www.google.com/maps/@{lat},{lon},14z",
    "https://maps.apple.com/?ll={lat},{lon}",
    "https://www.openstreetmap.org/#map=14/{lat}/{lon}",
    "Survey\nLongitude,Latitude\n{lon},{lat}",
  ].map((template) => [template, "decimal points", formatDecimal]),
  ...["{lat};{lon}", "{lat} {lon}", "{lat}\t{lon}"].map((template) => [template, "decimal commas", formatDecimalComma]),
  ...["{lat} {lon}", "{lon}, {lat}"].map((template) => [template, "degrees, minutes and seconds", formatDms]),
  ["{lat} {lon}", "decimal minutes", formatDecimalMinutes],
  ["{lat},\u00a0{lon}", "typographic minus signs", (degrees) => formatDecimal(degrees).replace("-", "−")],
  [
    "{lat}, {lon}",
    "compass letters",
    (degrees, letters) => `${formatDecimal(Math.abs(degrees))}° ${getHemisphere(degrees, letters)}`,
  ],
];

const createDegreesArbitrary = (limit) =>
  fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);

describe("properties", () => {
  test.each(FORMATS)("any point written as %j with %s is read back", (template, _notation, format) => {
    fc.assert(
      fc.property(createDegreesArbitrary(90), createDegreesArbitrary(180), (lat, lon) => {
        const text = template.replace("{lat}", format(lat, "NS")).replace("{lon}", format(lon, "EW"));
        expect(readPairs(text)).toEqual([[expect.closeTo(lat, 6), expect.closeTo(lon, 6)]]);
      }),
    );
  });

  test("arbitrary text never throws and never gives an out-of-range point", () => {
    const token = fc.oneof(
      fc.string({ unit: "binary", maxLength: 3 }),
      fc.constantFrom(..."\n\t ,;.-°'\"NSEW%(", "46.5", "181", "8,25", "lat", "lon", "geo:", "1e999", "POINT("),
    );
    fc.assert(
      fc.property(fc.array(token, { maxLength: 30, size: "max" }), (tokens) => {
        const pairs = readPairs(tokens.join(""));
        expect(pairs.filter(([lat, lon]) => !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180))).toEqual([]);
      }),
      { numRuns: 3000 },
    );
  });
});

describe("invalid lines", () => {
  test.each([
    ["hello", "noPair"],
    ["Total, 78.97, -56.06", "summaryRow"],
    ["95.5, 200.5", "latRange"],
    ["46.5, 200.5", "lonRange"],
    ["46,5, 8,25", "decimalCommas"],
    ["12 46 8", "unclear"],
    ["1.01\t46.51234\t8.25123", "unclear"],
    ["13.52, 71.97 W (Cusco)", "compass"],
    ["46.51,8.25 46.52,8.26", "multiplePoints"],
    ["LineString (8.25 46.51, 8.26 46.52)", "multiplePoints"],
    ["<coordinates>8.25,46.51,0 8.26,46.52,0</coordinates>", "multiplePoints"],
    ["https://www.google.com/maps/dir/46.1,7.1/46.9,8.9/@46.5,8.0,9z", "link"],
    ["2600123.5, 1200456.5", "projected"],
    ["46°61'00\"N 8°15'00\"E", "minutes"],
    ["46.5 N, 8.25 N", "compass"],
    ["https://maps.app.goo.gl/abc123", "link"],
  ])("%j is flagged as %s", (text, problem) => {
    expect(readPaste(text)).toMatchObject({ points: [], invalidLines: [{ lineNo: 1, problem }] });
  });

  test.each([
    ["46,5, 8,25", [46.5, 8.25]],
    ["138.72, 35.36", [35.36, 138.72]],
  ])("the suggested fix for %j reads as %j", (text, expectedPair) => {
    expect(readPairs(withFixes(text, readPaste(text).invalidLines))).toEqual([expectedPair]);
  });

  test("a row with an empty latitude cell is not read from its other columns", () => {
    const { invalidLines } = readPaste("A;46.1;8.1;50.5\nB;;8.2;51.5\nC;46.3;8.3;52.5\nD;46.4;8.4;53.5");
    expect(invalidLines).toMatchObject([{ lineNo: 2 }]);
  });
});

describe("tables and GIS text", () => {
  test.each([
    [
      "degree, minute and second columns",
      "Lat Deg\tLat Min\tLat Sec\tLon Deg\tLon Min\tLon Sec\n-13\t30\t0\t-72\t15\t0",
    ],
    ["merged headings", "Latitude\t\t\t\tLongitude\t\t\t\n13\t30\t0\tS\t72\t15\t0\tW"],
    ["hemisphere columns at the end", "Lat\tLon\tN/S\tE/W\n13.5\t72.25\tS\tW"],
    ["hemisphere columns in front", "GPSLatitudeRef,GPSLatitude,GPSLongitudeRef,GPSLongitude\nS,13.5,W,72.25"],
    ["the headings xcoord and ycoord", "xcoord\tycoord\n-72.25\t-13.5"],
    ["the headings E and N", "E\tN\n-72.25\t-13.5"],
    ["space-separated East and North", "East North\n-72.25 -13.5"],
    ["East and North with a unit", "East (WGS84)\tNorth (WGS84)\n-72.25\t-13.5"],
    ["precise degrees under Easting and Northing", "Easting\tNorthing\n-72.250000\t-13.500000"],
    ["German headings", "Länge;Breite\n-72,25;-13,5"],
    ["grouped thousands before the coordinates", "Peak\t6,271\t20,574\t13°30′00″S 72°15′00″W"],
    ["a one-point MultiPoint", "MultiPoint ((-72.25 -13.5))"],
    ["KML over several lines", "<coordinates>\n-72.25,-13.5,0\n</coordinates>"],
  ])("reads %s", (_description, text) => {
    expect(readPairs(text)).toEqual([[-13.5, -72.25]]);
  });

  test.each(["North East corner", "North gate\t\t\tlost, east wall rebuilt"])("%j is not a header", (line) => {
    expect(readPairs(`46.51, 8.25\n${line}\n46.53, 8.27`)).toHaveLength(2);
  });

  test("a site grid is not read as degrees", () => {
    expect(readPaste("Pt\tNorthing\tEasting\n1\t50.000\t100.000")).toMatchObject({
      points: [],
      invalidLines: [{ lineNo: 2, problem: "projected" }],
    });
  });

  test("a point number column takes precedence over a code column as the name", () => {
    expect(readPaste("Pt\tLat\tLon\tCode\n1001\t46.51\t8.25\tIP").points[0].name).toBe("1001");
  });

  test("a line break in a quoted cell starts no new row", () => {
    const { points } = readPaste('A\t46.51\t8.25\t"bolt in wall\nnorth side"\nB\t46.52\t8.26\tok');
    expect(points.map(({ lineNo }) => lineNo)).toEqual([1, 2]);
  });

  test("ditto marks do not join rows", () => {
    expect(readPairs('A;46.51;8.25;"\nB;46.52;8.26;"')).toHaveLength(2);
  });
});

describe("lists", () => {
  test("a list is reported as longitude-first when swapping would make every line valid", () => {
    expect(readPaste("-87.63, 41.88\n-90.20, 38.63").isProbablyLonFirst).toBe(true);
  });

  test("one out-of-range latitude in a long list does not suggest a swap", () => {
    expect(readPaste(`${"46.5, 8.25\n".repeat(80)}146.5, 8.25`).isProbablyLonFirst).toBe(false);
  });

  test("swapping includes a line that has a decimal comma fix", () => {
    expect(swapPairs("8.25, 46.51\n8,26, 46,52")).toBe("46.51, 8.25\n46.52, 8.26");
  });

  test("line numbers count the title, the header and empty rows", () => {
    expect(readPaste("Site 4\r\nNAME;LAT;LON\r\n;;\r\nHut;46,5;8,25\r\n")).toMatchObject({
      points: [{ name: "Hut", lat: 46.5, lon: 8.25, lineNo: 4 }],
      invalidLines: [],
    });
  });

  test("only the first 100 pairs are kept", () => {
    const { points, overLimit } = readPaste("46.5, 8.25\n".repeat(103));
    expect([points.length, overLimit]).toEqual([100, 3]);
  });

  test("swapping exchanges the pair and keeps the other columns", () => {
    expect(swapPairs("Hut\t8.25\t46.5\tnote")).toBe("Hut\t46.5\t8.25\tnote");
  });

  test("text over 1 MB is rejected with the limit", () => {
    expect(readPaste("1".repeat(1_000_001)).error).toContain("1 MB");
  });
});
