export * from "./client"
export * from "./outcome"
