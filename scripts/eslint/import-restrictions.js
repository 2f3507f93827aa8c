/** For each entry of src/, the other entries of src/ that it may import. */
const ALLOWED_DEPENDENCIES = {
  'app-root.tsx': ['features', 'state', 'workflows', 'db', 'services', 'ui', 'domain'],
  app: ['features', 'state', 'workflows', 'db', 'services', 'ui', 'domain'],
  features: ['state', 'workflows', 'db', 'services', 'ui', 'domain'],
  state: ['workflows', 'db', 'services', 'domain'],
  workflows: ['db', 'services', 'domain'],
  native: ['services', 'ui', 'domain'],
  db: ['services', 'domain'],
  services: ['domain'],
  ui: ['domain'],
  domain: [],
};

const LAYER_ZONES = Object.entries(ALLOWED_DEPENDENCIES).map(([layer, dependencies]) => ({
  target: `src/${layer}`,
  from: 'src',
  except: [layer, ...dependencies],
  message: `Within src/, ${layer} may import only: ${[layer, ...dependencies].join(', ')}.`,
}));

const BOUNDARY_ZONES = [
  {
    target: ['index.tsx', 'src', 'modules'],
    from: ['dev', 'test', 'e2e', 'benchmark', 'scripts'],
    message: 'Release code must not import development or test code.',
  },
];

const DEVICE_SDKS = {
  group: [
    'expo-*',
    '!expo-font',
    '!expo-image',
    '!expo-router',
    '!expo-splash-screen',
    '!expo-status-bar',
    '!drizzle-orm/expo-sqlite',
    '@react-native-community/datetimepicker',
    'burnt',
    'planner-native',
    'react-native-compressor',
    'react-native-keychain',
    'react-native-zip-archive',
  ],
  allowTypeImports: true,
  message: 'Only src/native imports device SDKs; use the matching member of Services.',
};

const SPLASH_SCREEN = {
  regex: '^expo-splash-screen$',
  message: 'Only src/app-root.tsx controls the splash screen.',
};

const LUXON = {
  regex: '^luxon$',
  message: 'Only src/domain/time.ts imports luxon; add the time zone arithmetic there.',
};

const RAW_TEXT = {
  regex: '^react-native(-gesture-handler)?$',
  importNames: ['Text', 'TextInput'],
  allowTypeImports: true,
  message: 'Use the primitives in src/ui, which apply the font and color tokens.',
};

const ALERT = {
  regex: '^react-native$',
  importNames: ['Alert'],
  message: 'Use the Sheet primitive for confirmations.',
};

const PACKAGE_ROOTS = {
  regex: '^(lucide-react-native(/icons)?|@expo-google-fonts/inter)$',
  allowTypeImports: true,
  message: 'The package root bundles every icon or font weight; import the subpath of one.',
};

const REACT = {
  regex: '^(react|react-native|expo-router|jotai)(/|$)',
  message: 'src/domain, src/db and src/workflows do not depend on React.',
};

const SERVICE_VALUES = {
  regex: '/services/',
  allowTypeImports: true,
  message: 'src/db imports only types from src/services.',
};

const DEFAULT_PATTERNS = [DEVICE_SDKS, SPLASH_SCREEN, LUXON, RAW_TEXT, ALERT, PACKAGE_ROOTS];

// ESLint replaces a rule's options instead of merging them, so each override lists every pattern.
function restrictImports(files, { allow = [], deny = [] } = {}) {
  const patterns = [...DEFAULT_PATTERNS, ...deny].filter((pattern) => !allow.includes(pattern));
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = [
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...LAYER_ZONES, ...BOUNDARY_ZONES] }],
    },
  },
  restrictImports(['index.tsx', 'src/**']),
  restrictImports(['src/app-root.tsx'], { allow: [SPLASH_SCREEN] }),
  restrictImports(['src/native/**'], { allow: [DEVICE_SDKS] }),
  restrictImports(['src/ui/**', 'dev/**'], { allow: [RAW_TEXT] }),
  restrictImports(['src/domain/**', 'src/workflows/**'], { deny: [REACT] }),
  restrictImports(['src/domain/time.ts'], { allow: [LUXON], deny: [REACT] }),
  restrictImports(['src/db/**'], { deny: [REACT, SERVICE_VALUES] }),
];
