const { projects, testTimeout } = require('./jest.config');

/** The slow tests on real processes, which `npm run soak` runs and `npm test` leaves out. */
module.exports = {
  ...projects.find(({ displayName }) => displayName === 'server'),
  displayName: 'soak',
  testTimeout,
  testMatch: ['<rootDir>/tests/soak/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/'],
};
