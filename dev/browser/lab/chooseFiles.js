/** Opens the browser's file dialog, and resolves to `{uri, size}` for each file chosen. */
export const chooseFiles = (accept, multiple = false) =>
  new Promise(resolve => {
    Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
      oncancel: () => resolve([]),
      onchange: ({ target }) =>
        resolve(
          Array.from(target.files, file => ({
            uri: URL.createObjectURL(file),
            size: file.size,
          })),
        ),
    }).click();
  });
