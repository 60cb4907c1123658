export const MOST_PAGES = 5;
export const MOST_FILE_MB = 10;
export const MOST_FILE_BYTES = MOST_FILE_MB * 1024 * 1024;

/** The app shrinks a photo to this long edge before it is sent. */
export const LONG_EDGE_PX = 2000;

export const ANALYSIS_TIMEOUT_MS = 90000;
