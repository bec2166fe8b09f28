import { inspectLockf, inspectScript } from "../inspect/wrapper-files"
import { inspectParallel, inspectXargs, wraps, type Wrapping } from "../inspect/wrappers"
import { each, type Program, type Programs } from "../program"

/** A wrapper lists all its options, since one that is misread would hide the program it runs. */
function wrapper(options: string, wrapping?: Wrapping, more?: Program): Program {
  return {
    ordered: true,
    opensAnything: wrapping?.lead !== undefined,
    options,
    inspect: wraps(wrapping),
    ...more,
  }
}

/** Programs that run the command in their own words. */
export const WRAPPERS: Programs = {
  env: wrapper(
    "-i --ignore-environment -u= --unset= -0 --null -v --debug",
    { settings: true, code: "-S --split-string" },
    { enters: "-C= --chdir=", runs: "-S= --split-string= -P=" },
  ),
  time: wrapper(
    "-p -v -l -h -a -q -f= --format= --portability --verbose --append --quiet",
    {},
    { writes: "-o= --output=" },
  ),
  ...each(
    "timeout gtimeout",
    wrapper("-k= --kill-after= -s= --signal= --foreground --preserve-status -v --verbose", {
      skip: 1,
    }),
  ),
  nice: wrapper("-n= --adjustment="),
  ionice: wrapper("-c= -n= -t --class= --classdata= --ignore -p=", { idle: "-p" }),
  chrt: wrapper("-b -f -i -o -r -p", { skip: 1, idle: "-p" }),
  taskset: wrapper("-c -a -p", { skip: 1, idle: "-p" }),
  stdbuf: wrapper("-i= -o= -e= --input= --output= --error="),
  setsid: wrapper("-c -f -w --ctty --fork --wait"),
  caffeinate: wrapper("-d -i -m -s -u -t= -w="),
  arch: wrapper(
    "-arm64 -arm64e -x86_64 -x86_64h -i386 -32 -64 -c -h -arch= -d=",
    {},
    { runs: "-e=" },
  ),
  xcrun: wrapper(
    "--sdk= -sdk= --toolchain= -l --log -v --verbose -n --no-cache -k -r --run -f --find --show-sdk-path --show-sdk-version",
    { idle: "-f --find" },
  ),
  lockf: wrapper("-k -n -s -w -t=", {}, { inspect: inspectLockf }),
  "sandbox-exec": wrapper("-f= -n= -p= -D="),
  taskpolicy: wrapper("-b -B -x -X -a -s -d= -g= -c= -t= -l= -S= -p=", { idle: "-p" }),
  ...each("setarch linux32 linux64 prlimit numactl", wrapper("", { lead: "runner" })),
  ...each("nohup unbuffer chronic busybox toybox", wrapper("")),
  "-": wrapper("", { opensShell: true }),
  coreutils: wrapper("", {}, { runs: "--coreutils-prog=" }),
  ...each("builtin noglob nocorrect", wrapper("", { sameShell: true })),
  repeat: wrapper("", { skip: 1 }),
  command: wrapper("-p -v -V", { sameShell: true, idle: "-v -V" }),
  flock: wrapper(
    "-s -x -n -o -u -w= -E= -c= --command= --shared --exclusive --nonblock --timeout=",
    { skip: 1, code: "-c --command" },
  ),
  watch: wrapper(
    "-n= --interval= -d? --differences? -t -b -e -g -c -p -x --no-title --color --exec",
    { joins: true },
  ),
  xargs: {
    ordered: true,
    options: `-0 --null -r --no-run-if-empty -t --verbose -p -x --exit -o -n= --max-args= -L= -l? --max-lines?
      -P= --max-procs= -s= --max-chars= -d= --delimiter= -E= -e? -I= -J= -R= -S= -i? --replace?`,
    reads: "-a= --arg-file=",
    inspect: inspectXargs,
  },
  ...each("parallel entr apply", {
    ordered: true,
    opensAnything: true,
    options: "-j= --jobs= -n= -N= -I= -a=",
    inspect: inspectParallel,
  }),

  sudo: wrapper(
    `-u= --user= -g= --group= -p= --prompt= -C= -T= -h= -U= -E --preserve-env? -H --set-home -n -b -k
     --non-interactive -S --stdin -A -P -i --login -s --shell -l --list -v -K -e --edit`,
    { lead: "raises", settings: true, opensShell: true, idle: "-l --list" },
    { enters: "-D= --chdir=", runs: "-e --edit" },
  ),
  ...each("doas pkexec run0", wrapper("-u= --user= -n -s", { lead: "raises", opensShell: true })),
  runuser: wrapper("-u= -g= -c= --command= -l", {
    lead: "raises",
    code: "-c --command",
    opensShell: true,
  }),
  ...each(
    "su",
    wrapper(
      "-c= --command= -l --login -m -p -u= -g=",
      { lead: "raises", code: "-c --command", opensShell: true, skip: 2 },
      { ordered: false, runs: "-s= --shell=" },
    ),
  ),
  login: wrapper("-f -l -p -q -h=", { lead: "raises", skip: 1, opensShell: true }),
  chroot: wrapper("--userspec=", { lead: "raises", skip: 1, opensShell: true }),
  ...each(
    "strace ltrace valgrind dtruss",
    wrapper("-f -c -t -T -e= -s= -p= -q", { lead: "runner" }, { writes: "-o=" }),
  ),
  ...each(
    "unshare nsenter firejail fakeroot proxychains torsocks xvfb-run dbus-launch systemd-inhibit cross-env dotenv",
    wrapper("", { lead: "runner", settings: true, opensShell: true }),
  ),
  sshpass: wrapper("-p= -f= -e", { lead: "runner" }),
  script: wrapper(
    "-q -e -a -f -F -k -r -d -c= --command=",
    {},
    { ordered: false, opensAnything: true, inspect: inspectScript },
  ),
}
