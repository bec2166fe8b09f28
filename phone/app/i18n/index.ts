import { createInstance } from "i18next"
import { agents } from "./strings/agents"
import { away } from "./strings/away"
import { changes } from "./strings/changes"
import { common } from "./strings/common"
import { displays } from "./strings/displays"
import { files } from "./strings/files"
import { inbox } from "./strings/inbox"
import { logins } from "./strings/logins"
import { losses } from "./strings/losses"
import { newAgent } from "./strings/newAgent"
import { notifications } from "./strings/notifications"
import { pair } from "./strings/pair"
import { purchases } from "./strings/purchases"
import { questions } from "./strings/questions"
import { requests } from "./strings/requests"
import { review } from "./strings/review"
import { rules } from "./strings/rules"
import { schedules } from "./strings/schedules"
import { sends } from "./strings/sends"
import { settings } from "./strings/settings"
import { signIn } from "./strings/signIn"
import { transcript } from "./strings/transcript"
import { undo } from "./strings/undo"
import { voice } from "./strings/voice"

const translation = {
  agents,
  away,
  changes,
  common,
  displays,
  files,
  inbox,
  logins,
  losses,
  newAgent,
  notifications,
  pair,
  purchases,
  questions,
  requests,
  review,
  rules,
  schedules,
  sends,
  settings,
  signIn,
  transcript,
  undo,
  voice,
}

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation }
  }
}

const english = createInstance()
void english.init({
  lng: "en",
  resources: { en: { translation } },
  initAsync: false,
  showSupportNotice: false,
  // React draws strings as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
})

export const t = english.t
