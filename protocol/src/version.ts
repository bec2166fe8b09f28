/** Exchanged in `hello` and `welcome`. A peer that names no version speaks version 1. */
export const PROTOCOL_VERSION = 2
