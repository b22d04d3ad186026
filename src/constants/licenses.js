/** By SPDX identifier. licenseTexts.json holds the paragraphs of each. */
export const LICENSE_NAMES = {
  MIT: 'MIT Licence',
  'OFL-1.1': 'SIL Open Font Licence',
  ISC: 'ISC Licence',
  'BSD-3-Clause': 'BSD 3-Clause Licence',
  Zlib: 'zlib Licence',
};

const createCredit = (name, packageNames, notices, licenseIds = ['MIT']) => ({
  name,
  packageNames,
  notices,
  licenseIds,
});

const META_NOTICE = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

/**
 * Every runtime dependency. `notices` are the copyright lines of the package's license files, or
 * its author where it ships none. tests/node/licenses.test.js compares this list with package.json.
 */
export const CREDITS = [
  createCredit(
    'Montserrat',
    ['@expo-google-fonts/montserrat'],
    ['Copyright 2024 The Montserrat.Git Project Authors', 'Copyright (c) 2020 Expo'],
    ['OFL-1.1', 'MIT']
  ),
  createCredit(
    'Lucide icons',
    ['lucide-react-native'],
    ['Copyright (c) 2026 Lucide Icons and Contributors', 'Copyright (c) 2013-present Cole Bemis'],
    ['ISC', 'MIT']
  ),
  createCredit(
    'Expo',
    [
      'expo',
      'expo-asset',
      'expo-clipboard',
      'expo-crypto',
      'expo-dev-client',
      'expo-file-system',
      'expo-font',
      'expo-haptics',
      'expo-keep-awake',
      'expo-linear-gradient',
      'expo-sharing',
      'expo-splash-screen',
      'expo-status-bar',
      'expo-system-ui',
    ],
    ['Copyright (c) 2015-present 650 Industries, Inc. (aka Expo)']
  ),
  createCredit('React and React Native', ['react', 'react-dom', 'react-native'], [META_NOTICE]),
  createCredit(
    'React Navigation',
    ['@react-navigation/native', '@react-navigation/stack'],
    ['Copyright (c) 2017 React Navigation Contributors']
  ),
  createCredit('Action Sheet', ['react-native-actionsheet'], ['Copyright (c) 2016 beefe']),
  createCredit('Audio API', ['react-native-audio-api'], ['Software Mansion']),
  createCredit(
    'Gesture Handler',
    ['react-native-gesture-handler'],
    ['Copyright (c) 2016 Software Mansion']
  ),
  createCredit('Reanimated', ['react-native-reanimated'], ['Copyright (c) 2016 Software Mansion']),
  createCredit(
    'Safe Area Context',
    ['react-native-safe-area-context'],
    ['Copyright (c) 2019 Th3rd Wave']
  ),
  createCredit('Screens', ['react-native-screens'], ['Copyright (c) 2018 Software Mansion']),
  createCredit('Slider', ['@react-native-community/slider'], ['react-native-community']),
  createCredit('SVG', ['react-native-svg'], ['Copyright (c) [2015-2016] [Horcrux]']),
  createCredit('Toast Message', ['react-native-toast-message'], ['Copyright (c) 2019 Calin Tamas']),
  createCredit(
    'React Native for Web',
    ['react-native-web'],
    ['Copyright (c) Nicolas Gallagher.', META_NOTICE]
  ),
  createCredit('Worklets', ['react-native-worklets'], ['Copyright (c) 2024 nobody']),
  createCredit('colord', ['colord'], ['Copyright (c) 2020 Vlad Shilov']),
  createCredit('fflate', ['fflate'], ['Copyright (c) 2026 Arjun Barrett']),
  createCredit('js-base64', ['js-base64'], ['Copyright (c) 2014, Dan Kogai'], ['BSD-3-Clause']),
  createCredit(
    'pako',
    ['pako'],
    ['Copyright (C) 2014-2017 by Vitaly Puzrin and Andrei Tuputcyn'],
    ['MIT', 'Zlib']
  ),
  createCredit('Zod', ['zod'], ['Copyright (c) 2025 Colin McDonnell']),
  createCredit('Zustand', ['zustand'], ['Copyright (c) 2019 Paul Henschel']),
];
