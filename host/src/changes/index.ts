export { ChangeStore } from "./change-store"
export { StaleChanges } from "./types"
export type { Author, ChangeList, HeldChanges } from "./types"
