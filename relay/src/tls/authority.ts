import { writePrivateFile } from "@reins/disk"
import "reflect-metadata"
import { KeyObject, randomBytes, webcrypto, X509Certificate } from "node:crypto"
import { existsSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { AsnConvert } from "@peculiar/asn1-schema"
import {
  GeneralName,
  GeneralSubtree,
  GeneralSubtrees,
  id_ce_nameConstraints,
  NameConstraints,
} from "@peculiar/asn1-x509"
import * as x509 from "@peculiar/x509"
import { describeIssue } from "@reins/protocol"
import { z } from "zod"
import { AUTHORITY_FILE } from "../storage/files"
import { localNames, PRIVATE_RANGES } from "./names"

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" }
const DAY = 24 * 60 * 60_000
const AUTHORITY_DAYS = 3650
/** Apple's systems refuse a longer-lived server certificate. */
const SERVER_DAYS = 390

const storedSchema = z.object({ pem: z.string(), key: z.string(), names: z.array(z.string()) })
type Stored = z.output<typeof storedSchema>

const newKeys = () => webcrypto.subtle.generateKey(ALGORITHM, true, ["sign", "verify"])
const pemOf = (key: webcrypto.CryptoKey) =>
  KeyObject.from(key).export({ type: "pkcs8", format: "pem" }).toString()
const forServers = () => new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth])

/** It starts a day early, for a phone whose clock is behind. */
const lasting = (days: number) => ({
  serialNumber: `01${randomBytes(15).toString("hex")}`,
  notBefore: new Date(Date.now() - DAY),
  notAfter: new Date(Date.now() + days * DAY),
  signingAlgorithm: ALGORITHM,
})

/** Whoever steals its key can pose as this relay or a private address, and never as a website. */
async function createAuthority(): Promise<Stored> {
  const [keys, names] = [await newKeys(), localNames()]
  const permitted = [
    ...names.map((dNSName) => ({ dNSName })),
    ...PRIVATE_RANGES.map(([network, prefix]) => ({ iPAddress: `${network}/${prefix}` })),
  ].map((name) => new GeneralSubtree({ base: new GeneralName(name) }))
  const constraints = new NameConstraints({ permittedSubtrees: new GeneralSubtrees(permitted) })
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    ...lasting(AUTHORITY_DAYS),
    name: `CN=Reins relay authority ${randomBytes(3).toString("hex")}`,
    keys,
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(
        x509.KeyUsageFlags.keyCertSign | x509.KeyUsageFlags.cRLSign,
        true,
      ),
      forServers(),
      new x509.Extension(id_ce_nameConstraints, true, AsnConvert.serialize(constraints)),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
    ],
  })
  return { pem: `${certificate.toString("pem")}\n`, key: pemOf(keys.privateKey), names }
}

function readAuthority(path: string): Stored {
  try {
    return storedSchema.parse(JSON.parse(new TextDecoder().decode(readFileSync(path))))
  } catch (error) {
    // JSON's own message would quote the file, which holds a key.
    const cause = error instanceof z.ZodError ? describeIssue(error) : "it is not JSON"
    throw new Error(
      `Cannot read ${path} (${cause}). Restore it, or delete it to make a new authority.`,
    )
  }
}

export async function loadAuthority(dataFolder: string) {
  const path = join(dataFolder, AUTHORITY_FILE)
  if (!existsSync(path)) writePrivateFile(path, JSON.stringify(await createAuthority(), null, 2))
  const { pem, key, names } = readAuthority(path)
  const issuer = new x509.X509Certificate(pem)
  const signingKey = await webcrypto.subtle.importKey(
    "pkcs8",
    x509.PemConverter.decodeFirst(key),
    ALGORITHM,
    false,
    ["sign"],
  )

  return {
    pem,
    fingerprint: new X509Certificate(pem).fingerprint256.replaceAll(":", "").toLowerCase(),
    async issue(addresses: string[]): Promise<{ cert: string; key: string }> {
      const keys = await newKeys()
      const certificate = await x509.X509CertificateGenerator.create({
        ...lasting(SERVER_DAYS),
        subject: "CN=Reins relay",
        issuer: issuer.subjectName,
        publicKey: keys.publicKey,
        signingKey,
        extensions: [
          new x509.BasicConstraintsExtension(false, undefined, true),
          new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
          forServers(),
          new x509.SubjectAlternativeNameExtension([
            ...names.map((value) => ({ type: "dns" as const, value })),
            ...addresses.map((value) => ({ type: "ip" as const, value })),
          ]),
          await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
        ],
      })
      return { cert: `${certificate.toString("pem")}\n${pem}`, key: pemOf(keys.privateKey) }
    },
  }
}
