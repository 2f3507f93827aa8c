const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** The first screen test pays for every transform, which takes minutes on two cold cores. */
const TEST_TIMEOUT_MS = 240_000;

/** Prefixes of the packages that ship ES modules or Flow. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify',
  '@wuba',
  'burnt',
  'echarts',
  'jotai',
  'lucide-react-native',
  'standard-navigation',
  'zrender',
];

function createPlatformProject(preset, testMatch) {
  const { watchPlugins: _watchPlugins, ...projectOptions } = preset;
  return {
    ...projectOptions,
    testMatch,
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    // Skia's environment loads CanvasKit, on which its set-up file runs the real Skia API.
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    setupFilesAfterEnv: ['<rootDir>/test/set-up-ui-libraries.ts'],
  };
}

module.exports = {
  testTimeout: TEST_TIMEOUT_MS,
  // Each screen test file loads the whole app, and a worker does not release all of it.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'Node',
      testMatch: [
        '<rootDir>/src/{domain,db,services,workflows,features}/**/*.test.ts',
        '<rootDir>/{dev,test,plugins,scripts}/**/*.test.ts',
      ],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    },
    createPlatformProject(iosPreset, [
      '<rootDir>/{src,test}/**/*.test.tsx',
      '<rootDir>/src/native/**/*.test.ts',
    ]),
    createPlatformProject(androidPreset, ['<rootDir>/test/acceptance/*.test.tsx']),
  ],
};
