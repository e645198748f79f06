// jest-expo otherwise replaces fetch with a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// A file named *.emulator.test.* needs the Firebase emulators. Those tests share one server clock, so they run serially.
const EMULATOR_TEST_PATTERN = '\\.emulator\\.test\\.';
const NODE_DIRECTORIES = '{domain,functions,bench,dev,src/storage,src/sync,test/!(acceptance)}';
const PHONE_DIRECTORIES = '{src/!(storage|sync),test/acceptance}';

const commonConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/functions/dist'],
  setupFilesAfterEnv: ['<rootDir>/test/config/setupHttp.js', '<rootDir>/test/config/setupTests.js'],
};

const nodeConfig = {
  ...commonConfig,
  testEnvironment: 'node',
  resolver: '<rootDir>/test/config/nodeResolver.js',
  transform: {
    '\\.jsx?$': [
      'babel-jest',
      {
        configFile: false,
        plugins: ['@babel/plugin-transform-modules-commonjs', '@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
};

function createPhoneConfig(platform) {
  return {
    ...commonConfig,
    preset: `jest-expo/${platform}`,
    resolver: '<rootDir>/test/config/phoneResolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/config/setupPhone.js'],
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|react-freeze|nanoid))',
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

function createProjects(name, config, directories) {
  return [
    {
      ...config,
      displayName: name,
      testMatch: [`<rootDir>/${directories}/**/*.test.{js,jsx}`],
      testPathIgnorePatterns: ['/node_modules/', EMULATOR_TEST_PATTERN],
    },
    {
      ...config,
      displayName: `${name}-emulators`,
      testMatch: [`<rootDir>/${directories}/**/*.emulator.test.{js,jsx}`],
    },
  ];
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    ...createProjects('node', nodeConfig, NODE_DIRECTORIES),
    ...createProjects('ios', createPhoneConfig('ios'), PHONE_DIRECTORIES),
    ...createProjects('android', createPhoneConfig('android'), 'test/acceptance'),
  ],
};
