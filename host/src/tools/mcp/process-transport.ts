import { once } from "node:events"
import { ReadBuffer, serializeMessage } from "@modelcontextprotocol/sdk/shared/stdio.js"
import type { Transport } from "@modelcontextprotocol/sdk/shared/transport.js"
import type { JSONRPCMessage } from "@modelcontextprotocol/sdk/types.js"
import type { SpawnedProcess } from "../../driver/driver"
import { BoundedText } from "../../text/bounded-text"

/** MCP over stdio. The SDK's own transport starts the process itself, out of Stop's reach. */
export class ProcessTransport implements Transport {
  onclose?: () => void
  onerror?: (error: Error) => void
  onmessage?: (message: JSONRPCMessage) => void
  /** Usually says why a server would not start. */
  readonly errorOutput = new BoundedText(1000)
  private readonly incoming = new ReadBuffer()
  private server: SpawnedProcess | undefined

  constructor(private readonly spawn: () => SpawnedProcess) {}

  async start(): Promise<void> {
    this.server = this.spawn()
    const { child } = this.server
    child.stdout.on("data", (chunk: Buffer) => this.receive(chunk))
    child.stderr.setEncoding("utf8").on("data", (text: string) => this.errorOutput.add(text))
    child.stdin.on("error", (error) => this.onerror?.(error))
    child.on("close", () => this.onclose?.())
    await once(child, "spawn")
  }

  async send(message: JSONRPCMessage): Promise<void> {
    this.server?.child.stdin.write(serializeMessage(message))
  }

  async close(): Promise<void> {
    await this.server?.killTree()
  }

  private receive(chunk: Buffer): void {
    try {
      this.incoming.append(chunk)
    } catch {
      // An answer past the buffer's limit is lost, and closing fails the call that waits for it.
      return void this.close()
    }
    for (;;) {
      try {
        const message = this.incoming.readMessage()
        if (!message) return
        this.onmessage?.(message)
      } catch (error) {
        this.onerror?.(error as Error)
      }
    }
  }
}
