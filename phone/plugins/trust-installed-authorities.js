// Android apps ignore authorities that the user installs unless they opt in, and a relay on the
// home network signs its own certificate.
const { mkdir, writeFile } = require("node:fs/promises")
const { join } = require("node:path")
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins")

const policy = (cleartext) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${cleartext}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`

async function writePolicies(mod) {
  // A debug build loads its script from Metro over plain HTTP.
  for (const [variant, cleartext] of Object.entries({ main: false, debug: true })) {
    const folder = join(mod.modRequest.platformProjectRoot, "app/src", variant, "res/xml")
    await mkdir(folder, { recursive: true })
    await writeFile(join(folder, "network_security_config.xml"), policy(cleartext))
  }
  return mod
}

function namePolicy(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
  application.$["android:networkSecurityConfig"] = "@xml/network_security_config"
  return mod
}

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ["android", writePolicies]), namePolicy)
