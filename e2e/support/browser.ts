import AxeBuilder from "@axe-core/playwright"
import { test as base, expect, type Page } from "@playwright/test"
import type { Computer } from "./computer"
import type { Owner } from "./owner"
import { World } from "./world"

export { expect }
export { until } from "./until"

/** Signs in through the screens, with the code that the relay prints. */
export async function signIn(
  page: Page,
  world: World,
  { email = "owner@home.example", url = world.url } = {},
) {
  await page.goto(url)
  await page.getByLabel("Email").fill(email)
  const code = await world.printedCode(email, () =>
    page.getByRole("button", { name: "Send code" }).click(),
  )
  await page.getByLabel("One-time code").fill(code)
  const field = page.getByLabel("One-time code")
  await page.getByRole("button", { name: "Sign in" }).click()
  await expect(field).toBeHidden()
}

/** Checks the screen in view against WCAG 2.2 A and AA. */
export async function expectAccessible(page: Page) {
  const tags = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"]
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page }).withTags(tags).analyze()
    expect(violations.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([])
    // Text that is still fading in has too little contrast.
  }).toPass({ intervals: [400], timeout: 15_000 })
}

interface Household {
  world: World
  /** The same account as `phone`, without a screen. */
  owner: Owner
  computer: Computer
  /** The app, signed in, on Agents. A crash or a blocked resource in it fails the test. */
  phone: Page
  /** Opens another signed-in device with storage of its own. */
  device: (options?: {
    url?: string
    viewport?: { width: number; height: number }
  }) => Promise<Page>
}

export const test = base.extend<Household>({
  world: async ({}, use) => {
    const world = await World.start()
    await use(world)
    await world.close()
  },
  owner: async ({ world }, use) => use(await world.signIn()),
  computer: async ({ world, owner }, use) => use(await world.computer(owner)),
  phone: async ({ page, world, computer: _paired }, use) => {
    const faults: string[] = []
    page.on("pageerror", (error) => faults.push(error.message))
    page.on("console", (line) => {
      if (line.text().includes("Content Security Policy")) faults.push(line.text())
    })
    await signIn(page, world)
    await use(page)
    expect(faults).toEqual([])
  },
  device: async ({ browser, world, viewport }, use) => {
    const pages: Page[] = []
    await use(async ({ url, ...options } = {}) => {
      const page = await (await browser.newContext({ viewport, ...options })).newPage()
      pages.push(page)
      await signIn(page, world, { url })
      return page
    })
    for (const page of pages) await page.context().close()
  },
})
