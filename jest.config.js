const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'react-redux',
  '@reduxjs',
  'immer',
];

function project(displayName, preset, testMatch) {
  return {
    displayName,
    preset,
    testMatch,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
  };
}

module.exports = {
  // Generous, because the first test in a file also pays for compiling what it loads.
  testTimeout: 120_000,
  projects: [
    project('logic', 'jest-expo', ['<rootDir>/{src,dev,scripts}/**/*.test.{ts,tsx}']),
    ...['ios', 'android'].map((os) =>
      project(os, `jest-expo/${os}`, [`<rootDir>/test/phone/{both,${os}}/*.test.{ts,tsx}`]),
    ),
    project('release', 'jest-expo/node', ['<rootDir>/test/release/*.test.ts']),
  ],
};
