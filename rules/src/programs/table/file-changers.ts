import {
  inspectCompressor,
  inspectConverter,
  inspectDd,
  inspectPatch,
  inspectSevenZip,
  inspectSplit,
  inspectTar,
  inspectUnzip,
  inspectZip,
  withOldStyleOptions,
} from "../inspect/archives"
import { inspectExiftool, inspectTruncate } from "../inspect/editors"
import { runsItsWords } from "../inspect/settings"
import { transfers } from "../inspect/transfer"
import { each, type Program, type Programs } from "../program"

const DESTINATION =
  "-t= --target-directory= -T --no-target-directory --suffix= -f --force -n --no-clobber"

const TAR: Program = {
  options: `-f= --file= -C= --directory= --cd= -b= -K= -N= -V= --format= --owner= --group=
    --mode= --mtime= --newer= --newer-mtime= --strip-components= --checkpoint? --extract --get
    --create --append --update --concatenate --list --to-stdout --absolute-names --absolute-paths --insecure --force-local
    --recursion -c -x -t -z -j -J -v`,
  differs: "-H= -L= -s -W",
  follows: "-h --dereference",
  text: "--exclude= --transform= --xform=",
  reads: "-T= --files-from= -X= --exclude-from= --add-file=",
  writes: "-g= --listed-incremental= --index-file= --volno-file=",
  fills: "--one-top-level?",
  runs: "--to-command= -I= --use-compress-program= --checkpoint-action= --rsh-command= --rmt-command= -F= --info-script= --new-volume-script=",
  deletes: "--remove-files --recursive-unlink --delete",
  inspect: inspectTar,
}

const COMPRESSOR: Program = {
  operands: "changed",
  recursive: "-r --recursive",
  text: "-S= --suffix= -T= --threads=",
  writes: "-o=",

  harmless: "-c --stdout --to-stdout -l --list -t --test",
  inspect: inspectCompressor,
}

/** Programs that change or delete files. */
export const FILE_CHANGERS: Programs = {
  unlink: { operands: "deleted" },
  rm: { operands: "deleted", recursive: "-r -R --recursive" },
  ...each("shred srm wipe", {
    operands: "deleted",
    text: "-n= -s= --iterations= --size=",
    recursive: "-r",
  }),
  ...each(
    "rmdir trash trash-put trash-rm trash-empty rmtrash gvfs-trash gvfs-rm rimraf del del-cli trash-cli rip tmpwatch tmpreaper",
    {
      operands: "deleted",
      recursive: true,
    },
  ),
  gio: {
    proposal: "subcommand",
    subcommands: each("trash remove", { operands: "deleted", recursive: true }),
  },
  ...each("kioclient kioclient5", {
    proposal: "subcommand",
    subcommands: each("remove rm", { operands: "deleted" }),
  }),
  ...each("fdupes jdupes", {
    operands: "contents",
    recursive: "-r -R --recurse",
    deletes: "-d --delete -L --link-hard",
  }),
  mtree: {
    proposal: "exact",
    reads: "-f= -p=",
    deletes: "-r",
    loses: "the files that its list leaves out",
  },
  dot_clean: { operands: "deleted", recursive: true },
  rdfind: { recursive: true, deletes: "-deleteduplicates= -makehardlinks= -makesymlinks=" },

  cp: {
    options: `${DESTINATION} --parents --link --symbolic-link --preserve?`,
    differs: "-S=",
    recursive: "-r -R -a --recursive --archive",
    // BSD's `-r` means `-RL`.
    follows: "-r -L --dereference",
    inspect: transfers("copy"),
  },
  install: {
    options: `${DESTINATION} -m= -o= -g= --mode= --owner= --group= --strip -B= -h= -N=`,
    differs: "-S= -T",
    writes: "-M=",
    runs: "--strip-program=",
    inspect: transfers("copy"),
  },
  ditto: { recursive: true, options: "--arch= --bom=", inspect: transfers("copy") },
  mv: { options: `${DESTINATION} -S=`, inspect: transfers("move") },
  ...each("ln link", { options: `${DESTINATION} -S=`, inspect: transfers("link") }),
  rsync: {
    recursive: "-r -a --recursive --archive",
    follows: "-L -k --copy-links --copy-dirlinks --copy-unsafe-links",
    text: "--exclude= --chmod= --chown= --bwlimit= --timeout= --max-size= --min-size= --suffix= --info= --port= --out-format=",
    options:
      "--include= -f= --filter= -B= --relative --ignore-existing --backup --partial -v -z -h -P",
    reads:
      "--files-from= --exclude-from= --include-from= --password-file= --link-dest= --compare-dest= --copy-dest=",
    writes: "--log-file= --write-batch= --only-write-batch=",
    fills: "--backup-dir= --temp-dir= -T= --partial-dir=",
    runs: "-e= --rsh= --rsync-path= -M= --remote-option= --daemon --read-batch=",
    deletes: `--del --delete --delete-before --delete-during --delete-delay --delete-after
      --delete-excluded --delete-missing-args --remove-source-files --remove-sent-files --force`,
    harmless: "-n --dry-run",
    inspect: transfers("sync"),
  },
  ...each("rename prename mmv", { proposal: "exact", opensAnything: true, inspect: runsItsWords }),

  mkdir: { operands: "changed", orderedOnBsd: true, makesFolders: true, text: "-m= --mode=" },
  mkfifo: { operands: "changed", orderedOnBsd: true, text: "-m= --mode=" },
  touch: {
    operands: "changed",
    orderedOnBsd: true,
    text: "-d= -t= -A= --date=",
    reads: "-r= --reference=",
  },
  mktemp: { operands: "changed", fills: "-p= --tmpdir?" },
  chmod: {
    operands: "changed",
    textFirst: "--reference= -r -w -x -X -s -t -u -g -o -a -0 -1 -2 -3 -4 -5 -6 -7 -C -E -I -N -i",
    recursive: "-R --recursive",
    follows: "-L",
  },
  ...each("chown chgrp chflags", {
    operands: "changed",
    textFirst: "--reference=",
    recursive: "-R --recursive",
    follows: "-L",
  }),
  ...each("chattr setfacl", {
    operands: "changed",
    recursive: "-R -r --recursive",
    text: "-m= -x=",
  }),
  xattr: { operands: "changed", recursive: "-r" },
  mkfile: { operands: "written", textFirst: "" },
  ...each("uudecode b64decode", { proposal: "exact", writes: "-o= --output-file=" }),
  ...each("tee sponge", { operands: "written" }),
  ...each("truncate fallocate", {
    operands: "written",
    orderedOnBsd: true,
    text: "-s= --size= -l= --length=",
    reads: "-r= --reference=",
    inspect: inspectTruncate,
  }),
  ...each("dos2unix unix2dos", { operands: "written" }),
  dd: { proposal: "exact", ownGrammar: true, inspect: inspectDd },
  ...each("patch apply_patch applypatch", {
    options: "-p= --strip= -F= -z= -D= -V= -g= -x=",
    fills: "-B= -Y= --prefix= --basename-prefix=",
    runs: "-e --ed",
    reads: "-i= --input=",
    writes: "-o= --output= -r= --reject-file=",
    enters: "-d= --directory=",
    harmless: "--dry-run",
    inspect: inspectPatch,
  }),

  ...each("tar bsdtar", { ownGrammar: true, inspect: withOldStyleOptions(TAR) }),
  zip: {
    operands: "contents",
    recursive: "-r -R --recurse-paths",
    follows: "-r -R --recurse-paths",
    text: "-x= -P= -n= -t=",
    writes: "-O= --out=",
    runs: "-TT= --unzip-command=",
    deletes: "-m --move -d --delete",
    inspect: inspectZip,
  },
  unzip: { fills: "-d=", text: "-P=", inspect: inspectUnzip },
  ...each("7z 7za 7zz 7zr", {
    fills: "-o?",
    options: "-p? -t? -m? -x? -i?",
    deletes: "-sdel",
    inspect: inspectSevenZip,
  }),
  ...each("gzip gunzip pigz bzip2 bunzip2 xz unxz lzma compress uncompress", COMPRESSOR),
  ...each("zstd unzstd lz4", { ...COMPRESSOR, deletes: "--rm" }),
  ...each("cpio pax", { proposal: "exact", runs: "--rsh-command=" }),
  split: {
    text: "-a= -b= -C= -l= -n= -t= -p= --bytes= --lines= --number= --suffix-length=",
    options: "--additional-suffix=",
    runs: "--filter=",
    inspect: inspectSplit,
  },
  csplit: { proposal: "exact", operands: "contents", writes: "-f= --prefix=" },

  ...each("convert magick", {
    operands: "contents",
    writes: "-write=",
    text: "-resize= -quality= -rotate= -crop= -density= -thumbnail=",
    inspect: inspectConverter,
  }),
  ffmpeg: {
    operands: "contents",
    reads: "-i=",
    options: "-vf= -af= -c= -f= -ss= -t= -to= -map= -crf= -filter_complex= -hide_banner",
    inspect: inspectConverter,
  },
  ...each("mogrify jpegoptim optipng jhead", {
    operands: "changed",
    text: "-resize= -quality= -format=",
    runs: "-cmd=",
  }),
  exiftool: {
    operands: "changed",
    recursive: "-r",
    text: "-d= -ext=",
    runs: "-if= -config= -p= -api= -@=",
    deletes: "-delete_original -delete_original!",
    inspect: inspectExiftool,
  },
  textutil: {
    operands: "changed",
    text: "-convert= -cat= -encoding= -format=",
    writes: "-output=",
  },
  plutil: { operands: "changed", text: "-convert= -extract=", writes: "-o=", harmless: "-p -lint" },
  sips: { operands: "changed", writes: "-o= --out=", text: "-Z=" },
  pandoc: {
    operands: "contents",
    writes: "-o= --output=",
    text: "-f= -t= --from= --to=",
    runs: "-F= --filter= -L= --lua-filter= --pdf-engine= -d= --defaults=",
  },
}
