import { createContext, useContext } from "react"

export const AgentIdContext = createContext("")

/** The agent whose tabs these are. */
export const useAgentId = () => useContext(AgentIdContext)
