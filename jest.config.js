/** Packages that publish only ES modules, or sources that Metro would compile. */
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@?firebase",
  "@gorhom/bottom-sheet",
  "@shopify/flash-list",
  "standard-navigation",
  "d3-",
  "internmap",
];

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/tests/native"],
    resolver: "<rootDir>/tests/native/support/resolver.js",
    setupFiles: [
      "@testing-library/react-native/dont-cleanup-after-each",
      "react-native-unistyles/mocks",
      "react-native-gesture-handler/jestSetup",
      "@shopify/flash-list/jestSetup",
      "<rootDir>/dev/browser/idle-callback-polyfill.ts",
      "<rootDir>/tests/native/support/mock-native-modules.ts",
    ],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
  })),
};
