/* global jest */
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"))
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
)
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
)
jest.mock("@bugsnag/expo", () => ({ start: jest.fn(), notify: jest.fn(), setUser: jest.fn() }))
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
)
jest.mock("expo-speech-recognition", () => require("./app/standIns/speech.test-support"))
jest.mock("expo-notifications", () => require("./app/standIns/notifications.test-support"))
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }))
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }))
jest.mock("expo-secure-store", () => {
  const secrets = new Map()
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  }
})
// Nothing is laid out under jest, so lists are told their size.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height })
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(100),
  }
})
