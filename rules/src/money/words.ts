/**
 * What paying looks like, in lower case and without accents. Entries are parted by commas, and the
 * words of a phrase may be written together, as in `placeOrder`.
 */
const entries = (text: string) => text.split(/\s*[,\n]\s*/).filter(Boolean)

/** These commit the owner to paying, even on a link. */
export const COMMITS = entries(`
  pay now, buy now, buy it now, order now, purchase now, donate now, book and pay, confirm and pay
  place order, place bid, submit order, confirm order, complete order, finish order, finalize order
  finalise order, send order, create order, new order, process order, order create, order place
  order submit, order confirm, order complete, orders create, orders place, orders submit
  orders confirm, make payment, submit payment, confirm payment, process payment, complete payment
  execute payment, authorize payment, payment confirm, payment execute, payment authorize
  confirm purchase, complete purchase, purchase confirm, complete checkout, confirm checkout
  checkout complete, checkout confirm, checkout submit, checkout pay, cart complete, cart submit
  one click, 1 click, one click buy, 1 click buy, booking confirm, bookings confirm
  order execute, quick buy, instant buy, buy again, order again, send money, top up
  add funds, transfer funds, confirm transfer, confirm booking, complete booking
  start subscription, create subscription, renew subscription, upgrade plan, start membership
  jetzt kaufen, jetzt bezahlen, jetzt zahlen, jetzt bestellen, zahlungspflichtig, kostenpflichtig
  sofort kaufen, bestellung absenden, bestellung abschicken, bestellung abschliessen
  bestellung aufgeben, bestellung bestatigen, kauf abschliessen
  payer maintenant, acheter maintenant, passer commande, valider commande, confirmer commande
  commande valider, commande confirmer, obligation paiement
  comprar ahora, comprar ya, pagar ahora, realizar pedido, confirmar pedido, tramitar pedido
  finalizar pedido, finalizar compra, confirmar compra, comprar agora, pagar agora, fazer pedido
  acquista ora, compra ora, paga ora, conferma ordine, invia ordine, effettua ordine
  nu kopen, nu betalen, koop nu, bestelling plaatsen, plaats bestelling
  kop nu, slutfor kop, betala nu, kup teraz, kupuje place, zamawiam place, zloz zamowienie
  satin al, siparisi onayla, оформить заказ, подтвердить заказ, купить сеичас
`)

/** Verbs of paying. */
export const VERBS = entries(`
  pay, buy, purchase, charge, donate, reorder, rebuy, preorder, repay, prepay, autopay, recharge
  kaufen, bezahlen, zahlen, bestellen, spenden, uberweisen, payer, payez, acheter, achetez, commander
  pagar, comprar, donar, doar, paga, pagare, acquista, acquistare, ordina, kopen, betalen, betaal
  afrekenen, betala, betale, betal, kopa, kjop, bestall, bestill, maksa, osta, zaplac, kup, kupuje
  zamawiam, zaplatit, koupit, objednat, оплатить, купить, заказать, сплатити, купити, ادفع, شراء
`)

/** Where paying is done. A send to one pays, and looking at one does not. */
export const PLACES = entries(`
  checkout, checkouts, check out, payment, payments, purchases, charges, billing, donation, donations
  paypal, klarna, billpay, payout, payouts, kasse, kauf, zahlung, zahlungen, bezahlung, uberweisung
  paiement, paiements, achat, caisse, virement, pago, pagos, compra, compras, transferencia
  pagamento, pagamentos, pagamenti, acquisto, cassa, bonifico, betaling, kassa, kassan, kassen
  betalning, platnosc, platnosci, platba, pokladna, odeme, оплата, oplata
`)

/** These pay only where nothing else is said: `/orders`, but not `/sort-order`. */
export const ALONE = entries(`
  order, orders, transfer, transfers, subscribe, subscription, subscriptions, abonnement
  suscripcion, bid, bids, bestellung, bestellungen, commande
  commandes, pedido, pedidos, ordine, ordini, bestelling, bestellingen, zamowienie, zamowienia
  objednavka, siparis, заказ
`)

/** After one of `ALONE`, these make or finish it: `/orders/new`. */
export const FINISHES = entries(`
  new, add, create, make, place, submit, send, save, confirm, complete, finish, finalize, finalise
  process, execute, renew, upgrade, absenden, abschicken, abschliessen, valider, confirmer, confirmar
  finalizar, conferma, plaatsen
`)

/** What is subscribed to for nothing. */
export const FREE = entries(`
  newsletter, newsletters, push, alerts, notifications, updates, feed, feeds, mail, email, mailing
  lists, calendar, thread, topic, channel
`)

/** In scripts that put no space between words. */
export const UNSPACED = entries(`
  支付, 付款, 购买, 購買, 结算, 結算, 结账, 結帳, 下单, 下單, 提交订单, 購入, 支払, 決済, 注文を確定, 注文する, 注文確定
  결제, 구매, 주문하기, ชำระเงิน, สั่งซื้อ
`)

/** A step that ends in one of these only looks: `/payments/history`. */
export const LOOKS = entries(`
  search, history, track, tracking, status, list, filter, export, download, receipt, receipts
  help, faq, login, signin, estimate, suche, verlauf, recherche, historique, buscar, historial
`)

export const BASKETS = entries(`
  cart, basket, bag, trolley, wishlist, warenkorb, panier, carrito, cesta, carrinho, carrello
  winkelwagen, varukorg, koszyk
`)

export const BASKET_EDITS = entries(`
  add, update, remove, delete, change, clear, item, items, hinzufugen, ajouter, agregar, anadir
  adicionar, aggiungi, toevoegen
`)

/** Small words that a phrase may have inside it: "Place your order". */
export const FILLERS = entries("a, the, my, your, this, and, la, le, ma, de, el, mi, il, l, o, i")

/** A field with one of these in its name carries a means of payment. */
export const PAYMENT_FIELDS = entries(`
  cvv, cvv 2, cvc, cvc 2, csc, credit card, debit card, cc number, cc num, cc exp, card exp
  card expiry, card expiration, card token, card security code, saved card, stored card, card holder
  payment method, payment token, payment intent, payment nonce, payment source, payment id
  payment type, payment data, payment details, payment option, payment amount, pay with, stripe token
  payer id, kreditkarte, kreditkartennummer, prufnummer, zahlungsart, zahlart, zahlungsmethode
  carte bancaire, cryptogramme, moyen paiement, mode paiement, tarjeta credito, metodo pago
  forma pago, carta credito, metodo pagamento, forma pagamento, cartao credito, betaalmethode
`)

/** An amount together with one of `PAYEES` is a payment, whatever the path is called. */
export const AMOUNTS = entries("amount, betrag, montant, importe, importo, bedrag, kwota, belopp")
export const PAYEES = entries("currency, iban, payee, beneficiary, recipient, account, empfanger")

/** A field whose name ends in one of these says what the request does. */
export const ACTION_FIELDS = entries(`
  action, act, op, operation, operation name, cmd, command, do, method, step, submit, commit, button
  intent, route, controller, ajax, task, function, mode, event target, aktion, accion
`)
