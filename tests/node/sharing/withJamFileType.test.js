import withJamFileType from '../../../plugins/withJamFileType';

test('iOS declares the extension and opens the declared type', () => {
  const { infoPlist } = withJamFileType({}).ios;

  const [declaration] = infoPlist.UTExportedTypeDeclarations;
  expect(declaration.UTTypeTagSpecification['public.filename-extension']).toEqual(['tonetile']);
  expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([
    declaration.UTTypeIdentifier,
  ]);
});

test('Android opens content of the jam type and of unknown type', () => {
  const [{ data }] = withJamFileType({}).android.intentFilters;

  expect(data).toEqual([
    { scheme: 'content', mimeType: 'application/x-tonetile' },
    { scheme: 'content', mimeType: 'application/octet-stream' },
  ]);
});

test('existing configuration is kept', () => {
  const config = {
    ios: { supportsTablet: true, infoPlist: { CFBundleName: 'Tonetile' } },
    android: { package: 'app.tonetile' },
  };

  expect(withJamFileType(config)).toMatchObject(config);
});
