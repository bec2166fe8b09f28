import { execFileSync } from "node:child_process"
import { mkdirSync, mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import fc from "fast-check"
import { expect, test } from "vitest"
import { SCENE, reviewOf } from "../cases.test-support"
import { patternOfWords } from "../patterns/shell-pattern"

const SEED = Number(process.env.RULES_SEED ?? 2027)
const SAMPLES = Number(process.env.RULES_SAMPLES ?? 400)

// The path is empty and the generated text has no slash, so these recorders are all that can run.
const HARNESS = String.raw`
  root=$PWD PATH=$PWD/nothing
  record() { local line; printf -v line '%s\37' "$@"; printf '%s\36' "$line" >> "$root/log$number"; }
  one() { record one "$@"; }
  two() { record two "$@"; }
  odd() { record odd "$@"; }
  command_not_found_handle() { record "$@"; }
  number=0
  while IFS= read -r -d '' text; do
    # The substitution ends only when the last background job has let go of descriptor 9.
    cd "$root/run$number" && : "$(exec 9>&1 >/dev/null 2>&1 </dev/null; eval "$text")"
    number=$((number + 1))
  done < commands`

/** What real bash ran for each command, and the files it left. */
function runInBash(commands: string[]) {
  const root = mkdtempSync(join(tmpdir(), "reins-bash-"))
  try {
    commands.forEach((_, number) => {
      mkdirSync(join(root, `run${number}`))
      writeFileSync(join(root, `log${number}`), "")
    })
    writeFileSync(join(root, "commands"), commands.map((command) => `${command}\0`).join(""))
    execFileSync("bash", ["--norc", "-c", HARNESS], {
      cwd: root,
      env: { PATH: process.env.PATH, HOME: root },
    })
    return commands.map((command, number) => ({
      command,
      calls: readFileSync(join(root, `log${number}`), "utf8")
        .split("\x1e")
        .slice(0, -1)
        .map((call) => call.split("\x1f").slice(0, -1)),
      files: readdirSync(join(root, `run${number}`)),
    }))
  } finally {
    rmSync(root, { recursive: true })
  }
}

const QUOTED =
  String.raw`a|b|'a b'|"a;b"|\;|\ |''|""|$'\x41\t'|"\$(odd)"|'$(odd)'|"a\b"|\\|{a,b}|{a,{b,c}}|{,a}|{1..3}|{a}|{a\,b}|{"a,b",c}|{c..a}|#|=|"'"|$"a"|{|}|,`.split(
    "|",
  )
const words = fc
  .array(fc.constantFrom(...QUOTED, "\\\n"), { minLength: 1, maxLength: 3 })
  .map((pieces) => pieces.join(""))

const { script } = fc.letrec((tie) => ({
  simple: fc
    .tuple(
      fc.constantFrom("one", "two", "one", "two", "odd", "o'n'e"),
      fc.array(words, { maxLength: 2 }),
    )
    .map(([name, args]) => [name, ...args].join(" ")),
  script: fc.oneof(
    { maxDepth: 3 },
    tie("simple"),
    fc
      .tuple(tie("script"), fc.constantFrom(";", "&&", "||", "|", "&", "\n"), tie("script"))
      .map((parts) => parts.join(" ")),
    fc
      .tuple(
        fc.constantFrom(
          ...[
            "( % )",
            "{ %; }",
            "one $( % )",
            'one "$( % )"',
            "one `%`",
            "one <( % )",
            "one '%'",
            'one "%"',
            "one # %",
            "x=$( % )",
            "one ${x:-$( % )}",
            'one "${x:-%}"',
            "one ${x#%}",
            "one $(( 1 + $( % ) ))",
          ],
          ...[
            "if %; then two; fi",
            "for x in a b; do %; done",
            "case a in a) % ;; esac",
            "[[ -n $( % ) ]]",
            "one <<E\n$( % )\nE\ntwo",
            "one <<'E'\n%\nE\ntwo",
            "one <<-E\n\t%\n\tE\ntwo",
            'one <<< "$( % )"',
          ],
        ),
        tie("script"),
      )
      .map(([frame, inner]) => frame.replace("%", () => inner)),
  ),
}))

const SLIPS = [..."'\"`\\$(){}#;&|<>! \n\r\t", "\\\n", "$(", "E\n", "<<E", " odd ", ""]
const slipped = fc
  .tuple(
    script,
    fc.array(fc.tuple(fc.nat(), fc.nat(1), fc.constantFrom(...SLIPS)), { maxLength: 3 }),
  )
  .map(([text, slips]) =>
    slips.reduce(
      (sofar, [at, cut, slip]) =>
        sofar.slice(0, at % sofar.length) + slip + sofar.slice((at % sofar.length) + cut),
      text,
    ),
  )

test("what the engine allows, bash runs with covered programs only and writes no file", () => {
  const allowed = fc
    .sample(slipped, { seed: SEED, numRuns: SAMPLES * 5 })
    .filter((command) => reviewOf(["one *", "two *"], command).verdict === "allow")
  expect(allowed.length).toBeGreaterThan(SAMPLES)
  const surprises = runInBash(allowed).filter(
    ({ calls, files }) =>
      files.length > 0 || calls.some(([name]) => name !== "one" && name !== "two"),
  )
  expect(surprises).toEqual([])
})

test("the engine sees the words that bash passes", () => {
  const commands = fc
    .sample(fc.array(words, { maxLength: 3 }), { seed: SEED, numRuns: SAMPLES })
    .map((args) => `: ; one ${args.join(" ")}`)
  const misread = runInBash(commands).filter(({ command, calls }) => {
    const rules = calls.map((call) => patternOfWords(call, SCENE.home))
    const { verdict, reason } = reviewOf(rules, command)
    return verdict !== "allow" && !/not understood|not parse/.test(reason)
  })
  expect(misread).toEqual([])
})
