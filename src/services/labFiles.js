import { nanoid } from 'nanoid/non-secure';
import { defineInterface } from './defineInterface';

/**
 * The pages of lab reports. They are known by name, as an app's folder can move with an update.
 * - `pickPhotos(most)` resolves to the uris of temporary copies, and `keepPhoto(uri)` shrinks one to
 *   `LONG_EDGE_PX`, removes the copy and resolves to the page's name.
 * - `pickPdf()` resolves to `{uri, size}` or null, and `keepPdf(uri)` to `{name, size}`. The first
 *   size is null when the file's provider doesn't tell.
 * - `locate(name)` resolves to a uri to draw, or to null when the file is not on this phone.
 * - `upload({url, headers, field, names, signal, onProgress})` posts the files as a form, reports the
 *   share sent, and resolves to `{status, text}`.
 * - `remove(names)` removes pages. `keepOnly(names)` removes all others, and every temporary copy.
 */
export const implementLabFiles = defineInterface('LabFiles', [
  'pickPhotos',
  'keepPhoto',
  'pickPdf',
  'keepPdf',
  'locate',
  'upload',
  'remove',
  'keepOnly',
  'erase',
]);

export const newFileName = extension => `${nanoid()}.${extension}`;
