import { defineInterface } from './defineInterface';

/**
 * - `start()` resolves to whether this build has a map, and rejects if the map can't start.
 * - `View` draws it. A camera is `{lat, lng, zoom}`, with the world 256 points wide at zoom 0.
 *   - `initialCamera` is where it opens, and `ref.moveTo(camera)` moves it.
 *   - `onGesture(camera)` says where the user has moved it, and `onFail()` that it isn't loading.
 *   - `markers` are `{key, kind, lat, lng, layer, face, label, onPress}`. The face is an element
 *     to centre on the point. It never changes under one key.
 *   - `bottomInset` is the height that the app covers at its foot.
 */
export const implementMap = defineInterface('Map', ['start', 'View']);
