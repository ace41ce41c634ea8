import { ADDRESS_SCHEMAS } from "../address";

test.each(["http://example.org/v1/dem", "example.org/v1/dem", "https://", "https://exa mple.org"])(
  "rejects the elevation URL %j",
  (url) => {
    expect(ADDRESS_SCHEMAS.elevationUrl.safeParse(url).success).toBe(false);
  },
);

test("normalizes whitespace, scheme case and a trailing slash", () => {
  expect(ADDRESS_SCHEMAS.elevationUrl.parse(" HTTPS://example.org/v1/dem/ ")).toBe("https://example.org/v1/dem");
});

test("rejects a tile URL without placeholders", () => {
  expect(ADDRESS_SCHEMAS.overlayUrl.safeParse("https://example.org/{z}/{x}.png").error.issues[0].message).toContain(
    "{y}",
  );
});
