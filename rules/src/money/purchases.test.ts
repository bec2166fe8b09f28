import { describe, expect, test } from "vitest"
import { SCENE, reviewOf, ruleOf, under } from "../cases.test-support"
import { RuleIndex, couldSpend, headlineOf, refusalOf, ridesAlong } from "../index"
import type { JudgedAction, RuleLike } from "../index"

/** `POST /path body`. The labels in this file are model-labelled. */
function call(line: string, more: Partial<JudgedAction> = {}): JudgedAction {
  const [, method = "", path = "", body = ""] = /^(\w+) (\S+) ?(.*)$/s.exec(line) ?? []
  const target = path[0] === "/" ? `https://shop.example${path}` : path
  const preview = { kind: "http", body: `${method} ${target}\n\n${body}` } as const
  return { actionType: "network_call", target, method, preview, hasBody: body !== "", ...more }
}

const SITE = "call: shop.example"
const NEVER = "(deny) buy: *"
const verdictOf = (rules: (string | RuleLike)[], line: string, shops?: string[]) =>
  reviewOf(rules, call(line), { ...SCENE, shops }).verdict

test.each([
  "POST /checkout",
  "POST /shop/CheckOut.php",
  "POST /api/v2/pay",
  "POST /%70ay",
  "POST /api/orders",
  "PUT /orders/81/confirm",
  "POST /v1/payment_intents/pi_3Mt/confirm",
  "POST /gp/buy/spc/handlers/display.html",
  "POST /kasse/abschließen",
  "POST /commande/valider",
  "POST /finalizar-compra",
  "POST /注文を確定",
  "POST /?wc-ajax=checkout",
  "POST /index.php action=buy&id=4",
  "POST /x n=4111+1111+1111+1111",
  'POST /x {"a":{"b":[5555555555554444]}}',
  "POST /x cvv={{secret:CODE}}",
  "POST /x woocommerce_checkout_place_order=",
  'POST /x {"amount":40,"iban":"DE02"}',
  'POST /x --b\r\nContent-Disposition: form-data; name="paymentMethod"\r\n\r\nsaved\r\n--b--',
  "POST /x <Envelope><PlaceOrder><id>4</id></PlaceOrder></Envelope>",
  'POST /graphql {"query":"mutation { a: placeOrder(cart: 1) { id } }"}',
  "POST /graphql mutation { placeOrder { id } }",
  'POST /graphql [{"operationName":"CompleteCheckout"}]',
  "POST /orders/new",
  "POST /plans/subscribe",
  "GET /order/place",
  "GET /pay?bill=7",
  "GET /buy-now/42",
  "GET /checkout?confirm=1",
  "GET /shop.php?action=purchase&item=3",
])("%j is a purchase", (line) => {
  expect(reviewOf([SITE], call(line))).toMatchObject({
    verdict: "ask",
    actionType: "purchase",
    proposals: [],
  })
  expect(verdictOf([SITE, NEVER], line)).toBe("deny")
})

test.each([
  "POST /cart/add sku=milk&amount=2",
  "POST /checkout/cart/add/uenc/aHR0/product/7/",
  "POST /orders/search",
  "POST /payments/history",
  "POST /settings/sort-order",
  "POST /display/payload",
  "POST /newsletter/subscribe",
  "POST /login card_number=21234567890125&pin={{secret:PIN}}",
  "POST /notes text=remember+to+pay+and+buy+milk",
  'POST /graphql {"query":"query { orders { payment { id } } }"}',
  'POST /graphql {"query":"mutation { cartLinesAdd(q: 1) { cart { checkoutUrl } } }"}',
  "DELETE /orders/81",
  "POST /push/subscription",
  "GET /order/complete",
  "GET /checkout",
  "GET /static/checkout.js?v=3",
  "GET /blog/how-to-pay?id=4",
  "GET /search?q=buy+now",
  "GET /orders?payment_method=card",
])("%j is not", (line) => expect(verdictOf([SITE], line)).toBe("allow"))

test.each([
  ["POST", "Pay now", "purchase"],
  ["POST", "Place your order", "purchase"],
  ["POST", "Zahlungspflichtig bestellen", "purchase"],
  ["POST", "結帳", "purchase"],
  ["GET", "Buy now", "purchase"],
  ["GET", "Checkout", "network_call"],
  ["POST", "Renew all", "network_call"],
  ["POST", "Order history", "network_call"],
])("a %s by the control %j is a %s", (method, control, actionType) => {
  const action = call(`${method} /x7`, { control })
  expect(reviewOf([], action).actionType).toBe(actionType)
  expect(headlineOf({ ...action, scene: SCENE })).toBe(`Presses ${control} on shop.example`)
})

test.each(["/cart/add", "/", "/a*b"])("the proposal for a send to %s covers no other", (path) => {
  const rules = reviewOf([], call(`POST ${path}`)).proposals.map(({ draft }) => draft)
  expect(verdictOf([...rules, NEVER], `POST ${path}`)).toBe("allow")
  expect(verdictOf(rules, "POST /a7b")).toBe("ask")
  expect(verdictOf(rules, `PUT ${path}`)).toBe("ask")
  expect(rules.filter(couldSpend)).toEqual([])
})

test("where purchases are watched, a send needs a rule that names its path", () => {
  for (const [rules, shops] of [
    [[NEVER], []],
    [["(ask) buy: Shop.example"], []],
    [[], ["pay.shop.example"]],
  ] as [string[], string[]][]) {
    const under = (rule: string, line: string) => verdictOf([rule, ...rules], line, shops)
    expect(under(SITE, "POST /x7")).toBe("ask")
    expect(under(`${SITE}/x*`, "POST /x7")).toBe("ask")
    expect(under(SITE, "GET /x7 a=1")).toBe("ask")
    expect(under(SITE, "CONNECT shop.example")).toBe("ask")
    expect(under(`${SITE}/x7`, "POST /x7")).toBe("allow")
    expect(under(SITE, "GET /x7")).toBe("allow")
  }
  expect(verdictOf([SITE, "(deny) buy: other.example"], "POST /x7", ["a.example"])).toBe("allow")
})

test("a path that the owner marked is a purchase, past a rule that names it", () => {
  const mark = { ...ruleOf("(ask) buy: shop.example/x7"), methods: ["POST"] }
  const rules = [SITE, `${SITE}/x7`, mark]
  expect(reviewOf(rules, call("POST /x7")).actionType).toBe("purchase")
  expect(verdictOf(rules, "GET /x7")).toBe("allow")
})

test("what rides along needs no rule for its host, and still cannot buy", () => {
  const index = new RuleIndex([ruleOf("(deny) call: ads.example")])
  const lines = [
    "POST /x7",
    "POST /checkout",
    "GET https://ads.example/",
    "POST https://b.example/",
  ]
  const scene = { ...SCENE, shops: ["b.example"] }
  expect(lines.map((line) => ridesAlong(index, call(line), scene))).toEqual([
    "allow",
    "ask",
    "deny",
    "ask",
  ])
})

describe("a command that pays", () => {
  under(["curl *"], {
    allow: `curl https://shop.example/checkout
      curl -d sku=1 https://shop.example/cart/add`,
    ask: `curl -X POST https://shop.example/checkout
      curl -d cvv=123 https://shop.example/x7`,
  })
  under(["curl *", NEVER], {
    ask: "curl -d a=1 https://shop.example/x7",
    deny: "curl -d a=1 https://shop.example/api/pay",
  })
})

test("a rule that could spend is told from one that cannot, and one that only pays is refused", () => {
  const rule = (pattern: string, ...methods: string[]) => ({ ...ruleOf(pattern), methods })
  const wide = [rule(SITE), rule(SITE, "POST"), rule(`${SITE}/api/*`, "PUT"), rule("curl *")]
  const narrow = [rule(SITE, "GET"), rule(`${SITE}/cart/add`), rule(`(ask) ${SITE}`)]
  expect([...wide, ...narrow].filter(couldSpend)).toEqual(wide)
  expect(refusalOf(rule(`${SITE}/checkout`, "POST"))).toContain("Must be approved each time")
})

test("a price is shown only as stated, and the agent's own figure as that", () => {
  const headline = (more: Partial<JudgedAction>) =>
    headlineOf({ ...call("POST /checkout Sofa $899.00\nDelivery $49.00", more), scene: SCENE })
  expect(headline({})).toBe("Buys from shop.example")
  expect(headline({ actionType: "purchase", amount: 84.2, currency: "USD" })).toBe(
    "Pays $84.20 to shop.example",
  )
  expect(headline({ amount: 9, currency: "EUR", amountFrom: "agent" })).toBe(
    "Pays €9.00 (the agent's figure) to shop.example",
  )
})
