import {
  parse,
  type Command,
  type CommandNode,
  type ParsedScript,
  type Pipeline,
  type Statement,
} from "unbash"
import { unknown, type Arg } from "../shell/arg"
import { readAssignment, scopeAfter } from "../shell/assignments"
import { readTest } from "../shell/conditions"
import { runCommand } from "./command"
import { ParsedRanges, checkBrackets } from "../shell/parsed-ranges"
import { readArithmetic, type Site } from "../shell/expansions"
import { bindLoop, repeat } from "../shell/loops"
import {
  either,
  stay,
  union,
  type Flow,
  type Input,
  type Reader,
  type Scope,
} from "../shell/reader"
import { readRedirects, writesNothing } from "../shell/redirects"
import { setVariable } from "../shell/settings"
import { readWord, readWords } from "../shell/words"

type Folders = readonly string[]
type Node = Statement["command"] | Extract<CommandNode, { type: "Function" }>["body"]

const PIPE: Input = { kind: "pipe", hints: [] }

export function walkCode(reader: Reader, code: string, scope: Scope, folders: Folders): Flow {
  checkBrackets(code)
  return new Walker(reader, code).script(parse(code), scope, folders, 0, code.length)
}

/** Goes through one script, following the folders that the shell may be in. */
class Walker {
  private readonly ranges: ParsedRanges
  private isBroken = false

  constructor(
    private readonly reader: Reader,
    private readonly source: string,
  ) {
    this.ranges = new ParsedRanges(source)
  }

  script(script: ParsedScript, scope: Scope, folders: Folders, start: number, end: number): Flow {
    const error = script.errors?.[0]?.message
    this.isBroken = error !== undefined
    this.reader.spend((end - start) >> 6)
    const flow = this.list(script.commands, scope, folders)
    if (error !== undefined || !this.ranges.isComplete(start, end)) {
      const reason = `The command does not parse${error ? `: ${error}` : ""}`
      this.reader.partial = true
      this.reader.refuse(this.source.slice(start, end), reason)
    }
    return flow
  }

  private site(scope: Scope, folders: Folders): Site {
    const { reader } = this
    const site: Site = {
      reader,
      scope,
      folders,
      readWord: (word) => readWord(word, site),
      readScript: (script, inner) => {
        // Recovering from unclosed brackets, level by level, takes the parser seconds.
        if (this.isBroken) return
        if (!script) return reader.refuse(this.source, "A substitution could not be read")
        reader.enter()
        const walker = new Walker(reader, script.source ?? this.source)
        walker.script(script, inner, folders, script.pos, script.end)
        reader.leave()
      },
    }
    return site
  }

  private list(statements: readonly Statement[], scope: Scope, folders: Folders): Flow {
    let flow = stay(folders)
    let before = folders
    let inner = scope
    for (const { command, background } of statements) {
      // What follows `exit` is still read.
      if (either(flow).length > 0) before = either(flow)
      const after = this.node(command, inner, before)
      flow = background ? stay(before) : after
      if (!background) inner = scopeAfter(this.reader, command, inner)
    }
    return flow
  }

  private node(node: Node, scope: Scope, folders: Folders): Flow {
    if (node.type === "Command") return this.command(node, scope, folders)
    if (node.type === "Pipeline") return this.pipeline(node, scope, folders)
    if (node.type === "AndOr") {
      let flow: Flow = { ok: folders, failed: [] }
      let inner = scope
      let allRan = true
      node.commands.forEach((command, at) => {
        const onFailure = node.operators[at - 1] === "||"
        const before = onFailure ? flow.failed : flow.ok
        allRan &&= !onFailure
        const { ok, failed } = this.node(
          command,
          allRan ? inner : scope,
          before.length > 0 ? before : folders,
        )
        if (allRan) inner = scopeAfter(this.reader, command, inner)
        flow = onFailure
          ? { ok: union(flow.ok, ok), failed }
          : { ok, failed: union(flow.failed, failed) }
      })
      return flow
    }
    this.reader.enter()
    const flow = this.compound(node, scope, folders)
    this.reader.leave()
    return flow
  }

  private pipeline({ commands, prefixes }: Pipeline, scope: Scope, folders: Folders): Flow {
    const { reader } = this
    const mark = reader.printed.length
    let flow = stay(folders)
    let inner = scope
    for (const command of commands) {
      reader.listing = undefined
      flow = this.node(command, inner, folders)
      const listed = command.type === "Command" && command.name?.text === "find"
      const names = listed ? reader.listing : undefined
      inner = { ...scope, input: { kind: "pipe", hints: reader.printedSince(mark), names } }
    }
    // zsh runs a pipeline's last command in the shell itself, and bash does not.
    if (commands.length > 1) return stay(union(folders, either(flow)))
    return prefixes.some(({ type }) => type === "Negation") ? stay(either(flow)) : flow
  }

  private compound(node: Node, scope: Scope, folders: Folders): Flow {
    const { reader, ranges } = this
    const site = this.site(scope, folders)
    const words = (list: readonly Command["name"][]) =>
      list.flatMap((word) => (word ? (ranges.add(word), readWords(word, site)) : []))
    switch (node.type) {
      case "CompoundList":
        return this.list(node.commands, scope, folders)
      case "BraceGroup":
        return this.list(node.body.commands, scope, folders)
      case "Subshell":
        this.list(node.body.commands, scope, folders)
        return stay(folders)
      case "Redirected": {
        const input = readRedirects(node.redirects, site, ranges)
        const flow = this.node(node.command, { ...scope, input }, folders)
        return { ok: flow.ok, failed: union(flow.failed, folders) }
      }
      case "If": {
        let after: Folders = []
        let untaken = folders
        for (const { clause, then } of [node, ...node.elif]) {
          const { ok, failed } = this.list(clause.commands, scope, untaken)
          after = union(
            after,
            either(this.list(then.commands, scope, ok.length > 0 ? ok : untaken)),
          )
          if (failed.length > 0) untaken = failed
        }
        return stay(union(after, either(this.list(node.else?.commands ?? [], scope, untaken))))
      }
      case "While":
        return repeat(folders, (start) =>
          this.list([...node.clause.commands, ...node.body.commands], scope, start),
        )
      case "For":
      case "Select": {
        ranges.add(node.name)
        const items = node.wordlist ? words(node.wordlist) : [scope.bound.get("@") ?? unknown()]
        const inner = bindLoop(
          reader,
          scope,
          node.name.text,
          node.type === "For" ? items : [unknown()],
        )
        return repeat(folders, (start) => this.list(node.body.commands, inner, start))
      }
      case "ArithmeticFor":
        ranges.add({ pos: node.pos, end: this.source.lastIndexOf("))", node.body.pos) })
        for (const part of [node.initialize, node.test, node.update]) readArithmetic(part, site)
        return repeat(folders, (start) => this.list(node.body.commands, scope, start))
      case "Case": {
        words([node.word])
        let reached = folders
        for (const { pattern, body } of node.items) {
          words(pattern)
          reached = union(reached, either(this.list(body.commands, scope, reached)))
        }
        return stay(reached)
      }
      case "TestCommand":
        ranges.add(node)
        readTest(node.expression, site)
        return stay(folders)
      case "ArithmeticCommand":
        ranges.add(node)
        if (!node.expression) ranges.reject()
        readArithmetic(node.expression, site)
        return stay(folders)
      case "Function":
      case "Coproc":
        if (node.name) ranges.add(node.name)
        reader.doubt(this.source.slice(node.pos, node.end), "It defines commands of its own")
        this.node(node.body, { ...scope, bound: new Map(), input: PIPE }, folders)
        return stay(folders)
      default:
        ranges.reject()
        return stay(folders)
    }
  }

  private command(node: Command, scope: Scope, folders: Folders): Flow {
    const { reader, ranges } = this
    const site = this.site(scope, folders)
    const settings: Arg[] = []
    const args: Arg[] = []
    let redirected = false
    for (const item of node.name ? [...node.prefix, node.name, ...node.suffix] : node.prefix) {
      if (item.type === "Word") {
        ranges.add(item)
        for (const arg of readWords(item, site)) args.push(arg)
      } else if (item.type === "Assignment") {
        ranges.add(item)
        ;(args.length === 0 ? settings : args).push(readAssignment(item, site))
      } else redirected = true
    }
    ranges.endCommand(node.end)
    const position = reader.needs.length
    const input = redirected ? readRedirects(node.redirects, site, ranges) : scope.input
    if (redirected && writesNothing(node, args)) reader.markEmptied(position)
    if (args.length === 0) {
      for (const setting of settings) setVariable(reader, scope, setting, false)
      // `$(<file)` only reads, but zsh hands a lone redirect to a pager.
      if (input !== scope.input && this.source.slice(node.pos - 2, node.pos + 1) !== "$(<")
        reader.doubt(this.source.slice(node.pos, node.end), "It reads a file with no command")
      return stay(folders)
    }
    const inner = input === scope.input ? scope : { ...scope, input }
    let flow: Flow | undefined
    for (const folder of folders) {
      const { ok, failed } = runCommand(reader, inner, folder, args, settings)
      flow = flow ? { ok: union(flow.ok, ok), failed: union(flow.failed, failed) } : { ok, failed }
    }
    flow ??= stay(folders)
    return redirected ? { ok: flow.ok, failed: union(flow.failed, folders) } : flow
  }
}
