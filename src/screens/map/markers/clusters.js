import Supercluster from 'supercluster';

const LEAST_ZOOM = 5;
const MOST_ZOOM = 18;

/** Groups placed pharmacies. A group is `{lat, lng, pharmacy}` or `{lat, lng, count, clusterId}`. */
export const createClusters = pharmacies => {
  const index = new Supercluster({
    radius: 60,
    extent: 256,
    // With no JIT, small leaves build a third sooner than the default 64.
    nodeSize: 8,
    minZoom: LEAST_ZOOM,
    maxZoom: MOST_ZOOM,
  }).load(
    pharmacies
      .filter(pharmacy => !pharmacy.approximate)
      .map(pharmacy => ({
        type: 'Feature',
        properties: { pharmacy },
        geometry: { type: 'Point', coordinates: [pharmacy.lng, pharmacy.lat] },
      })),
  );

  const within = (bounds, zoom, most) => {
    const features = index.getClusters(bounds, Math.min(zoom, MOST_ZOOM));
    return features.length > most && zoom > LEAST_ZOOM
      ? within(bounds, zoom - 1, most)
      : features.map(({ geometry: { coordinates }, properties }) => ({
          lng: coordinates[0],
          lat: coordinates[1],
          pharmacy: properties.pharmacy,
          count: properties.point_count,
          clusterId: properties.cluster_id,
        }));
  };

  return {
    /** At most `most` groups. A crowded view gets coarser ones, rather than losing any. */
    within,
    /** The zoom at which a cluster comes apart. Null for pharmacies in one building, which never do. */
    partingZoom: clusterId => {
      const zoom = index.getClusterExpansionZoom(clusterId);
      return zoom <= MOST_ZOOM ? zoom : null;
    },
    membersOf: clusterId =>
      index
        .getLeaves(clusterId, Infinity)
        .map(leaf => leaf.properties.pharmacy),
  };
};
