import { buffer } from 'node:stream/consumers';
import yazl from 'yazl';

/** A ZIP's bytes, from contents by name. */
export const zipOf = files => {
  const zip = new yazl.ZipFile();
  for (const [name, content] of Object.entries(files)) {
    zip.addBuffer(Buffer.from(content), name);
  }
  zip.end();
  return buffer(zip.outputStream);
};

/** The same ZIP, claiming another unpacked size for its last file. */
export const claimingSize = (zip, bytes) => {
  const copy = Buffer.from(zip);
  copy.writeUInt32LE(bytes, copy.lastIndexOf('PK\x01\x02') + 24);
  return copy;
};
