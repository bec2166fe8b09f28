import type { Deadline } from "../core/deadline"
import { proDeadline } from "./pro"

export const ACCOUNT_DEADLINES: Deadline[] = [proDeadline]
