import { DURATIONS, type ApprovalRequest } from "@reins/protocol"
import { irreversibleReason, type Review, type Risk, type RiskKind } from "@reins/rules"
import { millisecondsInDay } from "date-fns/constants"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import FolderOpen from "lucide-react-native/icons/folder-open"
import Lock from "lucide-react-native/icons/lock"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import Undo from "lucide-react-native/icons/undo-2"
import Wallet from "lucide-react-native/icons/wallet"
import { t } from "@/i18n"
import { isCommand } from "@/utils/actionText"
import { spendingText } from "@/utils/moneyText"
import { homePath, visibleLine, visibleText } from "@/utils/visibleText"
import { FactLine } from "../FactLine"
import { Text } from "../Text"

const EVERYDAY: RiskKind[] = ["writes_outside", "sends_data"]

export const isGrave = ({ kind }: Risk) => !EVERYDAY.includes(kind)

/** Where the words alone are alarming, seeing the changes is the next step, and Allow is not. */
export const isBestTried = ({ trial }: ApprovalRequest, { risks }: Review) =>
  (trial === "offered" || trial === "running") && risks.some(isGrave)

/** Only Reins' own file tools, and commands whose changes it holds back, put deleted files aside. */
function keepsDeletes(request: ApprovalRequest, { actionType }: Review): boolean {
  const { scene, changes } = request
  const deletes = changes ? changes.counts.deleted > 0 : actionType === "file_delete"
  return deletes && (isCommand(request) ? scene.sandbox === "overlay" : !!scene.sandbox)
}

interface Props {
  request: ApprovalRequest
  review: Review
  /** A sentence that is on screen already, and is not said again. */
  said?: string
}

/** What the owner must know before Allow: the risks, the reach, and whether it can be undone. */
export function Consequences({ request, review, said = "" }: Props) {
  const { folders = [], scene } = request
  const { risks } = review
  const irreversible = irreversibleReason(request)
  // The risk of an unconfined command says so itself.
  const saidFinal = risks.some(({ kind }) => kind === "unconfined")
  const names = folders.map((folder) => visibleLine(homePath(folder, scene.home))).join(", ")
  const outcome = request.changes?.total ? "midway" : "outright"
  const days = DURATIONS.keptFiles / millisecondsInDay
  return (
    <>
      {request.failure !== undefined && (
        <FactLine icon={CircleAlert} tone="danger" text={t(`requests.failed.${outcome}`)}>
          <Text testID="failure" preset="caption" selectable>
            {visibleText(request.failure)}
          </Text>
        </FactLine>
      )}
      {risks
        .filter(({ text }) => !said.includes(text))
        .map((risk) => (
          <FactLine
            key={risk.kind}
            icon={TriangleAlert}
            tone={isGrave(risk) ? "danger" : "plain"}
            text={visibleLine(risk.text)}
          />
        ))}
      {request.spending && (
        <FactLine icon={Wallet} text={spendingText(request, request.spending)} />
      )}
      {names !== "" && <FactLine icon={FolderOpen} text={t("requests.folders", { names })} />}
      {irreversible && !saidFinal && (
        <FactLine
          icon={Lock}
          tone={risks.length > 0 ? "plain" : "dim"}
          text={visibleLine(irreversible)}
        />
      )}
      {!irreversible && keepsDeletes(request, review) && (
        <FactLine icon={Undo} tone="dim" text={t("requests.kept", { days })} />
      )}
    </>
  )
}
