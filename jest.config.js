module.exports = {
  preset: "jest-expo/ios",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/ios/", "<rootDir>/dev/dist/"],
  testMatch: ["**/*.test.ts?(x)"],
  testTimeout: 60_000,
};
