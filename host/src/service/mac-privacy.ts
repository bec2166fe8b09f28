// macOS refuses a service things that it allows a terminal, and does not say that it was the one.
import { OS } from "../platform"

const HOME_NETWORKS = "10.0.0.0/8 172.16.0.0/12 192.168.0.0/16"
const OPEN_HOME_NETWORKS = ["Ethernet", "WiFi"]
  .map(
    (kind) =>
      `sudo defaults write com.apple.network.local-network Allowed${kind}LocalNetworkAddresses -array ${HOME_NETWORKS}`,
  )
  .join(" && ")

export function withNetworkAdvice(problem: string, os = OS): string {
  if (os !== "mac" || !problem.includes("EHOSTUNREACH")) return problem
  return `${problem} macOS may be keeping Reins off the local network. Allow node in System Settings, Privacy & Security, Local Network. If it is not listed, this allows every program from macOS 15.5 on, after a restart: ${OPEN_HOME_NETWORKS}`
}

export function withFolderAdvice(problem: string, os = OS): string {
  if (os !== "mac" || !problem.includes("EPERM")) return problem
  return `${problem} Allow ${process.execPath} in System Settings, Privacy & Security, under Files & Folders or Full Disk Access.`
}
