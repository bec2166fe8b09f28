/** `unavailable`: there is nothing on this device to give permission for. */
export type Permission = "granted" | "denied" | "undetermined" | "unavailable"
