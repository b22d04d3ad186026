const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only the layers after it. `constants` and `utils` are open to all.
const LAYERS = ['screens', 'components', 'hooks', 'contexts', 'services', 'formats', 'music'];

const getLayerDirectory = (layer) => `./src/${layer}`;

const layerZones = [...LAYERS.slice(1), 'constants', 'utils'].map((layer, index) => ({
  target: getLayerDirectory(layer),
  from: LAYERS.slice(0, index + 1).map(getLayerDirectory),
}));

const productionZone = {
  target: ['./src', './modules', './App.js', './index.js'],
  from: ['./dev', './tests', './e2e', './bench', './scripts'],
};

module.exports = defineConfig([
  globalIgnores(['dist/', 'ios/', 'android/', '**/.expo/', 'test-results/']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
    },
  },
  {
    files: ['src/music/**', 'src/formats/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', '@react*', 'expo*', '@expo*'] }],
    },
  },
  {
    files: ['**/*.config.js', 'scripts/**', 'bench/**', 'e2e/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**', 'bench/app/**'], languageOptions: { globals: globals.jest } },
]);
