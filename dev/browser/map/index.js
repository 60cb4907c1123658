import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import L from 'leaflet';
import { implementMap } from '../../../src/services/map';
import { drawGround } from './ground';
import LeafletMarker from './LeafletMarker';

const FILL = { position: 'absolute', inset: 0, zIndex: 0 };

const fetchBorders = () =>
  fetch('/borders.json')
    .then(response => response.json())
    .catch(() => null);

/** A map that needs no key and no tiles. */
export const createMap = () => {
  // Fetched with the page, so that going offline later changes nothing.
  const firstFetch = fetchBorders();
  let borders;

  const LeafletView = ({
    ref,
    initialCamera,
    markers,
    bottomInset,
    onGesture,
  }) => {
    const container = useRef(null);
    const isMovedByApp = useRef(false);
    const [start] = useState(initialCamera);
    const [map, setMap] = useState(null);

    useEffect(() => {
      const created = L.map(container.current, {
        center: start,
        zoom: start.zoom,
        minZoom: 6,
        maxZoom: 18,
        maxBounds: [
          [37, 20],
          [48, 31],
        ],
        attributionControl: false,
        zoomControl: false,
        trackResize: false,
        zoomAnimation: false,
      });
      drawGround(created, borders);
      created.on(
        'moveend',
        () =>
          isMovedByApp.current ||
          onGesture({ ...created.getCenter(), zoom: created.getZoom() }),
      );
      const resizes = new ResizeObserver(([{ contentRect }]) => {
        // A hidden screen has no size.
        if (contentRect.height > 0) {
          isMovedByApp.current = true;
          created.invalidateSize();
          isMovedByApp.current = false;
        }
      });
      resizes.observe(container.current);
      setMap(created);
      return () => {
        resizes.disconnect();
        created.off('moveend').remove();
      };
    }, [start, onGesture]);

    const [target, setTarget] = useState(null);
    useImperativeHandle(ref, () => ({
      moveTo: camera => setTarget({ ...camera }),
    }));
    useEffect(() => {
      if (map && target) {
        isMovedByApp.current = true;
        map.setView(target, target.zoom, { animate: false });
        isMovedByApp.current = false;
      }
    }, [map, target]);

    useEffect(() => {
      if (!map) {
        return undefined;
      }
      const controls = [
        L.control.scale({ imperial: false }),
        L.control.zoom({ position: 'bottomleft' }),
      ].map(control => control.addTo(map));
      controls[0].getContainer().style.marginBottom = `${bottomInset}px`;
      return () => controls.forEach(control => control.remove());
    }, [map, bottomInset]);

    return (
      <>
        <div ref={container} style={FILL} />
        {map &&
          markers.map(marker => (
            <LeafletMarker key={marker.key} map={map} marker={marker} />
          ))}
      </>
    );
  };

  return implementMap({
    start: async () => {
      borders ??= (await firstFetch) ?? (await fetchBorders());
      if (!borders) {
        throw new Error('The borders did not load');
      }
      return true;
    },
    View: LeafletView,
  });
};
