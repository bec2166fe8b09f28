import { createHash } from "node:crypto"
import { setTimeout as sleep } from "node:timers/promises"

/** Chance that repeats for the same seed. */
export class Dice {
  private throws = 0

  constructor(private readonly seed: number) {}

  below(limit: number) {
    const bytes = createHash("sha1").update(`${this.seed}:${this.throws++}`).digest()
    return bytes.readUInt32BE() % limit
  }

  pick<T>(items: T[]) {
    return items[this.below(items.length)]
  }

  shuffle<T>(items: T[]) {
    const left = [...items]
    return items.map(() => left.splice(this.below(left.length), 1)[0])
  }

  pause(longestMs: number) {
    return sleep(this.below(longestMs))
  }
}
