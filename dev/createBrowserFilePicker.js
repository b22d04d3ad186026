import { createFakeFilePicker } from './filePicker.fake';

function chooseBrowserFile() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** The preview's file picker: the fake, filled from the browser's file dialog. */
export function createBrowserFilePicker() {
  const fakeFilePicker = createFakeFilePicker();

  return {
    ...fakeFilePicker,

    async pickFile() {
      const file = await chooseBrowserFile();
      if (!file) {
        return null;
      }
      const bytes = new Uint8Array(await file.arrayBuffer());
      return fakeFilePicker.addFile({ name: file.name, bytes });
    },
  };
}
