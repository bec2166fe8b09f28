import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { gzipSync } from "node:zlib"
import { beforeAll, describe, expect, test } from "vitest"
import { expo, phone, root, scratchFolder } from "./expo.test-support"

const output = scratchFolder()

/** What minifying would leave of the stand-ins. A colour library pads with "000000".substring. */
const STAND_IN_TRACES = [
  /["'`]000000["'`](?!\.substring)/,
  /owner-token/,
  /relay\.test/,
  /\.dialled\b/,
]

function textOf(folder: string, ending: string) {
  const names = readdirSync(folder).filter((name) => name.endsWith(ending))
  expect(names).not.toEqual([])
  return names.map((name) => readFileSync(join(folder, name), "utf8"))
}

const tracesIn = (texts: string[]) =>
  STAND_IN_TRACES.filter((trace) => texts.some((text) => trace.test(text)))

beforeAll(async () => {
  const platforms = ["--platform", "ios", "--platform", "android"]
  await expo(
    phone,
    "export",
    ...platforms,
    "--no-bytecode",
    "--source-maps",
    "--output-dir",
    output,
  )
})

test("each trace looked for is in the stand-ins", () => {
  expect(tracesIn(textOf(join(phone, "app/standIns"), ".ts"))).toEqual(STAND_IN_TRACES)
})

describe.each(["ios", "android"])("the %s release bundle", (platform) => {
  const folder = join(output, "_expo/static/js", platform)
  const sources = () => textOf(folder, ".map").flatMap((map) => JSON.parse(map).sources)

  test("holds every screen", () => {
    const bundled = sources().join("\n")
    const screens = readdirSync(join(phone, "app/screens"))
    expect(screens.filter((screen) => !bundled.includes(`app/screens/${screen}/`))).toEqual([])
  })

  test("keeps the token in the keychain, and takes none of the web's twins", () => {
    expect(sources()).toContainEqual(expect.stringContaining("expo-secure-store"))
    const webOnly = /phone\/app\/.*\.web\.tsx?$|^\/app\/.*\.web\.tsx?$|\/react-native-web\//
    expect(sources().filter((source) => webOnly.test(source))).toEqual([])
  })

  test("takes the fonts that have no ligatures", () => {
    const bundle = textOf(folder, ".js").join()
    expect(bundle).toContain("dist/fonts")
    expect(bundle).not.toContain("@expo-google-fonts")
  })

  test('has no stand-in and no "000000" sign-in', () => {
    const forTests = /standIns|\.test-support|\.test\.tsx?$|eventemitter3|protocol\/src\/testing/
    expect(sources().filter((source) => forTests.test(source))).toEqual([])
    expect(tracesIn(textOf(folder, ".js"))).toEqual([])
  })
})

test('the built web app has no stand-in and no "000000" sign-in', () => {
  expect(tracesIn(textOf(join(root, "dist/web/_expo/static/js/web"), ".js"))).toEqual([])
})

test("the web app's first load is under 1 MB of script, even without brotli", () => {
  const read = (path: string) => readFileSync(join(root, "dist/web", path))
  const scripts = [...String(read("index.html")).matchAll(/src="([^"]+\.js)"/g)]
  expect(scripts).not.toEqual([])
  const sizes = scripts.map(([, path]) => gzipSync(read(path), { level: 9 }).length)
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(1_000_000)
})
