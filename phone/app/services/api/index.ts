export * from "./client"
export * from "./outcome"
export * from "./queryClient"
