export interface Receiver {
  id: string
  name: string
  /** Why the owner must be asked, whatever the rules say. */
  askAnyway?: string
}

/** A run's way to the other agents on its computer. Both throw if that agent cannot take one. */
export interface HandOffs {
  find(name: string): Receiver
  /** Copies the files into its folder, and starts it once it is free. Does not pass the gate by itself. */
  send(to: Receiver, text: string, files: { name: string; content: Buffer }[]): void
}
