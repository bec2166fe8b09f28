import addressparser from "nodemailer/lib/addressparser"
import { z } from "zod"

const addressSchema = z.email({ pattern: z.regexes.html5Email })

/** From a list as people write one. Throws unless every entry is an address. */
export function addressesIn(text: string): { name: string; address: string }[] {
  const found = addressparser(text.replace(/[;\r\n]+/g, ","), { flatten: true })
  // The parser takes a second address for the first one's name.
  const isOne = ({ name, address }: (typeof found)[number]) =>
    addressSchema.safeParse(address).success && (name === address || !name.includes("@"))
  if (found.length > 0 && found.every(isOne)) return found
  throw new Error(`"${text}" is not a mail address, or a list of them with commas between`)
}
