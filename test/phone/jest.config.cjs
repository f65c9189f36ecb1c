/** Runs each test as an iPhone and as an Android phone would load the code. */
module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    rootDir: process.cwd(),
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/test/phone/native-modules.cjs'],
    modulePathIgnorePatterns: ['<rootDir>/(dist|bench|\\.data)/'],
    transform: { '\\.mjs$': 'babel-jest' },
    // Many dependencies ship only as ES modules, so everything goes through Babel, as it does in Metro.
    transformIgnorePatterns: ['/node_modules/(@babel|react|react-test-renderer|scheduler)/'],
  })),
};
