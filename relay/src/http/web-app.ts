import { resolve } from "node:path"
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify"

/** The exporter puts a hash of the content in these files' names. */
const HASHED = /[.-][0-9a-f]{20,}(@\dx)?\.[\w.]+$/

/**
 * Scripts come only from the relay, and the page can reach nothing else. Inline styles are how
 * react-native-web draws, and WebAssembly is the QR reader.
 */
export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "font-src 'self'",
  "media-src 'self' blob:",
  "connect-src 'self' data: blob:",
  "worker-src 'self'",
  "manifest-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join("; ")

/** A browser opening a page, as opposed to the app calling the API. */
export const isNavigation = ({ method, headers }: FastifyRequest) =>
  method === "GET" && !headers.authorization && !!headers.accept?.includes("text/html")

export const sendApp = (reply: FastifyReply) => reply.sendFile("index.html")

export async function addWebApp(app: FastifyInstance, folder: string): Promise<void> {
  const { default: serveFiles } = await import("@fastify/static")
  await app.register(serveFiles, {
    root: resolve(folder),
    preCompressed: true,
    cacheControl: false,
    dotfiles: "ignore",
  })
  app.addHook("onSend", async (request, reply) => {
    const { statusCode } = reply
    const isFile = statusCode < 400 && reply.hasHeader("etag")
    if (!isFile) return
    const hashed = !request.is404 && HASHED.test(request.url.split("?")[0] ?? "")
    reply.header("cache-control", hashed ? "public, max-age=31536000, immutable" : "no-cache")
    reply.header("vary", "accept, accept-encoding")
  })
}
