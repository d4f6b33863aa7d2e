/** `*.test.ts` files run on plain Node. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  transform: { '\\.m?[jt]sx?$': '@swc/jest' },
  transformIgnorePatterns: ['/node_modules/(?!(fontkit|linebreak|restructure|@exodus/bytes)/)'],
};

module.exports = { projects: [nodeProject], testTimeout: 120_000 };
