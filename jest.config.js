/** Packages that ship only as ES modules. */
const ENGINE_ESM_PACKAGES = ['fontkit', 'linebreak', 'restructure', 'unicode-', 'dfa', 'tiny-inflate', '@exodus/bytes'];
const APP_ESM_PACKAGES = [
  ...ENGINE_ESM_PACKAGES,
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'reanimated-color-picker',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
];

function ignoreAllExcept(packagePrefixes) {
  return [
    `/node_modules/(?!${packagePrefixes.join('|')})`,
    '/node_modules/(@react-native/babel-preset|react-native-reanimated/plugin)/',
  ];
}

/** `*.test.ts` files run on plain Node. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  // A lookup of a global is slow in Jest's sandbox, and the engine calls Math in its inner loops.
  sandboxInjectedGlobals: ['Math'],
  testMatch: ['<rootDir>/**/*.test.ts'],
  transform: { '\\.m?[jt]sx?$': '@swc/jest' },
  transformIgnorePatterns: ignoreAllExcept(ENGINE_ESM_PACKAGES),
};

/** `*.test.tsx` files run under the preset of each phone platform. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform }, plugins: ['@babel/plugin-transform-dynamic-import'] },
      ],
    },
    transformIgnorePatterns: ignoreAllExcept(APP_ESM_PACKAGES),
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
  };
}

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  testTimeout: 180_000,
};
