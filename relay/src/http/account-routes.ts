import { accountRoutes, signInRoutes } from "../accounts/routes"
import { deviceRoutes } from "../devices/routes"
import { displayModeRoutes, hostDisplayRoutes, ownerDisplayRoutes } from "../displays/routes"
import { claimRoutes, pairingRoutes } from "../pairing/routes"
import { hostPushRoutes, pushRenewalRoutes, pushRoutes } from "../push/routes"

/** The routes of accounts, devices, pairing and displays, by who may call them. */
export const ACCOUNT_ROUTES = {
  open: { ...signInRoutes, ...claimRoutes, ...pushRenewalRoutes },
  owner: {
    ...accountRoutes,
    ...deviceRoutes,
    ...pushRoutes,
    ...pairingRoutes,
    ...ownerDisplayRoutes,
  },
  display: displayModeRoutes,
  host: { ...hostDisplayRoutes, ...hostPushRoutes },
}

/** Routes that make or take a short code, or post to another server. */
export const RATE_LIMITED =
  /^POST \/(auth\/(code|verify)|pairing|display\/exit|me\/delete-code|push\/(test|renewal))|^DELETE \/me$/
