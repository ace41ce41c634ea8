export const MAX_NAME_LENGTH = 60;
export const MAX_WAYPOINTS = 500;
export const MAX_BULK_POINTS = 100;
export const MAX_POINTS_PER_CALL = 100;
export const MAX_PASTE_LENGTH = 1_000_000;
export const MAX_FILE_BYTES = 100_000_000;
export const MAX_TRACK_POINTS = 200_000;

/** Android writes a larger value without complaint, and can then never read it. */
export const MAX_ROW_BYTES = 2_000_000;

/** What a row has left for a route's encoded track. It holds the most points at up to 1.8 km apart. */
export const MAX_TRACK_LENGTH = 1_810_000;
