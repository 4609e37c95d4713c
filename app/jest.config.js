// Libraries that ship only modern modules, which Babel must translate for Jest.
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@reduxjs',
  'immer',
  'react-redux',
  'quick-lru',
  'p-map',
];

// Tests of code with no platform branch and no native module run under one preset only.
const PLATFORM_NEUTRAL_TESTS = ['/practice/services/', '/shared/(store|theme|characters)/'];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,device}/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'metro', platform },
        // Reanimated is mocked, so its slow worklet transform is not needed.
        presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
});

export default {
  projects: [
    createProject('ios'),
    { ...createProject('android'), testPathIgnorePatterns: PLATFORM_NEUTRAL_TESTS },
  ],
  maxWorkers: '100%',
  testTimeout: 60_000,
};
