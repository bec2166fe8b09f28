/** A native build holds its own script, and is replaced by installing another. */
export function watchForNewBuild(_offer: (reload: () => void) => void): () => void {
  return () => {}
}
