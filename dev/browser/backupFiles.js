import {
  implementBackupFiles,
  LARGEST_BACKUP_BYTES,
} from '../../src/services/backupFiles';

const click = (tag, properties) =>
  Object.assign(document.createElement(tag), properties).click();

export const createBackupFiles = () =>
  implementBackupFiles({
    save: async (name, text) => {
      click('a', {
        download: name,
        href: URL.createObjectURL(
          new Blob([text], { type: 'application/json' }),
        ),
      });
      return true;
    },
    pick: async () => {
      const file = await new Promise(resolve =>
        click('input', {
          type: 'file',
          onchange: ({ target }) => resolve(target.files[0]),
          oncancel: () => resolve(null),
        }),
      );
      return (
        file &&
        (file.size > LARGEST_BACKUP_BYTES
          ? { isTooLarge: true }
          : { text: await file.text() })
      );
    },
    randomBytes: async count => crypto.getRandomValues(new Uint8Array(count)),
  });
