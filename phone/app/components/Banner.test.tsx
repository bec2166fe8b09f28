import { PROTOCOL_VERSION } from "@reins/protocol"
import { render, renderHook, screen } from "@testing-library/react-native"
import { useOnline } from "@/models"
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
