import { symlinkSync } from "node:fs"
import { join } from "node:path"
import { describe } from "vitest"
import { under } from "../cases.test-support"
import { probe, scratchDisk } from "../disk.test-support"

const { raw } = String
const keptHere = (names: string) => names.split(" ").map((name) => `${name} * (within .)`)

describe("a file that only BSD's version reads or changes is seen", () => {
  under(keptHere("head cut paste grep diff3 base64 hexdump tar find touch mkdir chmod xattr jq"), {
    allow: raw`
      head a.txt -n 5
      cut a.csv -d / -f 1,2
      grep --context 3 milk a.txt
      grep --context=3 milk a.txt
      base64 -di a.txt
      find -E -f lists -name a
      touch a -d yesterday
      chmod -N a.txt
      jq --arg dir /etc '.[§dir]' a.json`,
    ask: raw`
      head a.txt -n ~/tax.txt
      head a.txt -n .env
      cut -f1 a.csv -d ~/tax.txt
      paste a.txt -d ~/tax.txt
      grep --context . ~/tax.txt a.txt
      diff3 -x ~/tax.txt a b
      base64 -i/home/ada/tax.txt
      hexdump -f../tax.txt a
      tar -cf a.tar @/home/ada/taxes.tar
      tar -xf a.tar --insecure
      tar -xf a.tar --absolute-paths
      find -f/home/ada
      find -f lists -E /home/ada
      find -Ef ~
      touch a -t ~/b
      mkdir a -m ~/b
      chmod -N ~/tax.txt
      xattr -cx ~/tax.txt
      jq -n --rawfile text ~/tax.txt '§text'`,
  })
})

describe("what only BSD's version writes, deletes or runs is seen", () => {
  under(["*", "script *", "write: out/*"], {
    allow: raw`
      lockf -k a.lock ls
      script -q /dev/null ls
      script -q out/a.log ls
      sed -i s/a/b/ out/week.txt out/a.txt
      sed week.txt -e p
      sed 'weekly list.txt' -e p
      patch -D NEW out/a.txt a.diff`,
    ask: raw`
      script -q a.txt ls
      mkfile 1k a.txt
      uuencode -o a.txt b b
      uudecode -o a.txt b
      sed 'w a.txt' b -e p
      sed -i p 'w a.txt' out/a.txt
      truncate -s 0 out/a.txt -s a.txt
      patch -D out/a a.txt a.diff
      patch -e out/a.txt a.diff
      tar -cf a.tar -W use-compress-program=x a
      install -T tag a b
      zcat -rf ~
      diff -N ~ empty`,
    delete: raw`
      lockf will.pdf true
      find . -xattrname -name -delete
      at -r 3
      atrm 3`,
  })
})

describe("on the disk", () => {
  const { root, put } = scratchDisk()
  for (const path of ["house/a.txt", "house/old/a.txt", "house/linked/b.txt", "taxes/2026.txt"])
    put(path)
  symlinkSync(join(root, "taxes"), join(root, "house/linked/out"))
  under(
    keptHere("cp mv ln rsync tar zip diff chmod find"),
    {
      allow: `
        cp -R linked new
        cp -r old new
        rsync -a linked new
        tar -cf a.tar linked
        chmod -R u+w linked
        mv -n a.txt old/
        mv a.txt old/ -n`,
      ask: `
        cp -r linked new
        cp -RL linked new
        rsync -aL linked new
        tar -chf a.tar linked
        zip -r a.zip linked
        diff -r linked old
        chmod -RL u+w linked
        find -EL linked
        cp a.txt -n old/`,
      delete: "mv a.txt -n old/\nln -sF old a.txt",
    },
    () => ({ home: root, folder: join(root, "house"), now: 0, probe }),
  )
})
