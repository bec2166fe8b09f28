export const voice = { title: "Voice" } as const
