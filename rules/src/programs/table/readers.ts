import { inspectAwk } from "../inspect/awk"
import { inspectFd, inspectFind } from "../inspect/find"
import { inspectFile, inspectJq, inspectListReader, inspectPager } from "../inspect/readers"
import { inspectSed } from "../inspect/sed"
import { each, type Programs } from "../program"

const GREPS = `grep egrep fgrep zgrep zegrep zfgrep bzgrep bzegrep bzfgrep xzgrep xzegrep xzfgrep
  lzgrep zstdgrep pcregrep pdfgrep`

/** Programs that read or print, and the options with which they do more. */
export const READERS: Programs = {
  ...each(
    `pwd whoami id groups uname nproc uptime cal ncal seq sleep yes expr factor jot printenv tty
     locale getconf free vm_stat ps pgrep pidof pstree lsof w who users last logname lscpu lsblk hostname
     lsusb lspci lsmod sw_vers lsb_release which whereis whatis apropos type tr numfmt clear tput
     getent netstat vmstat iostat top jobs wait help history dirs times fortune cowsay figlet`,
    { operands: "text" },
  ),
  dirname: { operands: "text", prints: "parents" },
  ...each("echo print basename", { operands: "text", prints: "words" }),
  date: {
    operands: "text",
    text: "-d= --date= -v= -s= --set=",
    reads: "-f= --file= -r= --reference=",
    options: "-I?",
  },

  ...each("ls dir vdir exa eza lsd", {
    operands: "names",
    defaultsHere: true,
    prints: "operands",
    text: "-I? --ignore= --hide= --time-style= --sort= --color? --block-size=",
  }),
  du: {
    operands: "names",
    defaultsHere: true,
    prints: "below",
    text: "-d= --max-depth= -t= --threshold= -B= --block-size= --exclude= -I=",
    reads: "-X= --exclude-from= --files0-from=",
  },
  tree: {
    operands: "names",
    defaultsHere: true,
    prints: "below",
    text: "-L= -I= -P= --filelimit=",
    writes: "-o=",
    runs: "-R",
  },
  stat: { operands: "names", text: "-c= --format= --printf=" },
  ...each("df realpath readlink mountpoint findmnt getfacl lsattr namei pathchk", {
    operands: "names",
    prints: "operands",
  }),
  ...each("locate mlocate plocate mdfind", { operands: "text" }),
  ...each("find bfs", { ownGrammar: true, inspect: inspectFind }),
  ...each("fd fdfind", {
    operands: "names",
    defaultsHere: true,
    prints: "below",
    textFirst: "",
    text: "-e= --extension= -t= --type= -d= --max-depth= -E= --exclude= -S= --size= --changed-within= --changed-before=",
    reads: "--search-path= --base-directory=",
    options: "-x= -X= --exec= --exec-batch=",
    inspect: inspectFd,
  }),

  ...each(
    `cat tac rev bsdcat bzcat xzcat zstdcat cmp comm hexdump expand unexpand tsort look pr
     col colrm bc lam rs vis unvis ul what zdiff zcmp`,
    { operands: "contents" },
  ),
  ...each("strings nm objdump readelf", { operands: "contents", inspect: inspectListReader }),
  ...each("zcat gzcat", { operands: "contents", recursive: "-r --recursive" }),
  ...each("uuencode b64encode shar", { operands: "contents", recursive: "-r", writes: "-o=" }),
  ...each(
    `md5 md5sum sha1sum sha224sum sha256sum sha384sum sha512sum shasum b2sum cksum sum pdfinfo identify
     ffprobe mediainfo zipinfo size mdls afinfo`,
    { operands: "contents", summarises: true },
  ),
  wc: { operands: "contents", summarises: true, reads: "--files0-from=" },
  file: {
    operands: "contents",
    summarises: true,
    reads: "-f= --files-from= -m= --magic-file=",
    text: "-F= -e=",
    options: "-C --compile",
    inspect: inspectFile,
  },
  ...each("head tail", {
    operands: "contents",
    orderedOnBsd: true,
    text: "-n= -c= --lines= --bytes= -s= --pid=",
  }),
  cut: {
    orderedOnBsd: true,
    operands: "contents",
    text: "-d= -f= -c= -b= --delimiter= --fields= --characters= --bytes= --output-delimiter=",
  },
  paste: { orderedOnBsd: true, operands: "contents", text: "-d= --delimiters=" },
  join: { operands: "contents", text: "-t= -1= -2= -j= -a= -v= -e= -o=" },
  column: {
    orderedOnBsd: true,
    operands: "contents",
    text: "-s= -o= -c= -N= --separator= --output-separator=",
  },
  nl: { operands: "contents", text: "-b= -n= -s= -w= -v= -i=" },
  ...each("fold fmt", { orderedOnBsd: true, operands: "contents", text: "-w= --width=" }),
  od: { orderedOnBsd: true, operands: "contents", text: "-A= -t= -j= -N= -w?" },
  ...each("base64 base32", {
    operands: "contents",
    text: "-w= --wrap= -b= --break=",
    reads: "-i? --input=",
    writes: "-o= --output=",
  }),
  iconv: { operands: "contents", text: "-f= -t= --from-code= --to-code=", writes: "-o= --output=" },
  shuf: {
    operands: "contents",
    text: "-n= -i= --head-count= --input-range=",
    writes: "-o= --output=",
  },
  sort: {
    operands: "contents",
    text: "-k= -t= -S= --key= --field-separator= --buffer-size= --parallel= --sort=",
    reads: "--files0-from= --random-source= -T= --temporary-directory=",
    writes: "-o= --output=",
    runs: "--compress-program=",
    inspect: inspectListReader,
  },
  uniq: {
    operands: "contents",
    outputOperand: 1,
    text: "-f= -s= -w= --skip-fields= --skip-chars= --check-chars=",
  },
  xxd: {
    operands: "contents",
    outputOperand: 1,
    text: "-c= -g= -l= -s= -o= -n= -cols= -len= -seek=",
    options: "-ps -plain",
  },
  pdftotext: {
    operands: "contents",
    outputOperand: 1,
    text: "-f= -l= -enc=",
    options: "-layout -raw",
  },
  ...each("diff colordiff", {
    operands: "contents",
    // With `-N` it prints every file of a folder that the other one lacks.
    recursive: "-r --recursive -N --new-file -P --unidirectional-new-file",
    follows: "-r --recursive",
    text: "-x= --exclude= -I= -U= -C= -W= -L= --label= --width=",
    reads: "-X= --exclude-from= --from-file= --to-file=",
  }),
  diff3: { operands: "contents", text: "-L= --label=", runs: "--diff-program=" },
  sdiff: { operands: "contents", writes: "-o= --output=", runs: "--diff-program=", text: "-w=" },
  ...each("less more most zless zmore", {
    options: "-p= --pattern= --cmd=",
    inspect: inspectPager,
    operands: "contents",
    writes: "-o= -O= --log-file= --LOG-FILE=",
    runs: "-k= --lesskey-file= --lesskey-src= --lesskey-content=",
  }),
  ...each("bat batcat", {
    operands: "contents",
    text: "-l= -r= --language= --line-range= --style=",
    runs: "--pager=",
  }),
  man: { operands: "text", runs: "-P= --pager= -H? --html? -C= --config-file=" },

  ...each(GREPS, {
    operands: "contents",
    prints: "below",
    textFirst: "-e= --regexp= -f= --file=",
    text: "-e= --regexp= -A= -B= -C= -m= --max-count= --context? --after-context= --before-context= --exclude= --exclude-dir= --label=",
    options: "--include= -D= --color? --colour?",
    reads: "-f= --file= --exclude-from=",
    recursive: "-r -R --recursive --dereference-recursive -d= --directories=",
    follows: "-R -S --dereference-recursive",
  }),
  rgrep: {
    operands: "contents",
    textFirst: "-e= -f=",
    reads: "-f=",
    recursive: true,
    follows: "-R -S",
  },
  ...each("rg ripgrep", {
    operands: "contents",
    prints: "below",
    recursive: true,
    textFirst: "-e= --regexp= -f= --file= --files --type-list",
    text: `-e= --regexp= -A= -B= -C= -m= -M= -j= -t= -T= -r= -E= -d= --max-count= --context= --type=
      --after-context= --before-context= --type-not= --replace= --max-depth= --max-columns= --sort=
      --color= --colors= --encoding= --max-filesize= --threads= --type-add= --sortr= --engine=`,
    options: "-g= --glob= --iglob= --pre-glob= --ignore -n -i -S -F -l --hidden",
    reads: "-f= --file= --ignore-file=",
    runs: "--pre= --hostname-bin=",
    follows: "-L --follow",
    showsHidden: "--hidden -. -u --unrestricted -g --glob --iglob",
  }),
  ...each("ag ack ugrep ug", {
    operands: "contents",
    recursive: true,
    textFirst: "",
    text: "-A= -B= -C= -G= -m=",
    runs: "--pager= --filter= --ackrc=",
  }),

  ...each("jq gojq", {
    operands: "contents",
    textFirst: "-f --from-file",
    text: "--arg= --argjson= --indent=",
    options: "--slurpfile= --rawfile=",
    inspect: inspectJq,
  }),
  yq: {
    operands: "contents",
    textFirst: "--from-file",
    inPlace: "-i --inplace --in-place",
    text: "-o= -p= -I=",
    runs: "-s= --split-exp=",
  },
  sed: {
    operands: "contents",
    options: "-e= --expression= -f= --file= --line-length= -n -r -s -u -z --quiet --silent",
    differs: "-l=",
    inPlace: "-i? -I? --in-place?",
    inspect: inspectSed,
  },
  ...each("awk gawk mawk nawk", {
    operands: "contents",
    ordered: true,
    text: "-F= --field-separator=",
    options: "-v= --assign= -e= --source= -f= --file= -i= --include=",
    runs: "-l= --load= -E= --exec= -W= -D? --debug? -o? -p? -d? --pretty-print? --profile? --dump-variables?",
    inspect: inspectAwk,
  }),
}
