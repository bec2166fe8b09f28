import {
  inspectCd,
  inspectCompgen,
  inspectDeclaration,
  inspectEval,
  inspectExec,
  inspectExit,
  inspectLaterCode,
  inspectSet,
  inspectShellOptions,
  inspectShift,
  inspectSource,
  inspectTest,
  setsVariables,
} from "../inspect/builtins"
import { each, type Programs } from "../program"

/** The shell's own commands. */
export const BUILTINS: Programs = {
  ...each("true false :", { free: true, ownGrammar: true }),
  ...each("test [", { free: true, ownGrammar: true, inspect: inspectTest }),
  ...each("cd chdir pushd popd", { ordered: true, options: "-L -P -e", inspect: inspectCd }),
  exit: { free: true, inspect: inspectExit },
  ...each("break continue", { free: true, ownGrammar: true }),
  return: { operands: "text" },
  printf: {
    ordered: true,
    operands: "text",
    prints: "words",
    options: "-v=",
    inspect: setsVariables("-v", false),
  },
  read: {
    ordered: true,
    options: "-a= -d= -n= -N= -p= -t= -u= -i=",
    inspect: setsVariables("-a", true),
  },
  ...each("mapfile readarray", {
    options: "-d= -n= -O= -s= -u= -c=",
    runs: "-C=",
    inspect: setsVariables("", true),
  }),
  ...each("unset getopts", { inspect: setsVariables("", true) }),
  ...each("export declare typeset local readonly", {
    options: "-x -r -a -A -g -p",
    inspect: inspectDeclaration,
  }),
  set: { ownGrammar: true, inspect: inspectSet },
  compgen: { options: "-A= -G= -P= -S= -X= -o=", runs: "-C= -F= -W= -V=", inspect: inspectCompgen },
  shift: { inspect: inspectShift },
  ...each("shopt setopt unsetopt", { inspect: inspectShellOptions }),
  eval: { ownGrammar: true, inspect: inspectEval },
  ...each("source .", { ordered: true, opensAnything: true, inspect: inspectSource }),
  exec: { ordered: true, options: "-a= -c -l", inspect: inspectExec },
  ...each("alias trap hash enable let bind complete fc autoload zmodload emulate", {
    inspect: inspectLaterCode,
  }),
}
