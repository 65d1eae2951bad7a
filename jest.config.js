// Without this, Expo swaps in its own fetch, which has no native side here.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** These ship ES modules or uncompiled source. Each is the start of a package's name. */
const UNCOMPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@gorhom',
  '@react-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
  'heroui-native',
  'lucide-react-native',
  'standard-navigation',
  'uniwind',
];

function projectFor(platform) {
  const babel = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    babelrc: false,
    configFile: false,
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app/src', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/support/jest-environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.ts'],
    transform: { '\\.[jt]sx?$': ['babel-jest', babel], '\\.mjs$': ['babel-jest', babel] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/Renderer/implementations/',
    ],
  };
}

// Whatever needs React Native is tested here (*.test.tsx). Plain TypeScript is Vitest's.
module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  testTimeout: 60_000,
  maxWorkers: 2,
};
