import { randomInt } from "node:crypto"
import { placeholderFor } from "@reins/protocol"
import type { Secrets } from "../../secrets/secrets"
import { loginValue, replacePlaceholders } from "../../web/placeholders"

const DIGITS = "0123456789"
const LETTERS = "abcdefghijkmnpqrstuvwxyzABCDEFGHJKLMNPQRSTUVWXYZ"
const FEWEST_CHARS = 4

/**
 * A page is never given a password. It gets random text of the same shape, which passes its checks
 * and which no encoding changes, and the password takes that text's place in an allowed request.
 */
export class StandIns {
  /** A password has been typed, and nothing sent since. */
  isFresh = false
  private readonly byName = new Map<string, string>()

  constructor(private readonly secrets: Secrets) {}

  /** What to type into a field of this site. Throws for a login of another. */
  toType(text: string, site: URL): string {
    return replacePlaceholders(text, (given) => {
      const value = loginValue(this.secrets, given, site)
      const { name } = this.secrets.loginNamed(given)!
      const alphabet = /^\d+$/.test(value) ? DIGITS : LETTERS + DIGITS
      const length = Math.max(value.length, FEWEST_CHARS)
      const fresh = Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join("")
      this.isFresh = true
      if (!this.byName.has(name)) this.byName.set(name, fresh)
      return this.byName.get(name)!
    })
  }

  /** Puts the placeholders back. `spell` is for text that is not UTF-8. */
  restore(text: string, spell: (placeholder: string) => string = String): string {
    let restored = text
    for (const [name, standIn] of this.byName) {
      const alone = new RegExp(`(?:(?<![a-z\\d])|(?<=%[\\da-f]{2}))${standIn}(?![a-z\\d])`, "gi")
      const found = standIn.length < 8 ? alone : standIn
      restored = restored.replaceAll(found, () => spell(placeholderFor(name)))
    }
    return restored
  }
}
