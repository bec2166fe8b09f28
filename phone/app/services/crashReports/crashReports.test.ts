import NetInfo from "@react-native-community/netinfo"
import { waitFor } from "@testing-library/react-native"
import { bugsnagApi, nameUserInReports, reportFault, startCrashReports } from "."

jest.unmock("@bugsnag/expo")
jest.mock("expo-secure-store", () => ({ getItem: () => null, setItem() {} }))
const mockOwnDelivery = jest.fn()
jest.mock("@bugsnag/delivery-expo", () => () => ({ sendEvent: mockOwnDelivery }))

const posted = []
bugsnagApi.axiosInstance.defaults.adapter = async (config) => {
  posted.push(config.data)
  throw new Error("Network Error")
}

test("with a key, a report holds the user id and no content, and is dropped if unreachable", async () => {
  startCrashReports(undefined)
  reportFault(new Error("before there is a key"))

  startCrashReports("0123456789abcdef0123456789abcdef")
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false)
  nameUserInReports("u1")
  const message = "cat secret.txt\n    at secret (/home/owner/secret.js:1:1)"
  reportFault(new TypeError(message, { cause: new Error("another secret") }))
  await waitFor(() => expect(posted).toHaveLength(1))
  nameUserInReports(undefined)
  reportFault({ transcript: "secret" })
  await waitFor(() => expect(posted).toHaveLength(2))

  const [signedIn, signedOut] = posted.map((body) => JSON.parse(body).events[0])
  expect(posted.join()).not.toContain("secret")
  expect(signedIn.user).toEqual({ id: "u1" })
  expect(signedIn.exceptions[0].errorClass).toBe("TypeError")
  expect(signedIn.exceptions[0].stacktrace[0].file).toContain("crashReports.test")
  expect(signedIn.device.id).toBeUndefined()
  expect(signedOut.user).toEqual({})
  expect(mockOwnDelivery).not.toHaveBeenCalled()
})
