/** Told that the engine is Hermes, Babel compiles the code as it does for a phone's bundle. */
const babelFor = (platform) => [
  'babel-jest',
  { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } },
];

/** Runs each test as an iPhone and as an Android phone would load the code. */
module.exports = {
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    rootDir: process.cwd(),
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/test/phone/support/native-modules.cjs'],
    modulePathIgnorePatterns: ['<rootDir>/(dist|bench|\\.data)/'],
    transform: { '\\.[jt]sx?$': babelFor(platform), '\\.mjs$': babelFor(platform) },
    // Many dependencies ship only as ES modules, so everything goes through Babel, as it does in Metro.
    transformIgnorePatterns: ['/node_modules/(@babel|@testing-library|react|react-test-renderer|scheduler|ws)/'],
  })),
};
