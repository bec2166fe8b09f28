export const OS = process.platform === "darwin" ? "mac" : "linux"
