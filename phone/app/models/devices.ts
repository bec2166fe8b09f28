import {
  UNNAMED_DEVICE,
  type Device,
  type DeviceAccess,
  type NoticeSwitches,
} from "@reins/protocol"
import { create } from "zustand"
import { callRelay, type Outcome } from "@/services/api"
import { ownDeviceName } from "@/services/deviceName"
import { relayLink } from "@/services/socket"
import { keepOffline } from "@/services/storage/offlineCache"
import { indexById, type ById } from "@/utils/records"

interface DevicesState {
  /** The account's signed-in devices. A limited one knows only itself. */
  byId: ById<Device>
  /** The one that the app runs on. */
  thisId?: string
  /** Set when that one is limited. */
  access?: DeviceAccess
}

export const useDevices = create<DevicesState>(() => ({ byId: {} }))

/** False on a limited device, which is shown no control that the relay would refuse it. */
export const useIsOwner = () => useDevices((state) => !state.access)

export const useThisDeviceId = () => useDevices((state) => state.thisId)
export const useThisDevice = () => useDevices(({ byId, thisId = "" }) => byId[thisId])

export function thisDevice(): Device | undefined {
  const { byId, thisId = "" } = useDevices.getState()
  return byId[thisId]
}

export async function adoptDevice(call: Promise<Outcome<Device>>): Promise<Outcome<Device>> {
  const outcome = await call
  if (!outcome.ok) return outcome
  useDevices.setState(({ byId }) => ({ byId: { ...byId, [outcome.data.id]: outcome.data } }))
  return outcome
}

export const changeDevice = (
  id: string,
  input: { name?: string; notify?: Partial<NoticeSwitches>; access?: DeviceAccess | null },
) => adoptDevice(callRelay("PATCH /devices/:id", { id, input }))

let latestLoad = 0

export async function loadDevices(): Promise<void> {
  const load = ++latestLoad
  const list = await callRelay("GET /devices")
  if (list.ok && load === latestLoad) useDevices.setState({ byId: indexById(list.data.items) })
}

async function loadAndNameSelf(): Promise<void> {
  await loadDevices()
  const self = thisDevice()
  if (self?.name.startsWith(UNNAMED_DEVICE)) await changeDevice(self.id, { name: ownDeviceName() })
}

keepOffline("devices", useDevices, (state) => state)

relayLink.onBatch((frames) => {
  for (const frame of frames) {
    if (frame.type === "devices.changed") void loadDevices()
    if (frame.type !== "snapshot" || !frame.deviceId) continue
    useDevices.setState({ thisId: frame.deviceId, access: frame.access })
    void loadAndNameSelf()
  }
})
