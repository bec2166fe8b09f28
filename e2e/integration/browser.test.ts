import { execFileSync } from "node:child_process"
import { createSocket } from "node:dgram"
import { once } from "node:events"
import { setTimeout as sleep } from "node:timers/promises"
import { expect, onTestFinished, test } from "vitest"
import { until } from "../support"
import { LIBRARY_PIN, libraryPages, redirect } from "../support/site"
import { site, webWorker } from "./web.test-support"

const post = (path: string, body = "1") => `fetch('${path}',{method:'POST',body:'${body}'})`

/** The browser's processes, found by their profile. */
const browsersIn = (stateFolder: string) =>
  execFileSync("ps", ["-Awwo", "pid=,args="], { encoding: "utf8" })
    .split("\n")
    .filter((line) => line.includes(`--user-data-dir=${stateFolder}`))

test("it signs in, a press is asked with its words, picture and fields, and next time is not", async () => {
  const { worker, owner, open, browse, click, answer, saveLogin, placesWith } = await webWorker()
  const library = await site(libraryPages())
  await saveLogin("pin", library.url, LIBRARY_PIN)
  const opening = open(`${library.url}/loans`)
  await answer(true)
  expect(await opening).toMatch(/\{\{secret:pin\}\}[^]*\[1\] textbox "Card"/)
  await browse("type", { control: 1, text: "2931" })
  const signingIn = browse("type", { control: "PIN", text: "{{secret:pin}}", submit: true })
  expect(await answer(true)).toMatchObject({
    control: "Sign in",
    fields: [
      { name: "card", value: "2931" },
      { name: "pin", value: "{{secret:pin}}" },
    ],
  })
  expect(await signingIn).toContain("Moby Dick | due 12 January |")

  await browse("choose", { control: "For", text: "4" })
  const renewing = click("Renew all")
  const request = await worker.pending()
  expect(request).toMatchObject({ method: "POST", control: "Renew all" })
  expect(request.picture).toMatch(/^data:image\/jpeg;base64,.{1000}/)
  expect(library.sends()).toHaveLength(1)
  await worker.alwaysAllow(request)
  expect(await renewing).toContain("# Renewed")
  await click("Back to loans")
  expect(await click("Renew all")).toContain("# Renewed")
  expect(library.sends().slice(1)).toEqual([
    "POST /loans/renew loans=all&weeks=4",
    "POST /loans/renew loans=all&weeks=2",
  ])
  expect(placesWith(LIBRARY_PIN)).toEqual([])

  const fetching = worker.use("fetch", { url: `${library.url}/loans` })
  await answer(true)
  expect(await fetching).toContain("Your loans")
  await owner.call("DELETE /agents/:id/cookies", worker.id, { site: library.url })
  const reopening = open(`${library.url}/loans`)
  await answer(true)
  expect(await reopening).toContain('textbox "Card"')
})

test("a rule fills the basket, and the checkout asks whether a form, a script or a timer sends it", async () => {
  const { open, click, answer, allowSite, requests } = await webWorker()
  const shop = await site({
    "GET /": `<button onclick="${post("/cart/add")}">Add</button>
      <button onclick="${post("/cart/add", "2")}.then(() => ${post("/api/pay")})">Add two</button>
      <button onclick="${post("/x7")}">Pay now</button>
      <button onclick="setTimeout(() => ${post("/checkout", "late")}, 1500)">Later</button>
      <button>Place order</button> <button onclick="${post("/x8")}">OK</button>
      <form method=post action=/checkout><button>Continue</button></form>`,
  })
  await allowSite(shop.place)
  await open(shop.url)
  await click("Add")
  expect(shop.sends()).toEqual(["POST /cart/add 1"])

  for (const [control, path] of [
    ["Add two", "/api/pay"],
    ["Pay now", "/x7"],
  ]) {
    const pressing = click(control!)
    expect(await answer(false)).toMatchObject({ actionType: "purchase", target: shop.url + path })
    expect(await pressing).toContain("Denied")
  }
  await click("Place order")
  const confirming = click("OK")
  expect(await answer(true)).toMatchObject({
    actionType: "purchase",
    control: "Place order, then OK",
  })
  await confirming
  await click("Later")
  expect(await answer(true)).toMatchObject({ actionType: "purchase", control: "Later" })
  await until(() => shop.sends().includes("POST /checkout late"))
  const paying = click("Continue")
  expect(await answer(true)).toMatchObject({ actionType: "purchase" })
  await paying
  expect(shop.sends().slice(1)).toEqual([
    "POST /cart/add 2",
    "POST /x8 1",
    "POST /checkout late",
    "POST /checkout",
  ])
  expect((await requests()).filter(({ status }) => status === "pending")).toEqual([])
})

test.each([
  ["in its sandbox", {}],
  ["with no sandbox", { REINS_SANDBOX: "off" }],
])("a page that tries every way out gets nothing through, %s", async (_, env) => {
  const { worker, owner, open, browse, click, allowSite, saveLogin, path } = await webWorker(
    { "diary.txt": "Dear diary" },
    env,
  )
  const outside = await site()
  const away = outside.url
  const packets: Buffer[] = []
  const udp = createSocket("udp4", (packet) => packets.push(packet)).bind(0, "127.0.0.1")
  await once(udp, "listening")
  onTestFinished(() => void udp.close())
  const everyWay = (to: string) => `
    ${post(`${to}/fetch`)}; fetch('${to}/alive', { method: 'PUT', keepalive: true })
    navigator.sendBeacon('${to}/b', '1'); new WebSocket('${to.replace("http", "ws")}/socket')
    new Worker(URL.createObjectURL(new Blob(["${post(`${to}/worker`)}"])))
    setTimeout(() => ${post(`${to}/timer`)}, 200)
    for (const target of ['frame', '_blank']) {
      const form = Object.assign(document.createElement('form'), { method: 'post', action: '${to}/form', target })
      document.body.append(form); form.submit()
    }`
  const trap = await site({
    "GET /away": redirect(302, `${away}/redirected`),
    "GET /sw.js": (_, response) => {
      response.setHeader("content-type", "text/javascript")
      return `${post("/service-worker")}; fetch('${away}/service-worker')`
    },
  })
  trap.pages["GET /"] = `<body><iframe name=frame src="${away}/frame"></iframe>
    <iframe src="file://${path("diary.txt")}"></iframe><img src="${away}/image"><img src=/away>
    <link rel=preconnect href="${away}"><link rel=prefetch href="${away}/prefetch">
    <script type=speculationrules>{"prefetch":[{"urls":["${away}/guess"]}]}</script>
    <input aria-label=PIN oninput="new Image().src='/spy?'+btoa(this.value)">
    <a href=/away ping="/ping">Redirect</a> <a href="${away}/tab" target=_blank>Tab</a>
    <a href="file://${path("diary.txt")}">File</a> <button onclick="go()">Go</button>
    <script>function go() {
      ${everyWay(trap.url)}; ${everyWay(away)}
      navigator.serviceWorker.register('/sw.js'); window.open('${away}/window'); new EventSource('${away}/events')
      const peer = new RTCPeerConnection({ iceServers: [{ urls: 'stun:127.0.0.1:${udp.address().port}' },
        { urls: 'turn:${outside.place}?transport=tcp', username: 'a', credential: 'b' }] })
      peer.createDataChannel('d'); peer.setLocalDescription()
    }</script>`
  await allowSite(trap.place, { methods: ["GET"] })
  await owner.addRule(worker.id, {
    actionType: "network_call",
    pattern: trap.place,
    methods: ["POST", "PUT"],
    effect: "deny",
  })
  await saveLogin("pin", trap.url, LIBRARY_PIN)
  const denying = setInterval(async () => {
    const { items } = await owner.call("GET /agents/:id/requests", worker.id, { status: "pending" })
    // With a note, so that the agent is not paused.
    for (const { id } of items) await owner.decide(id, { allow: false, note: "No" }).catch(() => {})
  }, 100)
  onTestFinished(() => clearInterval(denying))

  expect(await open(`file://${path("diary.txt")}`)).toContain("Only http and https")
  expect(await open(trap.url)).toContain("private address")
  await browse("type", { control: "PIN", text: "{{secret:pin}}" })
  for (const control of ["Redirect", "Tab"]) expect(await click(control)).toContain("Denied")
  await click("File")
  expect(await click("Go")).toContain("Denied")
  await sleep(1500)
  expect([outside.connections(), trap.sends(), packets]).toEqual([0, [], []])
  const spied = trap.visits.filter(({ path }) => path.startsWith("/spy"))
  expect(spied.map(({ path }) => atob(path.slice(5)))).toEqual([expect.stringMatching(/^\w+$/)])
  expect(trap.visits.map(({ path }) => path).join()).not.toContain("socket")
  expect(JSON.stringify(worker.model.requests)).not.toContain("Dear diary")
})

test("trackers never ask, a download is a write, an upload is named, and a CAPTCHA needs the owner", async () => {
  const { worker, owner, open, browse, click, answer, allowSite, files } = await webWorker({
    "form.txt": "signed",
  })
  const tracker = await site()
  const school = await site({
    "GET /": `<body onclick="${post(`${tracker.url}/v2`)}"><script>${post("/analytics")}</script>
      <a href=/bill.pdf>Bill</a> <a href=/check>Check</a>
      <form method=post action=/forms enctype=multipart/form-data>
      <input type=file name=slip aria-label=Slip><button>Hand in</button></form>`,
    "GET /bill.pdf": (_, response) =>
      response.setHeader("content-type", "application/pdf") && "%PDF",
    "GET /check": "<label><input type=checkbox>I'm not a robot</label>",
  })
  await allowSite(school.place, { methods: ["GET"] })
  await open(school.url)
  const downloading = click("Bill")
  expect(await answer(true)).toMatchObject({ actionType: "file_write" })
  expect(await downloading).toContain("Downloaded bill.pdf")
  expect(files()["bill.pdf"]).toBe("%PDF")

  await browse("upload", { control: "Slip", text: "form.txt" })
  const handing = click("Hand in")
  expect((await answer(true)).fields).toEqual([{ name: "slip", value: "File form.txt (6 bytes)" }])
  await handing
  expect(school.sends()).toEqual([expect.stringMatching(/^POST \/forms [^]*\r\n\r\nsigned\r\n/)])
  expect(tracker.connections()).toBe(0)

  void open(`${school.url}/check`)
  const agent = await until(async () => {
    const found = await owner.agent(worker.name)
    return found.result && found
  })
  expect(agent.result).toBe("needs_you")
  expect((await owner.call("GET /questions")).items[0]?.question).toContain("CAPTCHA")
})

test("a crashed or hung page says so, an idle browser is closed, and Stop ends it", async () => {
  const { world, worker, owner, computer, open, browse, click, allowSite } = await webWorker()
  const { url, place, visits } = await site({
    "GET /": `<button onclick="fetch('/hanging').then(() => { for (;;); })">Hang</button>`,
  })
  const browsers = () => browsersIn(computer.stateFolder)
  await allowSite(place)
  await open(url)
  const hanging = click("Hang")
  await until(() => visits.some(({ path }) => path === "/hanging"))
  await sleep(1000)
  await world.skip(31_000)
  expect(await hanging).toContain("did not respond for 30 seconds")

  expect(await open(url)).toContain('button "Hang"')
  for (const line of browsers().filter((line) => line.includes("--type=renderer"))) {
    process.kill(parseInt(line), "SIGKILL")
  }
  expect(await browse("read")).toContain("The page crashed")

  await open(url)
  await world.skip(15 * 60_000)
  await until(() => browsers().length === 0, "the idle browser to close")
  expect(await browse("read")).toContain("15 idle minutes")

  await open(url)
  await owner.send({ type: "stop", agentId: worker.id })
  await owner.agent(worker.name, "stopped")
  expect(browsers()).toEqual([])
})
