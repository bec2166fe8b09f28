import AsyncStorage from "@react-native-async-storage/async-storage"
import type { StoreApi } from "zustand"

export const CACHE_FORMAT = 1
/** One store's share. Android reads at most 2 MB a key, and a browser keeps about 5 MB in all. */
export const CACHE_ENTRY_CHARS = 600_000
const PREFIX = "reins.cache."
const WRITE_DELAY = 1000

interface Member {
  restore(): Promise<void>
  save(): Promise<void>
  reset(): void
}

const members = new Map<string, Member>()
const changed = new Set<Member>()
let active = false
let timer: ReturnType<typeof setTimeout> | undefined

/**
 * Keeps what `pick` returns for reading offline, and empties the store at sign-out. Call it beside
 * the store's definition. `pick` must fit CACHE_ENTRY_CHARS (see `takeWithin`) or is not kept.
 */
export function keepOffline<State>(
  name: string,
  store: StoreApi<State>,
  pick: (state: State) => Partial<State>,
): void {
  const key = PREFIX + name
  let newerFormat = false
  // The cache is a convenience: with a full disk or a damaged entry, the relay fills the store.
  const ignore = () => undefined
  const read = async () => {
    const entry = JSON.parse((await AsyncStorage.getItem(key)) ?? "{}")
    newerFormat = entry.format > CACHE_FORMAT
    if (entry.format === CACHE_FORMAT) store.setState(entry.state)
  }
  const write = async () => {
    if (newerFormat) return
    const text = JSON.stringify({ format: CACHE_FORMAT, state: pick(store.getState()) })
    if (text.length > CACHE_ENTRY_CHARS) await AsyncStorage.removeItem(key)
    else await AsyncStorage.setItem(key, text)
  }
  const member: Member = {
    restore: () => read().catch(ignore),
    save: () => write().catch(ignore),
    reset: () => store.setState(store.getInitialState(), true),
  }
  members.set(name, member)
  store.subscribe(() => {
    if (!active) return
    changed.add(member)
    timer ??= setTimeout(flushCache, WRITE_DELAY)
  })
  if (active) void member.restore()
}

export async function openCache(): Promise<void> {
  await Promise.all([...members.values()].map((member) => member.restore()))
  active = true
}

function takeChanged(): Member[] {
  clearTimeout(timer)
  timer = undefined
  const due = [...changed]
  changed.clear()
  return due
}

/** Writes now what would be written within a second. */
export async function flushCache(): Promise<void> {
  await Promise.all(takeChanged().map((member) => member.save()))
}

export async function eraseCache(): Promise<void> {
  active = false
  takeChanged()
  members.forEach((member) => member.reset())
  const keys = await AsyncStorage.getAllKeys()
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(PREFIX)))
}

/** The leading items whose JSON fits in `chars`. */
export function takeWithin<Item>(items: Item[], chars = CACHE_ENTRY_CHARS * 0.9): Item[] {
  let left = chars
  const end = items.findIndex((item) => (left -= JSON.stringify(item).length + 1) < 0)
  return end < 0 ? items : items.slice(0, end)
}
