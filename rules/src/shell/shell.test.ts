import { describe, expect, test } from "vitest"
import { reviewOf, under } from "../cases.test-support"

const { raw } = String
const LOOKING = [
  "git *",
  "ls *",
  "cat *",
  "echo *",
  "wc *",
  "head *",
  "printf *",
  "read *",
  "date *",
]

describe("a pattern matches words", () => {
  under(
    ["git status *", "ls -l", "cat 'My Notes.txt'", "wc ?.txt", "echo [a] {b} !", raw`head \*`],
    {
      allow: raw`
      "git" 'status' -s
      g\it sta""tus
      git §'st\x61tus'
      git {status,-s}
      ls    -l
      ls \⏎ -l
      ls -l # why not
      ls -l;
      cat "My Notes.txt"
      cat My\ Notes.txt
      wc é.txt
      wc 🛒.txt
      echo [a] {b} !
      head '*'`,
      ask: raw`
      'git status'
      git 'status -s'
      git status-all
      /usr/bin/git status
      ls -l ''
      ls -l#x
      cat My Notes.txt
      wc ab.txt
      wc §x.txt
      echo a b !
      head x`,
    },
  )
  test("a carriage return or a no-break space is part of a word", () => {
    expect(reviewOf(["ls -l"], "ls -l\r").verdict).toBe("ask")
    expect(reviewOf(["ls -l"], "ls -l\u00a0").verdict).toBe("ask")
  })
})

describe("every simple command needs a rule", () => {
  under(LOOKING, {
    allow: raw`
      ! git diff --quiet && echo changed
      { git status; ls; } 2>&1 | head
      ls |& wc -l
      while read -r line; do echo "§line"; done < list.txt
      while IFS= read -r line; do echo "§line"; done <<< "a b"
      until git fetch; do echo again; done
      case "§1" in a|b) ls ;; *) echo no ;; esac
      if [[ -d lists && ! -f a ]]; then ls; elif test -e b; then cat b; else :; fi
      for ((i = 0; i < 3; i++)); do echo §i; done
      for i in {1..100}; do echo §((i * 2)); done
      n=§(wc -l < a.txt); echo §((n + 1))
      count=0; for f in *.md; do count=§((count + 1)); done; echo §count
      files=(a b); echo "§{files[@]}" §{#files[@]}
      echo "§{name:-nobody}" §{name%.txt} §{#name} §{name:0:3} §{name^^}
      echo '´make´' "\§(make)" \´make\´
      cat <<-EOF⏎	only text §HOME⏎	EOF
      cat <<\EOF⏎§(make)⏎EOF
      git commit -m "§(cat <<'EOF'⏎Fix (it); rm x⏎EOF⏎)"
      # look first⏎ls⏎⏎git log
      time git status
      echo §(echo §(echo ´ls´))
      echo "a§" § 100%
      x=1`,
    ask: raw`
      ls |& make
      { ls; make; }
      while make; do ls; done
      for f in §(make); do ls; done
      case §(make) in *) ls ;; esac
      case x in §(make)) ls ;; esac
      case x in x) ls ;& y) make ;; esac
      [[ -n §(make) ]]
      [[ a =~ §(make) ]]
      (( §(make) ))
      x=§(make)
      x=(a §(make))
      x[§(make)]=1
      ls > >(make)
      ls < <(make)
      cat <<< "§(make)"
      cat <<EOF⏎´make´⏎EOF
      cat <<EOF⏎§{x:-§(make)}⏎EOF
      cat <<EOF; make⏎a⏎EOF
      cat <<A <<B⏎a⏎A⏎§(make)⏎B
      echo {a,§(make)}
      echo [§(make)]
      echo @(a|§(make))
      echo §{x/a/§(make)}
      echo §{x#§(make)}
      echo §{x:§(make)}
      echo §{x[§(make)]}
      echo "§{x:-'§(make)'}"
      echo §(( §(make) ))
      echo §[ §(make) ]
      echo §"§(make)"
      echo ´echo \´make\´´
      echo §{ make; }
      ls 2> §(make)
      coproc make
      ls() { echo; }; ls
      alias ls=make⏎ls
      trap make EXIT
      eval ls
      select x in a; do make; done`,
  })
})

describe("text that the shell evaluates later is asked", () => {
  under([...LOOKING, "declare *", "let *", "set *", "shopt *", "unset *"], {
    allow: raw`
      set -euo pipefail; ls
      shopt -s nullglob; ls
      unset x
      [[ §(wc -l < a) -gt 3 ]] && echo long
      [ "§n" -gt 3 ]`,
    ask: raw`
      x='a[§(make)]'; echo §((x))
      x=§(cat n.txt); echo §((x + 1))
      x=§(cat n.txt); [[ §x -eq 1 ]]
      x=§(cat n.txt); echo §{y[x]} 
      x=§(cat n.txt); echo §{y:x}
      x=§(cat n.txt); echo §{!x}
      x=§(cat n.txt); echo §{x@P}
      read x; (( x ))
      for f in *; do echo §((f)); done
      echo a; echo §((_))
      [[ 'a[§(make)]' -eq 1 ]]
      test -v 'a[§(make)]'
      printf -v 'a[§(make)]' x
      read 'a[§(make)]'
      unset 'a[§(make)]'
      declare -i n; n=x
      declare -n r=PATH; r=/tmp; ls
      let 'a[§(make)]'
      set -a; x=1; ls
      shopt -s dotglob; cat *
      echo *(e:make:)
      echo §{(e)x}
      =ls`,
  })
})

describe("text that does not parse is asked, even under the rule *", () => {
  under(["*"], {
    ask: raw`
      git (
      git log )
      ls &&
      | ls
      ls ;; ls
      if ls; then ls
      echo "a
      echo §(ls
      echo §(ls |)
      echo ´ls
      echo §{x
      cat <<EOF⏎no end
      ls >
      done`,
  })
  test.each(["", " \n", "ls \0", "ls a\uFDD0b"])("%j", (target) => {
    expect(reviewOf(["*"], target).verdict).toBe("ask")
  })
  test("nesting and size have limits that the reason names", () => {
    const nested = (depth: number) => "echo $(".repeat(depth) + "ls" + ")".repeat(depth)
    expect(reviewOf(["*"], nested(64)).verdict).toBe("allow")
    expect(reviewOf(["*"], nested(65)).reason).toContain("more than 64 deep")
    expect(reviewOf(["*"], `echo ${"a".repeat(65_536)}`).reason).toBe("A target is at most 64 KB")
  })
})

describe("wrappers are looked through", () => {
  under([...LOOKING, "find *", "timeout 5 make *", "sudo apt *", "npx tsc *"], {
    allow: raw`
      /bin/zsh -lc "git status && ls"
      /usr/bin/env bash -c 'git log | head'
      bash -euo pipefail -c ls
      bash --noprofile --norc -c -- ls
      sh -c 'sh -c "ls -l"'
      sh -c 'wc -l "§1"' _ a.txt
      timeout -k 1 -s KILL 5s nice -n 5 nohup git fetch
      nice -10 stdbuf -oL ionice -c3 git gc
      env -i TZ=UTC LC_ALL=C date
      /usr/bin/time -v ls
      command ls
      exec ls
      busybox ls
      watch -n 5 'ls | wc -l'
      ls | xargs
      ls | xargs -n1 -P4 -I{} wc -l {}
      find . -type f -print0 | xargs -0 cat
      find . -exec sh -c 'for f; do wc -l "§f"; done' _ {} +
      find . -execdir ls {} \; -o -ok wc {} ';'
      timeout 5 make test
      sudo apt update
      sudo timeout 9 apt update
      npx tsc --noEmit`,
    ask: raw`
      ./env ls
      /tmp/bash -c ls
      bash -c "§x"
      bash -c "ls §x"
      bash --rcfile x -ic ls
      bash -O extglob -c ls
      BASH_ENV=x bash -c ls
      sh -c '"§@"' _ make
      sh -c '§0' make
      env -S 'make x'
      env -C /etc ls
      timeout --unheard-of ls make
      timeout §t ls
      timeout 6 make
      time -o out.txt ls
      watch 'ls; make'
      flock lock -c make
      ls | xargs -I{} {}
      ls | xargs -I{} sh -c 'echo {}'
      ls | xargs env
      find . -exec {} \;
      find . -exec sh -c 'echo {}' \;
      find . -exec ls {} \; -exec make \;
      sudo ls
      sudo -u bob apt update
      doas ls
      su -c ls
      env sudo ls
      npx eslint`,
  })
  under(["*"], {
    ask: raw`
      sudo ls
      /usr/bin/sudo ls
      sudo true
      sudo -i
      sudo sh -c ''
      nice doas ls
      su root -c ls
      pkexec ls`,
  })
})

describe("a redirect is a write", () => {
  under([...LOOKING, "tee *", "write: logs/*"], {
    allow: raw`
      ls >&2
      ls &>/dev/null
      ls 2>&- 3<&0
      ls > /dev/stderr
      cat < /etc/hosts
      ls &>> logs/a.txt
      ls >| ~/house/logs/a.txt
      ls > "§HOME/house/logs/a.txt"
      ls > logs/§(date +%F).txt
      ls | tee -a logs/a.txt /dev/null
      ls | tee
      cd logs && ls > a.txt
      for n in a b; do ls > "logs/§n.txt"; done`,
    ask: raw`
      > a.txt
      ls >& a.txt
      ls <> a.txt
      ls 3> a.txt
      { ls; } > a.txt
      for f in a; do ls; done > a.txt
      exec > a.txt
      true > a.txt
      ls > '~/house/logs/a.txt'
      ls > "§out"
      ls > "logs/§name.txt"
      ls > logs/§(date +%D).txt
      ls > logs/run.sh
      ls > /dev/null/../sda
      ls > /dev/tcp/example.com/80
      cat < /dev/tcp/example.com/80
      ls | tee logs/a.txt b.txt
      for n in a ../b; do ls > "logs/§n.txt"; done
      for n in a; do n=../b; ls > "logs/§n.txt"; done
      cd logs; ls > a.txt
      (cd logs); ls > a.txt
      cd logs | ls > a.txt
      cd logs & ls > a.txt
      cd logs || ls > a.txt
      ! cd logs && ls > a.txt`,
  })
})

describe("variables", () => {
  under([...LOOKING, "NODE_ENV=test npm test *"], {
    allow: raw`
      TZ=UTC NO_COLOR=1 CI=1 git log
      export LC_ALL=C; ls
      DIR=lists; ls "§DIR"
      name=§(date); echo "§name"
      NODE_ENV=test npm test -- -u`,
    ask: raw`
      FOO=1 ls
      foo=1 ls
      env FOO=1 ls
      export FOO=1; ls
      FOO=1; export FOO; ls
      declare -x FOO=1; ls
      PATH+=:/tmp; ls
      for PATH in /tmp; do ls; done
      read PATH; ls
      printf -v PATH /tmp; ls
      : §{PATH:=/tmp}; ls
      (( PATH = 1 )); ls
      HOME=/etc; cat ~/x
      IFS=/; ls
      CDPATH=/; cd etc && ls
      GIT_DIR=/tmp/x; git log
      zsh -c 'path=(/tmp); ls'
      NODE_OPTIONS=x NODE_ENV=test npm test`,
  })
  under(["*"], { ask: "LD_PRELOAD=x ls\nPATH=/tmp; ls\nexport PAGER=x" })
})

describe("unknown words", () => {
  under(
    [
      "git *",
      "find *",
      "rsync *",
      "tar *",
      "sort *",
      "sed *",
      "echo *",
      "date *",
      "(ask) git push *",
    ],
    {
      allow: raw`
      git log §rev
      git commit -m "§message"
      git -C "§repo" status
      git show §(git rev-parse HEAD)
      find . -name "§pattern"
      find "§HOME/Pictures" -type f
      find "§root/lists" -type f
      find "§(git rev-parse --show-toplevel)/src"
      tar -czf "§name.tgz" lists
      tar -czf backup-§(date +%F).tgz lists
      sort "§file"
      for n in 1 2; do sed -n "§{n}p" a.txt; done`,
      ask: raw`
      "§tool" x
      §(echo git) log
      gi? log
      git "§verb"
      git p§x
      git cl*n -f
      git -C §repo status
      for verb in status push; do git §verb; done
      find . §test
      find "§root" -type f
      find . -name §pattern
      find . -del*
      find . {-name,x,-delete}
      rsync §options a b
      rsync -a "§x" a/ b/
      tar -czf a.tgz §more
      echo -delete | xargs find .
      x=-i; sed §x s/a/b/ a.txt
      sort §(echo -o) a.txt
      sed "§script" a.txt`,
    },
  )
})

describe("cd", () => {
  under(
    [...LOOKING, "exit *", "./tidy *", "python3 tools/mail.py *", "cd /mnt/backup", "./jobs/*"],
    {
      allow: raw`
      cd lists/old && cd .. && ls
      cd "§HOME/house" && ls
      cd "§PWD/lists" && ls
      cd lists && ../tidy
      cd tools && python3 mail.py
      cd tools || exit 1; python3 mail.py
      (cd lists && ls); ./tidy
      for d in */; do (cd "§d" && ls); done
      ~/house/tidy
      ./jobs/nightly
      python3 ./tools/mail.py
      cd /mnt/backup && ls`,
      ask: raw`
      cd
      cd -
      cd ~ && ls
      cd ../house-old && ls
      cd lists/../.. && ls
      cd "§dir" && ls
      cd lists; cd ..; ls
      cd lists && ./tidy
      command cd lists && ./tidy
      if cd lists; then ./tidy; fi
      for n in 1 2; do ./tidy; cd lists; done
      cd old && python3 tools/mail.py
      ./jobs/../other
      pushd lists
      pwd`,
    },
  )
  test("a request that starts in another folder is judged as a cd", () => {
    const inFolder = (cwd: string, target: string) =>
      reviewOf(["ls *", "./tidy", "ls > a"], { actionType: "shell_command", target, cwd }).verdict
    expect([inFolder("lists", "ls"), inFolder("/etc", "ls")]).toEqual(["allow", "ask"])
    expect([inFolder("lists", "./tidy"), inFolder("lists", "ls > a")]).toEqual(["ask", "ask"])
  })
})

describe("code that a rule has not seen", () => {
  const whole = "python3 - <<'EOF'\nprint(1)\nEOF"
  under(["*", whole, "cat a | sh", "bash <<'EOF'\nrm a\nEOF"], {
    allow: raw`
      python3 - <<'EOF'⏎print(1)⏎EOF
      /bin/zsh -lc "python3 - <<'EOF'⏎print(1)⏎EOF"
      cat a.json | python3 -m json.tool
      cat a.csv | python3 sum.py
      cat a | perl -ne 'print if /x/'
      cat a | sh -c 'wc -l'
      node --version
      chmod +x a.sh && ./a.sh`,
    ask: raw`
      cat a | sh
      cat a | bash -s -- x
      cat a | /usr/bin/env python3.12 -u
      cat a | python3 -
      cat a | python3 -i sum.py
      cat a | node /dev/stdin
      cat a | sh -c sh
      cat a | (ls; sh)
      cat a | busybox sh
      cat a | xargs -0 sh -c
      cat a | source /dev/stdin
      cat a | ssh nas
      cat a | awk -f - b
      cat a | deno
      cat a | uv run -
      cat a | sqlite3 b.db
      cat a > >(sh)
      sh <(cat a)
      . <(cat a)
      sh < <(cat a)
      sh < a.txt
      sh <<< ls
      exec < a; sh
      python3 - <<'EOF'⏎print(2)⏎EOF
      python3 <<EOF⏎print(1)⏎EOF
      cp a.txt tidy && ./tidy
      tar -xf a.tar && ./setup
      ln -s /etc x && cat x/hosts`,
    delete: "bash <<'EOF'⏎rm a⏎EOF",
  })
})
