/** Text as a search compares it: letter case and Unicode form do not count. */
export const folded = (text: string) => text.normalize().toLowerCase()
