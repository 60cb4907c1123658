import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import clamp from 'lodash/clamp';
import { cameraShowing, createProjection } from './markers/viewport';

const TOWN_ZOOM = 12;
const WALKING_ZOOM = 16;
// The origin stands above the centre, in the middle of what the chips and the card leave clear.
const RAISED_POINTS = 70;
// The header, chips, card and tab bar together, with room for a pin.
const COVERED_HEIGHT = 420;
const LEAST_REACH = 60;
const MOST_REACH = 140;

/** The camera shows `origin` and the nearest open pharmacy until the user moves it, and again after `follow()`. */
export const useCamera = (origin, isUser, nearest) => {
  const viewRef = useRef(null);
  const [chosen, setChosen] = useState(null);
  const { height } = useWindowDimensions();
  const { lat, lng } = origin;
  const { zoom } = cameraShowing(
    { lat, lng, zoom: isUser ? WALKING_ZOOM : TOWN_ZOOM },
    nearest ?? origin,
    clamp((height - COVERED_HEIGHT) / 2, LEAST_REACH, MOST_REACH),
  );
  const following = useMemo(
    () => ({
      ...createProjection({ lat, lng, zoom }).positionOf({
        x: 0,
        y: RAISED_POINTS,
      }),
      zoom,
    }),
    [lat, lng, zoom],
  );

  useEffect(() => {
    if (!chosen) {
      viewRef.current?.moveTo(following);
    }
  }, [chosen, following]);

  return {
    viewRef,
    camera: chosen ?? following,
    onGesture: setChosen,
    follow: useCallback(() => setChosen(null), []),
    moveTo: camera => {
      setChosen(camera);
      viewRef.current.moveTo(camera);
    },
  };
};
