import seedrandom from 'seedrandom';
import { createClusters } from './clusters';
import { layOutMarkers } from './layOutMarkers';

const CENTRE = { lat: 42.7, lng: 25 };

const scatter = count => {
  const random = seedrandom('markers');
  const offset = () => (random() * 2 - 1) ** 3;
  return Array.from({ length: count }, (_, id) => ({
    id,
    name: 'Липа',
    isTown: true,
    lat: CENTRE.lat + offset(),
    lng: CENTRE.lng + offset(),
  }));
};

test.each([4000, 40000])(
  '%i pharmacies never make more than 150 markers, on a phone or a tablet',
  count => {
    const pharmacies = scatter(count);
    const scene = {
      clusters: createClusters(pharmacies),
      towns: scatter(500),
      featured: pharmacies[0],
      position: CENTRE,
    };
    const markersAt = (zoom, width) =>
      layOutMarkers({
        ...scene,
        camera: { ...CENTRE, zoom },
        size: { width, height: width * 1.5 },
      });

    for (let zoom = 2; zoom <= 21; zoom += 0.5) {
      expect(markersAt(zoom, 390).length).toBeLessThanOrEqual(150);
      expect(markersAt(zoom, 1400).length).toBeLessThanOrEqual(150);
    }
    const shown = markersAt(9, 1400).reduce(
      (sum, marker) => sum + (marker.count ?? (marker.kind === 'pin' ? 1 : 0)),
      0,
    );
    expect(shown).toBe(count);
  },
);

test('pharmacies in one building stay a cluster, and an unplaced shop gets no pin', () => {
  const clusters = createClusters([
    CENTRE,
    CENTRE,
    { ...CENTRE, approximate: true },
  ]);
  const groups = clusters.within([24, 42, 26, 43], 21, 150);
  expect(groups.map(({ count }) => count)).toEqual([2]);
  expect(clusters.partingZoom(groups[0].clusterId)).toBeNull();
});
