const RADIANS = Math.PI / 180;

const mercatorOf = lat => Math.asinh(Math.tan(lat * RADIANS)) / RADIANS;

/** Converts between positions and `{x, y}` points, which are measured from the camera's centre. */
export const createProjection = camera => {
  const scale = (256 * 2 ** camera.zoom) / 360;
  const centre = mercatorOf(camera.lat);
  return {
    pointOf: ({ lat, lng }) => ({
      x: (lng - camera.lng) * scale,
      y: (centre - mercatorOf(lat)) * scale,
    }),
    positionOf: ({ x, y }) => ({
      lat: Math.atan(Math.sinh((centre - y / scale) * RADIANS)) / RADIANS,
      lng: camera.lng + x / scale,
    }),
  };
};

/** West, south, east and north of a view, with `margin` points around it. */
export const boundsOf = (camera, { width, height }, margin = 0) =>
  [-1, 1].flatMap(side => {
    const { lat, lng } = createProjection(camera).positionOf({
      x: side * (width / 2 + margin),
      y: -side * (height / 2 + margin),
    });
    return [lng, lat];
  });

export const isWithin = ([west, south, east, north], { lat, lng }) =>
  lng >= west && lng <= east && lat >= south && lat <= north;

/** The camera, drawn back until `place` is within `reach` points of its centre. */
export const cameraShowing = (camera, place, reach) => {
  const { x, y } = createProjection(camera).pointOf(place);
  return {
    ...camera,
    zoom:
      camera.zoom - Math.max(0, Math.ceil(Math.log2(Math.hypot(x, y) / reach))),
  };
};
