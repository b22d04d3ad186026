const { extension, mimeType, uti } = require('../src/constants/jamFileType.json');

const TYPE_NAME = 'Tonetile jam';

const INFO_PLIST_ENTRIES = {
  UTExportedTypeDeclarations: [
    {
      UTTypeIdentifier: uti,
      UTTypeDescription: TYPE_NAME,
      UTTypeConformsTo: ['public.data', 'public.content'],
      UTTypeTagSpecification: {
        'public.filename-extension': [extension],
        'public.mime-type': [mimeType],
      },
    },
  ],
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: TYPE_NAME,
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Owner',
      LSItemContentTypes: [uti],
    },
  ],
  // The app receives a copy in Documents/Inbox, which it can read without a security scope.
  LSSupportsOpeningDocumentsInPlace: false,
};

// Content URIs hide the file name, and most apps label an unknown extension as octet-stream.
const INTENT_FILTER = {
  action: 'VIEW',
  category: ['DEFAULT'],
  data: [
    { scheme: 'content', mimeType },
    { scheme: 'content', mimeType: 'application/octet-stream' },
  ],
};

/** Registers the jam file type on iOS and Android. `scheme` in app.json registers the links. */
module.exports = function withJamFileType(config) {
  return {
    ...config,
    ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...INFO_PLIST_ENTRIES } },
    android: {
      ...config.android,
      intentFilters: [...(config.android?.intentFilters ?? []), INTENT_FILTER],
    },
  };
};
