import type { DeviceRef } from "@reins/protocol"
import { useThisDeviceId } from "@/models"
import { visibleLine } from "@/utils/visibleText"

/** The device's name, unless it is this one or was not recorded. */
export function useOtherDevice(device: DeviceRef | undefined): string | undefined {
  const ownId = useThisDeviceId()
  return device && device.id !== ownId ? visibleLine(device.name) : undefined
}
