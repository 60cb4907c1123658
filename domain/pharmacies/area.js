const CELL_DEGREES = 0.25;
const MARGIN_DEGREES = 0.05;

/** Everything this near a position lies in its `areaAround`. */
export const AREA_REACH_METRES = 3900;

/** A `bbox` that is the same for everyone in a grid cell of about 20 by 28 km, so it gives no position away. */
export const areaAround = ({ lat, lng }) => {
  const corner = [lng, lat].map(
    degrees => Math.floor(degrees / CELL_DEGREES) * CELL_DEGREES,
  );
  return [
    ...corner.map(degrees => degrees - MARGIN_DEGREES),
    ...corner.map(degrees => degrees + CELL_DEGREES + MARGIN_DEGREES),
  ]
    .map(degrees => degrees.toFixed(2))
    .join(',');
};
