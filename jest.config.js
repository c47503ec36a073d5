const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/build'],
};

const node = {
  ...shared,
  testEnvironment: 'node',
  // MongoDB's driver calls import() in this one file, which fails inside Jest's sandbox.
  transformIgnorePatterns: ['/node_modules/(?!mongodb/lib/runtime_adapters)'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-dynamic-import',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      ...node,
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(server|tests|e2e)/'],
    },
    {
      ...node,
      displayName: 'server',
      testMatch: ['<rootDir>/(server|tests)/**/*.test.ts'],
      globalSetup: '<rootDir>/tests/support/databaseSetup.ts',
      globalTeardown: '<rootDir>/tests/support/databaseTeardown.ts',
    },
  ],
};
