import { LONG_EDGE_PX } from '@neven/domain/lab/limits';
import axios from 'axios';
import { implementLabFiles, newFileName } from '../../../src/services/labFiles';
import { chooseFiles } from './chooseFiles';

const FOLDER = 'lab-pages';
const openFolder = () => caches.open(FOLDER);

const read = async name => (await (await openFolder()).match(name))?.blob();

const takeBlob = async uri => {
  const blob = await (await fetch(uri)).blob();
  URL.revokeObjectURL(uri);
  return blob;
};

const keep = async (blob, extension) => {
  const name = newFileName(extension);
  await (await openFolder()).put(name, new Response(blob));
  return name;
};

const shrink = async blob => {
  const image = await createImageBitmap(blob);
  const scale = Math.min(1, LONG_EDGE_PX / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  const context = Object.assign(canvas.getContext('2d'), {
    imageSmoothingQuality: 'high',
    fillStyle: 'white',
  });
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
};

const remove = async names => {
  const folder = await openFolder();
  await Promise.all(names.map(name => folder.delete(name)));
};

/** Pages in the browser's cache storage, which outlasts a reload. */
export const labFiles = implementLabFiles({
  pickPhotos: async most =>
    (await chooseFiles('image/*', most > 1)).map(({ uri }) => uri),
  keepPhoto: async uri => keep(await shrink(await takeBlob(uri)), 'jpg'),
  pickPdf: async () => (await chooseFiles('application/pdf'))[0] ?? null,
  keepPdf: async uri => {
    const blob = await takeBlob(uri);
    return { name: await keep(blob, 'pdf'), size: blob.size };
  },
  locate: async name => {
    const blob = await read(name);
    return blob ? URL.createObjectURL(blob) : null;
  },
  upload: async ({ url, field, names, onProgress, ...request }) => {
    const form = new FormData();
    for (const name of names) {
      form.append(field, await read(name), name);
    }
    const { status, data } = await axios.post(url, form, {
      ...request,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ progress }) => onProgress(progress),
    });
    return { status, text: data };
  },
  remove,
  keepOnly: async names => {
    const present = await (await openFolder()).keys();
    await remove(
      present
        .map(({ url }) => url.split('/').pop())
        .filter(name => !names.includes(name)),
    );
  },
  erase: () => caches.delete(FOLDER),
});
