import fc from "fast-check"

export const SAMPLE_FILES = {
  ...{ a: "apples", b: "bread", "c c": "apples", e: "", "\udce9": "odd" },
  ...{ "d/a": "dates", "d/b": "beans", "d/f/a": "figs", "f/": "" },
}

const name = fc.constantFrom("a", "b", "d", "e", "f", "'c c'", "$'\\xe9'")
const path = fc.oneof(
  { arbitrary: name, weight: 3 },
  {
    arbitrary: fc.tuple(fc.constantFrom("d", "f", "d/f"), name).map((parts) => parts.join("/")),
    weight: 2,
  },
)

const ON_ONE = [
  ...["rm -rf $1", "rmdir $1", "mkdir -p $1", ": > $1", "echo more >> $1", "echo apples > $1"],
  ...["chmod 700 $1", "chmod 755 $1", "touch -h -d @1000000.5 $1", "sed -i s/a/o/ $1"],
  ...["ln -sfn nowhere/x $1", "rm -rf $1; mkdir $1", "rm -rf $1; echo file > $1"],
]
// In the sandbox `mv` copies a folder, and clears the way for it first. With -n it never has to.
const ON_TWO = [
  ...["if test -d $1; then mv -n $1 $2; else mv $1 $2; fi", "cp -P $1 $2", "cp -a $1 $2"],
  ...["mv -T $1 t && { mv -T $2 $1; mv -T t $2; }", "cp -Pp $1 /tmp/t && rm $1 && mv /tmp/t $2"],
]

const operation = fc
  .tuple(fc.constantFrom(...ON_ONE, ...ON_TWO, ...ON_TWO), path, path)
  .filter(([, one, two]) => !two.startsWith(`${one}/`) && !one.startsWith(`${two}/`) && one !== two)
  .map(([words, one, two]) => words.replaceAll("$1", () => one).replaceAll("$2", () => two))

/** Bash scripts of file operations, many of which fail. */
export const scripts = fc
  .array(operation, { minLength: 1, maxLength: 10, size: "max" })
  .map((operations) => operations.join("\n"))

/** The same names, each with content that no other has. Only its first letter is an "a". */
export const DISTINCT_FILES = Object.fromEntries(
  Object.keys(SAMPLE_FILES).map((name, n) => [name, `a${String(n).repeat(12)} ${n * 7919}\n`]),
)

/** Scripts that put the word "theirs" somewhere, and destroy nothing. */
export const otherWriters = fc
  .tuple(
    fc.constantFrom(
      "test ! -L $1; echo theirs >> $1",
      "test -d $1; t=$(mktemp -d ../in.XXXXXX); echo theirs > $t/file; mv $t $1/",
    ),
    path,
  )
  .map(([words, one]) => words.replaceAll("$1", () => one))
