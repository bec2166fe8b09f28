import { createNavigationContainerRef } from "@react-navigation/native"
import type { StackParams } from "./params"

/** For navigating from outside a screen, as when a notification is tapped. */
export const rootNavigation = createNavigationContainerRef<StackParams>()
