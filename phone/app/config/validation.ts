import { z } from "zod"

// The web app's content security policy forbids eval, which zod otherwise tries.
z.config({ jitless: true })
