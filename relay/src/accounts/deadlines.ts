import type { Deadline } from "../core/deadline"
import { signOutDeadline } from "../devices/routes"
import { noticeDeadline } from "../push/outbox"
import { proDeadline, proWarningDeadline } from "./pro"

export const ACCOUNT_DEADLINES: Deadline[] = [
  signOutDeadline,
  proDeadline,
  proWarningDeadline,
  noticeDeadline,
]
