// A script agent that does what its test tells it to, from inside `reins run`.
import { execFile } from "node:child_process"
import { connect } from "node:net"
import { createInterface } from "node:readline"

const test = connect(Number(process.argv[2]), "127.0.0.1")
test.on("close", () => process.exit(1)).on("error", () => {})

for await (const line of createInterface({ input: test })) {
  const { id, say, exit, command } = JSON.parse(line)
  const reply = (result = {}) => test.write(JSON.stringify({ id, ...result }) + "\n")
  if (exit !== undefined) process.exit(exit)
  if (say !== undefined) process.stdout.write(say + "\n", () => reply())
  if (command) {
    execFile(command[0], command.slice(1), (error, stdout, stderr) =>
      reply({ code: error ? (error.code ?? null) : 0, stdout, stderr }),
    )
  }
}
