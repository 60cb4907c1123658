import L from 'leaflet';
import { colors } from '../../../src/styles/colors';

const SEA = '#CFE4EE';
const LAND = '#F3EFE4';
const ABROAD = '#E4E5E0';
const LINE = '#D9D1BB';
// Closer in, the outlines are too coarse to say which side of a shore a pin is on.
const LAST_OUTLINE_ZOOM = 11;
const RING_METRES = [100, 250, 500, 1000, 2000, 5000];

const DottedPaper = L.GridLayer.extend({
  createTile: () => {
    const tile = document.createElement('div');
    tile.style.background = `radial-gradient(${LINE} 1px, ${LAND} 1.5px) 0 0 / 16px 16px`;
    return tile;
  },
});

/** Countries and sea from afar, and dotted paper close up, where we have no streets to draw. */
export const drawGround = (map, borders) => {
  const outlines = L.layerGroup(
    [false, true].map(isHome =>
      L.geoJSON(borders, {
        interactive: false,
        filter: ({ properties }) => (properties.name === 'Bulgaria') === isHome,
        style: {
          color: isHome ? colors.brandLight : colors.surface,
          fillColor: isHome ? LAND : ABROAD,
          fillOpacity: 1,
          weight: 2,
        },
      }),
    ),
  );
  const showOutlines = () => {
    const isFar = map.getZoom() <= LAST_OUTLINE_ZOOM;
    map.getContainer().style.background = isFar ? SEA : LAND;
    return isFar ? outlines.addTo(map) : outlines.remove();
  };
  map.on('zoomend', showOutlines);
  showOutlines();
  new DottedPaper({ minZoom: LAST_OUTLINE_ZOOM + 1 }).addTo(map);
};

/** Rings that give a sense of distance from a point. */
export const ringsAround = point =>
  L.layerGroup(
    RING_METRES.map(radius =>
      L.circle(point, {
        radius,
        interactive: false,
        color: colors.surface,
        weight: 3,
        fillOpacity: 0.07,
      }),
    ),
  );
