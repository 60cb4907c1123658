export const CAPITAL = { lat: 42.6977, lng: 23.3219 };

// Longitude and latitude of a line drawn a few kilometres outside the border, so that no border village is left out.
const OUTLINE = `
  22.62,44.28 23.12,44.12 23.05,43.90 23.45,43.90 24.15,43.77 24.52,43.82 25.38,43.69 25.80,43.80
  26.10,44.03 27.05,44.21 27.45,44.09 27.98,44.04 28.25,43.82 28.68,43.79 28.68,43.33 28.10,43.20
  27.98,42.65 27.82,42.48 28.12,41.94 27.55,41.85 27.05,42.02 26.66,41.90 26.38,41.68 26.22,41.64
  26.24,41.28 25.28,41.18 24.74,41.29 24.45,41.46 23.65,41.30 22.86,41.28 22.88,41.75
  22.78,41.96 22.46,42.08 22.28,42.29 22.36,42.86 22.70,42.95 22.90,43.18 22.45,43.42
  22.29,43.80 22.34,44.06`
  .trim()
  .split(/\s+/)
  .map(corner => corner.split(',').map(Number));

/** True in Bulgaria and just across its border: a line going east from there crosses the outline an odd number of times. */
export const isInBulgaria = ({ lat, lng }) =>
  OUTLINE.filter(([fromLng, fromLat], at) => {
    const [toLng, toLat] = OUTLINE[(at + 1) % OUTLINE.length];
    return (
      fromLat > lat !== toLat > lat &&
      lng < fromLng + ((lat - fromLat) / (toLat - fromLat)) * (toLng - fromLng)
    );
  }).length %
    2 ===
  1;
