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

/** Screen and device tests, under jest-expo's preset for one platform. */
function phone(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const source = '\\.[jt]sx?$';
  const [transformer, options] = transform[source];
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/native/setup.ts'],
    transform: {
      [source]: [
        transformer,
        {
          ...options,
          // Metro turns import() into a require, and so must Jest.
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@sentry|@shopify/flash-list|@gorhom|'),
    ),
  };
}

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
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/soak/'],
      globalSetup: '<rootDir>/tests/support/databaseSetup.ts',
      globalTeardown: '<rootDir>/tests/support/databaseTeardown.ts',
    },
    phone('ios'),
    phone('android'),
  ],
};
