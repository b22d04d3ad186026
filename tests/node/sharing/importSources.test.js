import { getUrlImportSource } from '../../../src/services/sharing/importSources';

test.each(['tonetile://jam?d=eJw', 'Tonetile://jam?d=eJw', 'tonetile://jam', 'tonetile://jma?d=%'])(
  '%s is imported as a link',
  (url) => {
    expect(getUrlImportSource(url)).toEqual({ type: 'link', text: url });
  }
);

test.each(['file:///app/Documents/Inbox/Jam.tonetile', 'content://media/external/1042'])(
  '%s is imported as a file',
  (url) => {
    expect(getUrlImportSource(url)).toEqual({ type: 'file', uri: url });
  }
);

test.each([
  'tonetile://',
  'app.tonetile://',
  'tonetile://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081',
  'exp+tonetile://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081',
])('%s only opens the app', (url) => {
  expect(getUrlImportSource(url)).toBeNull();
});
