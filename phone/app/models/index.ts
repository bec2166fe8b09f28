// Importing a store subscribes it to the socket and the cache.
export * from "./account"
export * from "./agents"
export * from "./answerable"
export * from "./connection"
export * from "./hosts"
export * from "./requests"
export * from "./rules"
export * from "./session"
