import type { RunContext, UnreadInstruction } from "../../driver/driver"
import { picturesAmong } from "../../files/picture"
import type { ToolResult } from "../../tools/tool"
import { NO_PICTURES, PICTURE_NOT_SHOWN } from "../guidance"

/** One turn's pictures. An agent that takes none gets only their paths, and the owner is told. */
export class Pictures {
  anySent = false
  private told = false

  constructor(
    private readonly context: Pick<RunContext, "step">,
    private readonly agent: { takesPictures: boolean },
  ) {}

  async of(instructions: UnreadInstruction[]): Promise<string[]> {
    const pictures = await picturesAmong(instructions.flatMap(({ files = [] }) => files))
    return pictures.length > 0 && this.maySend() ? pictures : []
  }

  inResult(result: ToolResult): ToolResult {
    if (!result.pictures || this.maySend()) return result
    return { outcome: result.outcome, text: `${result.text}\n${PICTURE_NOT_SHOWN}` }
  }

  private maySend(): boolean {
    if (this.agent.takesPictures) return (this.anySent = true)
    if (!this.told) this.context.step({ kind: "output", text: NO_PICTURES })
    this.told = true
    return false
  }
}
