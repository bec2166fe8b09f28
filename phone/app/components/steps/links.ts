import { createContext } from "react"
import { Linking } from "react-native"
import { t } from "@/i18n"
import { askToConfirm } from "../Confirmation"
import { showToast } from "../Toast"

/** Only web addresses: another scheme could open an app, this one included. */
export function addressOf(href: string): URL | undefined {
  if (!/^https?:\/\//i.test(href)) return undefined
  try {
    return new URL(href)
  } catch {
    return undefined
  }
}

/** Given around a file's own text, whose links may lead to the files beside it. */
export const OpenLinkedFile = createContext<((path: string) => void) | undefined>(undefined)

/** The path that a link names, if it has no scheme and no host. */
export function pathOf(href: string): string | undefined {
  if (/^([a-z][a-z\d+.-]*:|\/\/)/i.test(href)) return undefined
  try {
    return decodeURIComponent(href.replace(/[#?].*/s, "")) || undefined
  } catch {
    return undefined
  }
}

/** A phone's URL parser has no punycode, and would leave a look-alike letter in a host. */
const inAscii = (text: string) => text.replace(/[^ -~]+/gu, encodeURIComponent)

/** Names the real host first, since the link's text and even its address can pose as another. */
export async function offerLink({ host, href }: URL): Promise<void> {
  const confirmed = await askToConfirm({
    title: t("transcript.link.title"),
    message: t("transcript.link.goesTo", { host: inAscii(host), address: inAscii(href) }),
    action: t("transcript.link.open"),
  })
  if (!confirmed) return
  await Linking.openURL(href).catch(() =>
    showToast({ text: t("transcript.link.failed"), tone: "danger" }),
  )
}
