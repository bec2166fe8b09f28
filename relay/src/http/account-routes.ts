import { accountRoutes, signInRoutes } from "../accounts/routes"
import { displayModeRoutes, hostDisplayRoutes, ownerDisplayRoutes } from "../displays/routes"
import { claimRoutes, pairingRoutes } from "../pairing/routes"

/** The routes of accounts, devices, pairing and displays, by who may call them. */
export const ACCOUNT_ROUTES = {
  open: { ...signInRoutes, ...claimRoutes },
  owner: { ...accountRoutes, ...pairingRoutes, ...ownerDisplayRoutes },
  display: displayModeRoutes,
  host: hostDisplayRoutes,
}

/** Routes that make or take a short code. */
export const RATE_LIMITED = /^POST \/(auth\/(code|verify)|pairing|display\/exit)/
