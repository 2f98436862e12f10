import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** Imports run one way: each layer may use only those listed before it. */
const APP_LAYERS = ['utils', 'theme', 'services', 'store', 'hooks', 'components', 'screens', 'navigation'];

const layerZones = APP_LAYERS.slice(0, -1).map((layer, index) => ({
  target: `mobile/src/${layer}`,
  from: APP_LAYERS.slice(index + 1).map((above) => `mobile/src/${above}`),
}));

const workspaceZones = [
  { target: 'core', from: ['server', 'mobile'] },
  { target: 'server', from: 'mobile' },
  { target: 'server/src', from: 'server/demo' },
  { target: 'mobile/src', from: 'server' },
  { target: 'mobile/src/components/ui', from: 'mobile/src/store' },
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.cache/',
    'data/',
    'demo-data/',
    '**/test-results/',
    'mobile/{android,ios}/',
  ]),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map(({ rules }) => rules)),
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // A schema and its type share one name.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...layerZones, ...workspaceZones] },
      ],
      // The type checker and the bundlers cover these, without parsing every dependency again.
      ...Object.fromEntries(
        [
          'namespace',
          'named',
          'default',
          'export',
          'no-named-as-default',
          'no-named-as-default-member',
          'no-unresolved',
        ].map((rule) => [`import/${rule}`, 'off']),
      ),
    },
  },
  {
    files: ['mobile/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          message: "Metro would bundle all of it. Import from 'date-fns/format' and so on.",
        },
      ],
    },
  },
  {
    files: ['scripts/**', 'bench/**', 'mobile/*.js', 'mobile/plugins/**'],
    languageOptions: { globals: { Buffer: 'readonly', __dirname: 'readonly' } },
  },
);
