// With no argument, the whole set-up. `install`, `cli` or `web` does that part alone.
import { buildCli, buildWeb, install, prepare, setUp } from "./lib/setup.js"

const parts = { install, prepare, cli: buildCli, web: buildWeb }
await (parts[process.argv[2]] ?? setUp)()
