/** The app's tests run twice, as iOS and as Android, against the real server. Only native modules are faked. */
const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'color',
  '@noble',
  '@scure',
  '@shopify',
  '@notifee',
  '@hookform',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  transform: {
    '\\.[cm]?[jt]sx?$': [
      'babel-jest',
      {
        configFile: `${__dirname}/babel.config.js`,
        plugins: [require.resolve('./test/support/inlineImports')],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`, '/@react-native/babel-preset/'],
  resolver: '<rootDir>/test/support/resolver.js',
  testEnvironment: '<rootDir>/test/support/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/nativeModules.ts', '<rootDir>/test/support/liveStream.ts'],
  cacheDirectory: '<rootDir>/../.cache/jest',
});

module.exports = {
  globalSetup: './trimFonts.js',
  projects: [project('ios'), project('android')],
  // The default leaves a core idle, which on two cores is half of them.
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
  testTimeout: 120_000,
  // The cache and the sender leave timers behind, as a running app would.
  forceExit: true,
};
