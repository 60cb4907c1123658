import { useEffect, useState } from 'react';
import L from 'leaflet';
import { createPortal } from 'react-dom';
import { TOUCH_SIZE } from '../../../src/styles/layout';
import { ringsAround } from './ground';

const TARGET = {
  width: TOUCH_SIZE,
  height: TOUCH_SIZE,
  padding: 0,
  border: 0,
  background: 'none',
  cursor: 'pointer',
  pointerEvents: 'auto',
};
const CENTRED = {
  position: 'absolute',
  top: '50%',
  left: '50%',
  width: 'max-content',
  transform: 'translate(-50%, -50%)',
  pointerEvents: 'none',
};

const LeafletMarker = ({
  map,
  marker: { kind, lat, lng, layer, face, label, onPress },
}) => {
  const [html] = useState(() => document.createElement('div'));

  useEffect(() => {
    const drawn = L.layerGroup([
      L.marker([lat, lng], {
        icon: L.divIcon({ html, className: '', iconSize: TOUCH_SIZE }),
        interactive: false,
        keyboard: false,
        autoPanOnFocus: false,
        zIndexOffset: layer * 1000,
      }),
      ...(kind === 'user' ? [ringsAround([lat, lng])] : []),
    ]).addTo(map);
    return () => {
      drawn.remove();
    };
  }, [map, html, kind, lat, lng, layer]);

  // A drag that starts on a marker ends in a click on it. A key's click has no `detail`.
  const press = event =>
    (event.detail > 0 && map.dragging.moved()) || onPress();

  return createPortal(
    <div data-testid={`marker-${kind}`}>
      {onPress && <button aria-label={label} style={TARGET} onClick={press} />}
      <div aria-hidden style={CENTRED}>
        {face}
      </div>
    </div>,
    html,
  );
};

export default LeafletMarker;
