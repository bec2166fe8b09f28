export { startRelay, type RelayOptions, type RunningRelay } from "./start"
export { backupRelay } from "./storage/backup"
export { Keeper, type AccountDevice } from "./keeper/keeper"
