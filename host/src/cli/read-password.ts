import { buffer } from "node:stream/consumers"

/** Never from an argument, which other programs and the shell's history can see. */
export async function readPassword(message: string): Promise<string> {
  if (process.stdin.isTTY)
    return (await import("@inquirer/prompts")).password({ message, mask: true })
  return new TextDecoder().decode(await buffer(process.stdin)).replace(/[\r\n]+$/, "")
}
