import { render, screen } from "@testing-library/react-native"
import { aHost, anAgent } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import { ConfinementNote } from "./ConfinementNote"

const missing = { mode: "none", cause: "bubblewrap is missing", fix: "sudo apt install bubblewrap" }

test.each([
  [{ sandbox: "none" }, { sandbox: missing }, [missing.cause, missing.fix]],
  [{ kind: "script" }, {}, [/program of your own/]],
  [{ sandbox: "overlay", usesMcp: true }, {}, ["Its MCP tools are not confined"]],
  [{ sandbox: "overlay" }, {}, []],
])("an agent %j on a computer %j", async (agent, host, texts) => {
  await standIn.signIn({ hosts: [aHost(host)] })
  render(<ConfinementNote agent={anAgent(agent)} />)
  expect(!!screen.queryByTestId("confinement")).toBe(texts.length > 0)
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen()
})
