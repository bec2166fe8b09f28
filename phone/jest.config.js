const project = (platform) => {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`)
  return {
    ...preset,
    testMatch: ["<rootDir>/app/**/*.test.{ts,tsx}"],
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/jest.setup.js"],
    moduleNameMapper: {
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
      // As in Metro: only its source gets its worklets compiled.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
      ...preset.moduleNameMapper,
      "^@/(.*)$": "<rootDir>/app/$1",
    },
    transformIgnorePatterns: [
      "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@ronradtke|@shopify|unbash|shlex|pretty-bytes))",
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  }
}

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 60_000 }
