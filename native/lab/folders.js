import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

// What the camera, the pickers, the resizer and the PDF maker leave: loose files, and folders named by a UUID.
const LEFTOVER =
  /\.(jpe?g|png|gif|hei[cf]|webp|pdf)$|^rn_image_picker|^[\da-f-]{36}$|-Inbox$/i;

export const pathOf = uri => decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const removePath = async path => {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
};

export const makeFolder = async path => {
  if (!(await BlobUtil.fs.exists(path))) {
    await BlobUtil.fs.mkdir(path);
  }
};

export const removeFrom = async (folder, isUnwanted) => {
  const names = (await BlobUtil.fs.exists(folder))
    ? await BlobUtil.fs.ls(folder)
    : [];
  await Promise.all(
    names.filter(isUnwanted).map(name => removePath(`${folder}/${name}`)),
  );
};

export const removeLeftovers = async () => {
  const { CacheDir, DocumentDir } = BlobUtil.fs.dirs;
  const isLeftover = name => LEFTOVER.test(name);
  await removeFrom(CacheDir, isLeftover);
  if (Platform.OS === 'ios') {
    await removeFrom(DocumentDir.replace(/Documents$/, 'tmp'), isLeftover);
  }
};
