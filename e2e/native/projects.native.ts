import { cpSync, readFileSync, symlinkSync } from "node:fs"
import { createRequire } from "node:module"
import { join } from "node:path"
import { beforeAll, describe, expect, test } from "vitest"
import { expo, phone, root, scratchFolder } from "./expo.test-support"

const { AndroidConfig, XML } = createRequire(join(phone, "index.ts"))("expo/config-plugins")
const plist = createRequire(join(root, "node_modules/expo/"))("@expo/plist").default

const project = scratchFolder()
const read = (path: string) => readFileSync(join(project, path), "utf8")

beforeAll(async () => {
  for (const name of [
    "app.json",
    "app.config.ts",
    "package.json",
    "index.ts",
    "assets",
    "plugins",
  ]) {
    cpSync(join(phone, name), join(project, name), { recursive: true })
  }
  symlinkSync(join(root, "node_modules"), join(project, "node_modules"))
  await expo(project, "prebuild", "--no-install")
})

describe("the generated iOS project", () => {
  const info = () => plist.parse(read("ios/Reins/Info.plist"))

  test("asks for these permissions alone, each in the app's own words", () => {
    const reasons = Object.entries(info()).filter(([key]) => key.endsWith("UsageDescription"))
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Reins .*pairing code/),
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Reins .*relay/),
      NSMicrophoneUsageDescription: expect.stringMatching(/^Reins .*speak/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Reins .*photo/),
      NSSpeechRecognitionUsageDescription: expect.stringMatching(/^Reins .*on this phone/),
    })
  })

  test("may raise time-sensitive notifications, and does not ask for Apple's push service", () => {
    expect(plist.parse(read("ios/Reins/Reins.entitlements"))).toEqual({
      "com.apple.developer.usernotifications.time-sensitive": true,
    })
  })

  test("opens reins:// links, insists on HTTPS, and fetches no updates", () => {
    expect(info().CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain("reins")
    expect(info().NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false)
    expect(plist.parse(read("ios/Reins/Supporting/Expo.plist")).EXUpdatesEnabled).toBe(false)
  })
})

describe("the generated Android project", () => {
  const main = "android/app/src/main"
  const manifest = () => XML.parseXMLAsync(read(`${main}/AndroidManifest.xml`))
  const application = async () =>
    AndroidConfig.Manifest.getMainApplicationOrThrow(await manifest()).$

  test("asks for these permissions alone", async () => {
    const asked = (await manifest()).manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    expect(asked.sort()).toEqual([
      "CAMERA",
      "INTERNET",
      "READ_EXTERNAL_STORAGE",
      "RECORD_AUDIO",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ])
  })

  test("opens reins:// links, and keeps its cache out of backups", async () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(await manifest())).toContain("reins")
    expect(await application()).toMatchObject({ "android:allowBackup": "false" })
  })

  test("trusts an authority that the owner installs, and refuses plain HTTP", async () => {
    expect(await application()).toMatchObject({
      "android:networkSecurityConfig": "@xml/network_security_config",
    })
    const policy = await XML.parseXMLAsync(read(`${main}/res/xml/network_security_config.xml`))
    const [base] = policy["network-security-config"]["base-config"]
    expect(base.$.cleartextTrafficPermitted).toBe("false")
    expect(base["trust-anchors"][0].certificates.map(({ $ }) => $.src)).toEqual(["system", "user"])
  })
})
