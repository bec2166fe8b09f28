import { systemClock } from "@reins/protocol"
import { SENTENCE_PAUSE, VoiceSession } from "./VoiceSession"

function setUp({ endsWhenAsked = true } = {}) {
  jest.useFakeTimers()
  const seen = { sent: [], state: undefined, microphone: undefined }
  const end = (fault) => {
    const listener = seen.microphone
    seen.microphone = undefined
    listener.onEnd(fault)
  }
  const recogniser = {
    listen(listener) {
      expect(seen.microphone).toBeUndefined()
      seen.microphone = listener
      return { finish: () => endsWhenAsked && end(), cancel: () => (seen.microphone = undefined) }
    },
  }
  const onChange = (state) => (seen.state = state)
  const session = new VoiceSession({ recogniser, clock: systemClock, onChange })
  session.deliverTo((text) => seen.sent.push(text))
  const say = (text) => seen.microphone.onText(text)
  const sayAndPause = (text) => {
    say(text)
    jest.advanceTimersByTime(SENTENCE_PAUSE + 500)
  }
  return { session, seen, say, sayAndPause, end }
}

describe("hold to talk", () => {
  test("sends once, on letting go, however long the pauses", () => {
    const { session, seen, say, end } = setUp()
    session.press()
    say("Buy milk")
    end()
    jest.advanceTimersByTime(60_000)
    say("and eggs")
    expect(seen.sent).toEqual([])
    session.release()
    expect(seen).toMatchObject({ sent: ["Buy milk and eggs"], microphone: undefined })
  })

  test("waits for the last words, but not for a recogniser that never ends", () => {
    const { session, seen, say } = setUp({ endsWhenAsked: false })
    session.press()
    say("Buy")
    session.release()
    say("Buy milk")
    jest.advanceTimersByTime(3000)
    expect(seen).toMatchObject({ sent: ["Buy milk"], microphone: undefined })
  })

  test("silence sends nothing, and neither does half a sentence cut off by a fault", () => {
    const { session, seen, say, end } = setUp()
    session.press()
    session.release()
    session.press()
    say("Delete everything except")
    end("failed")
    session.release()
    expect(seen).toMatchObject({ sent: [], state: { phase: "off", fault: "failed" } })
  })
})

describe("continuous", () => {
  test.each(["Hey Reins, ", "hey rains ", "Hey, reigns. ", "as I was saying hey Rain's "])(
    "only what follows %j is sent",
    (wake) => {
      const { session, seen, sayAndPause } = setUp()
      session.converse()
      sayAndPause("it rains a lot, they said")
      sayAndPause(`${wake}skip the videos`)
      expect(seen.sent).toEqual(["skip the videos"])
    },
  )

  test("stays open without the wake word until 30 s of silence", () => {
    const { session, seen, say, sayAndPause } = setUp()
    session.converse()
    sayAndPause("Hey Reins.")
    jest.advanceTimersByTime(27_000)
    sayAndPause("Buy milk")
    say("Hey Reins, and eggs")
    jest.advanceTimersByTime(29_999)
    expect(seen.state.phase).toBe("awake")
    jest.advanceTimersByTime(1)
    expect(seen.state.phase).toBe("asleep")
    sayAndPause("Pass the salt")
    sayAndPause("Hey Reins, and salt")
    expect(seen.sent).toEqual(["Buy milk", "and eggs", "and salt"])
  })

  test("a wake word that the recogniser takes back opens nothing", () => {
    const { session, seen, say, sayAndPause } = setUp()
    session.converse()
    say("Hey rains")
    sayAndPause("Hey, rainstorm coming")
    sayAndPause("Close the window")
    expect(seen.sent).toEqual([])
  })

  test("Stop closes the microphone for good and drops unsent words", () => {
    const { session, seen, say } = setUp()
    session.converse()
    say("Hey Reins delete the")
    session.stop()
    jest.advanceTimersByTime(60_000)
    expect(seen).toMatchObject({ sent: [], microphone: undefined, state: { phase: "off" } })
  })
})
