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

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,device}/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'metro', platform },
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
});

export default { projects: [phone('ios'), phone('android')], testTimeout: 60_000 };
