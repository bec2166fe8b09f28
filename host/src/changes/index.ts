export { ChangeStore } from "./change-store"
export { StaleChanges } from "./types"
export type { Call, ChangeList, HeldChanges } from "./types"
