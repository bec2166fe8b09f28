import { proseText } from "./visibleText"

test.each([
  "👨\u200d👩\u200d👧 dinner at 7.",
  "1\u202f234,50\u00a0€/mois",
  "می\u200cخواهم بروم.",
  "牛乳\u3000と卵。",
  "Done 👨\u200d👩\u200d👧/family",
])("ordinary words are left as they are: %s", (text) => expect(proseText(text)).toBe(text))

test.each([
  ["Open ~/bi\u200blls now", "Open ~/bi‹U+200B›lls now"],
  ["Pay at bank\u200d.example", "Pay at bank‹U+200D›.example"],
  ["Write to a\u200cnn@home", "Write to a‹U+200C›nn@home"],
  ["See \u202efdp", "See ‹U+202E›fdp"],
])("what can mislead is spelled out: %s", (text, shown) => expect(proseText(text)).toBe(shown))
