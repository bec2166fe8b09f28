import type { Sheet } from "@reins/protocol"
import Scissors from "lucide-react-native/icons/scissors"
import TableIcon from "lucide-react-native/icons/table"
import { useMemo, useState } from "react"
import { Banner, EmptyState } from "@/components"
import { t } from "@/i18n"
import { visibleLine } from "@/utils/visibleText"
import { PartPicker } from "./PartPicker"
import { tableOfSheet } from "./tableOf"
import { TableView } from "./TableView"

export function SheetsView({ sheets }: { sheets: Sheet[] }) {
  const [chosen, setChosen] = useState(0)
  const sheet = sheets[chosen]
  const table = useMemo(() => sheet?.rows.length && tableOfSheet(sheet), [sheet])
  const labels = sheets.map(({ name }) => visibleLine(name))
  return (
    <>
      <PartPicker labels={labels} chosen={chosen} onChoose={setChosen} />
      {sheet?.truncated && <Banner inset icon={Scissors} text={t("files.cut")} />}
      {table ? (
        <TableView key={chosen} table={table} />
      ) : (
        <EmptyState icon={TableIcon} text={t("files.emptySheet")} />
      )}
    </>
  )
}
