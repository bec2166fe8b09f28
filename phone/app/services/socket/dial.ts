/** React Native's WebSocket takes headers, which the DOM's types do not know. */
type NativeSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket

export function dial(url: string, token: string): WebSocket {
  const headers = { Authorization: `Bearer ${token}` }
  return new (WebSocket as NativeSocket)(url, undefined, { headers })
}
