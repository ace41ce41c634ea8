import * as fc from "fast-check";
import { finishNow } from "@/utils/work";
import { buildGarminGpx, generateRecording } from "../../../../test/support/gpx-builder";
import { readPath, readPathWhole } from "../read-path";

const INSERTIONS = [
  ...["", "<", ">", "&", '"', "'", "/", " ", "&amp;", "&#49;", "<!--", "-->", "<![CDATA[", "]]>", "<?pi ", "?>"],
  ...["<!-- </trkpt> -->", "<![CDATA[</trkpt>]]>", '<![CDATA[<trkpt lat="1" lon="2"/>]]>', "<a>", "</a>", "<a/>"],
  ...['<a b="1" b="2"/>', "<a b=1/>", "<1a/>", "<ele>5</ele>", "<x:ele>6</x:ele>", "<extensions>", "</extensions>"],
  ...[
    '<trkpt lat="1" lon="2"/>',
    '<trkpt lat="1" lon="2">',
    "</trkpt>",
    "</trkseg><trkseg>",
    '<rtept lat="1" lon="2"/>',
  ],
];

/** Mutated copies of `text`. Half of the mutations are at a tag boundary, where the result is often well-formed. */
function createMutatedTextArbitrary(text) {
  const tagIndexes = Array.from(text.matchAll(/</g), ({ index }) => index);
  const mutation = fc.record({
    index: fc.oneof(fc.nat(text.length), fc.constantFrom(...tagIndexes)),
    deleteCount: fc.constantFrom(0, 0, 0, 1, 12),
    insertion: fc.constantFrom(...INSERTIONS),
  });
  const applyMutation = (current, { index, deleteCount, insertion }) =>
    current.slice(0, index) + insertion + current.slice(index + deleteCount);
  return fc
    .array(mutation, { minLength: 1, maxLength: 3 })
    .map((mutations) => [...mutations].sort((a, b) => b.index - a.index).reduce(applyMutation, text));
}

test.each([
  ["one chunk", 4, 4000],
  ["several chunks", 300, 60],
])("chunked parsing equals a validated whole-file parse for mutated files of %s", (_size, pointCount, numRuns) => {
  fc.assert(
    fc.property(createMutatedTextArbitrary(buildGarminGpx(generateRecording(pointCount))), (text) => {
      expect(finishNow(readPath(text))).toEqual(readPathWhole(text));
    }),
    { numRuns },
  );
});
