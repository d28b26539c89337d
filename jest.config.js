const expoPreset = require("jest-expo/jest-preset");

const ESM_PACKAGES = ["uuid", "lucide-react-native", "@shopify/flash-list", "react-error-boundary"];
const [nodeModulesPattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;
const babelTransform = expoPreset.transform["\\.[jt]sx?$"];
const transformIgnorePatterns = [
  nodeModulesPattern.replace("(?!(", `(?!(${ESM_PACKAGES.join("|")}|`),
  ...otherPatterns,
];
// Jest's resolver picks the wrong one of chrono-node's wildcard exports, so Node resolves it.
const moduleNameMapper = { "^chrono-node/en$": require.resolve("chrono-node/en") };

module.exports = {
  globalSetup: "<rootDir>/test/globalSetup.js",
  globalTeardown: "<rootDir>/test/globalTeardown.js",
  // The first screen test of a run compiles every route.
  testTimeout: 180_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: "100%",
  // With `--expose-gc`, this collects garbage after each file. Without it, a worker grows past 1 GB
  // and takes longer to exit than the 500 ms that Jest allows.
  logHeapUsage: true,
  projects: [
    {
      displayName: "logic",
      testEnvironment: "node",
      testMatch: [
        "<rootDir>/__tests__/{api,design,domain,notifications,storage,sync}/**/*.test.js",
      ],
      transform: { "\\.m?js$": babelTransform },
      transformIgnorePatterns,
      moduleNameMapper,
    },
    {
      displayName: "native",
      preset: "jest-expo",
      testMatch: ["<rootDir>/__tests__/{app,components,hooks,services}/**/*.test.js"],
      resolver: "react-native-worklets/jest/resolver.js",
      setupFilesAfterEnv: ["<rootDir>/test/setupNative.js"],
      transform: { "\\.mjs$": babelTransform },
      transformIgnorePatterns,
      moduleNameMapper,
    },
  ],
};
