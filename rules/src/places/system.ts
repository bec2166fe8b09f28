import type { SCRATCH as SCRATCH_ON_THE_WIRE } from "@reins/protocol"

/** Only its type is imported, so that the engine loads without the protocol's schemas. */
export const SCRATCH: typeof SCRATCH_ON_THE_WIRE = "/tmp"

const INSTALLED =
  /^\/(?:(?:usr|s?bin|lib\w*|etc|opt|nix|System|Applications|dev\/fd|proc\/self)(?:\/|$)|dev\/(?:null|zero|full|u?random|tty|std(?:in|out|err))$|proc\/(?:cpuinfo|meminfo|uptime|loadavg|version)$)/
const KERNEL = /^\/(?:(?:proc|sys|dev|run(?!\/media\/))(?:\/|$)|$)/

/** Programs and system files, which every command may read, in a trial too. */
export const isInstalled = (path: string) => INSTALLED.test(path)

/** Whether a folder holds ordinary files, so that changes to it can be held back. */
export const canBeHeldBack = (folder: string) => !KERNEL.test(folder)
