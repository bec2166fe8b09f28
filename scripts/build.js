// With no argument, the whole set-up. `cli` or `web` builds that part alone.
import { buildCli, buildWeb, setUp } from "./lib/setup.js"

const parts = { cli: buildCli, web: buildWeb }
await (parts[process.argv[2]] ?? setUp)()
