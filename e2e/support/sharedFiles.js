/** Hands a file to the running app, as "Open with" in another app does. */
export function openFileUrl(page, name, bytes) {
  return page.evaluate(
    (file) => {
      const { filePicker, linking } = globalThis.tonetileDev.services;
      linking.openUrl(filePicker.addFile({ name: file.name, bytes: Uint8Array.from(file.bytes) }));
    },
    { name, bytes: Array.from(bytes) }
  );
}
