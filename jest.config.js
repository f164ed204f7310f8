const SHIPPED_UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  'd3-array',
  'internmap',
  'escape-goat',
  // Compiled as Metro compiles it, to show that its BigInt operators survive.
  'fraction.js',
];

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/*.test.tsx'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Metro takes this from its source, where the worklets can be found.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`],
  })),
};
