import { describe, expect, test } from "vitest"
import { reviewOf, under } from "../cases.test-support"

const RULES = [
  ..."find echo cat ls read source unset printf date sed xargs"
    .split(" ")
    .map((name) => `${name} *`),
  ..."mv mkdir rsync tar".split(" ").map((name) => `${name} * (within .)`),
  "python3 -c *",
  "write: logs/*",
]

describe("a variable that is surely set, and only once, holds that value", () => {
  under(RULES, {
    allow: `
      dir=Photos; find "$dir" -name a
      DIR=~/Photos && find $DIR -name a
      days=7; find . -mtime +$days
      n=5; sed -n "§{n}p" a.txt
      DEST=Sorted⏎mkdir -p "$DEST"⏎mv a.jpg "$DEST/"
      day=$(date +%F); mkdir "backup-$day"
      log=logs/a.txt; echo a > $log
      for f in *.jpeg; do new="§{f%.jpeg}.jpg"; mv "$f" "$new"; done`,
    ask: `
      dir=-delete; find . $dir
      dir='a -delete'; find $dir
      x=../x; echo a > logs/$x
      x=.env; cat $x
      x=ls; $x
      x='w a'; sed "$x" b
      x='import a'; python3 -c "$x"
      x=-; cd $x && ls
      x=-t/etc; mv $x a
      x=nas:b; rsync a $x
      x=nas:b; tar cf $x a
      x=xIf; tar $x make a.tar
      x='{}'; find ~/Taxes -exec mv $x . ';'
      x=%; ls /etc | xargs -I% mv $x .`,
  })

  test("only a wildcard covers it", () => {
    expect(reviewOf(["wc -l a"], "f=a; wc -l $f").verdict).toBe("ask")
  })
})

describe("any other variable is unknown", () => {
  under(RULES, {
    ask: `
      dir=a; dir=$(cat f); find "$dir"
      dir=a; read dir; find "$dir"
      dir=a; source x.sh; find "$dir"
      dir=a; declare "dir=$(cat f)"; find "$dir"
      dir=a; printf -v dir %s -delete; find "$dir"
      dir=a; while true; do find "$dir"; dir=$(cat f); done
      dir=a; dir+=/../..; mv x $dir
      dir=a; unset dir; mv x $dir/etc
      dir=a; sh -c 'mv x $dir/etc'
      false && dir=a; mv x $dir/etc
      true || dir=a && mv x $dir/etc
      if false; then dir=a; fi; mv x $dir/etc
      (dir=a); mv x $dir/etc
      dir=a & mv x $dir/etc
      dir=a | mv x $dir/etc
      _=logs/a; echo a > $_
      for x in -t/etc; do mv $x a; done`,
  })
})

describe("ordinary names are free to set", () => {
  under(RULES, {
    allow: `
      PHOTO_PATH=a; ls "$PHOTO_PATH"
      for path in a b; do ls "$path"; done
      options=-l; ls $options`,
    ask: `
      zsh -c 'path=/tmp; ls'
      LD_LIBRARY_PATH=.; ls
      CPLUS_INCLUDE_PATH=.; ls
      PYTHONPATH=.; ls`,
  })

  test("zsh's own names are not, on a host that has zsh", () => {
    const scene = { home: "/home/ada", folder: "/home/ada/house", now: 0 }
    const on = (facts) => reviewOf(RULES, "path=/tmp; ls", { ...scene, facts }).verdict
    expect([on({}), on({ "kind /bin/zsh": "file" })]).toEqual(["allow", "ask"])
  })
})

describe("a word that could make a delete", () => {
  test("is covered by a rule for the whole request when it comes from the host's environment", () => {
    const command = 'find "$PHOTOS" -type f'
    expect(reviewOf(["find *"], command).proposals.map(({ draft }) => draft.pattern)).toEqual([
      command,
    ])
    expect(reviewOf([command], command).verdict).toBe("allow")
  })

  test.each([
    "find $(cat f)",
    "x=$(cat f); find $x",
    "while :; do find $x; x=$(cat f); done",
    "source a.sh; find $x",
    "find $1",
  ])("is covered by no rule when the request can choose it: %s", (command) => {
    expect(reviewOf(["*", command], command)).toMatchObject({ verdict: "ask", proposals: [] })
  })
})
