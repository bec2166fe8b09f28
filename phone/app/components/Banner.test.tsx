import { PROTOCOL_VERSION } from "@reins/protocol"
import { render, renderHook, screen } from "@testing-library/react-native"
import { useHomeOnly } from "@/hooks/useHomeOnly"
import { useOnline, useSession } from "@/models"
import { aHost } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import { OfflineBanner } from "./Banner"

const [older, newer] = [PROTOCOL_VERSION - 1, PROTOCOL_VERSION + 1]

test.each([
  [{ protocol: older }, /Update the relay/, false],
  [{ protocol: newer }, /Update this app/, false],
  [{ hosts: [aHost({ protocol: older })] }, /Update Reins on study-pc/, true],
  [{ hosts: [aHost({ protocol: newer })] }, /study-pc runs a newer Reins. Update the relay/, true],
])("another version is named: %j", async (snapshot, advice, mayAnswer) => {
  await standIn.signIn(snapshot)
  expect(renderHook(useOnline).result.current).toBe(mayAnswer)
  render(<OfflineBanner />)
  expect(screen.getByText(advice)).toBeOnTheScreen()
})

test.each([
  ["https://192.168.1.20:7346", expect.stringContaining("only at home")],
  ["https://Study-PC.local:7346", expect.stringContaining("only at home")],
  ["http://127.0.0.1:7346", expect.stringContaining("only on the computer")],
  ["https://reins.example.com", undefined],
])("where %s works", (address, note) => {
  useSession.setState({ address })
  expect(renderHook(useHomeOnly).result.current).toEqual(note)
})
