export * from "./agentContext"
export * from "./params"
export * from "./rootNavigation"
