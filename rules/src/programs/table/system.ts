import { inspectKill, inspectReins } from "../inspect/builtins"
import { takesCommands } from "../inspect/interpreters"
import { inspectLaunch, runsItsWords } from "../inspect/settings"
import { each, type Program, type Programs } from "../program"

const EXACT: Program = { proposal: "exact", operands: "text" }
const SHUTS_DOWN: Program = { ...EXACT, stops: "Shuts down, restarts or suspends the computer" }
const ERASES: Program = { operands: "deleted", loses: "everything on a disk" }

/** Programs that act on the computer itself. */
export const SYSTEM: Programs = {
  reins: { ownGrammar: true, inspect: inspectReins },
  ...each("renice passwd chsh ulimit umask", EXACT),
  kill: { ...EXACT, ownGrammar: true, inspect: inspectKill },
  ...each("pkill killall", { ...EXACT, stops: "Ends other programs, whose unsaved work is lost" }),
  ...each("shutdown reboot halt poweroff init", SHUTS_DOWN),
  diskutil: {
    proposal: "subcommand",
    subcommands: {
      ...each("list info", { operands: "text" }),
      ...each(
        "eraseDisk eraseVolume reformat zeroDisk randomDisk secureErase partitionDisk",
        ERASES,
      ),
      ...each("apfs ap", {
        proposal: "subcommand",
        subcommands: each("deleteVolume deleteContainer eraseVolume deleteSnapshot", ERASES),
        otherSubcommands: EXACT,
      }),
    },
    otherSubcommands: EXACT,
  },
  defaults: {
    proposal: "subcommand",
    subcommands: { delete: { operands: "deleted", loses: "an app's settings" } },
    otherSubcommands: EXACT,
  },
  security: {
    proposal: "subcommand",
    subcommands: each(
      "delete-keychain delete-certificate delete-identity delete-generic-password delete-internet-password",
      { operands: "deleted", loses: "saved passwords or keys" },
    ),
    otherSubcommands: EXACT,
  },
  tmutil: {
    proposal: "subcommand",
    subcommands: each("delete deletelocalsnapshots thinlocalsnapshots deleteinprogress", {
      operands: "deleted",
      loses: "backups",
    }),
    otherSubcommands: EXACT,
  },
  ...each(
    `mount umount fdisk parted losetup swapon swapoff sysctl modprobe iptables nft ufw ip
     ifconfig route nmcli networksetup useradd usermod userdel groupadd visudo pmset
     secret-tool pass gpg openssl ssh-keygen ssh-add ssh-copy-id xdg-open open lp lpr`,
    { proposal: "exact" },
  ),
  ...each(
    "mkfs mkfs.ext4 mkfs.vfat mkfs.btrfs mkfs.xfs mke2fs wipefs blkdiscard newfs_apfs newfs_hfs newfs_msdos newfs_exfat",
    {
      operands: "deleted",
      text: "-t= -L=",
    },
  ),
  crontab: {
    proposal: "exact",
    text: "-u=",
    options: "-l",
    deletes: "-r",
    loses: "all scheduled jobs",
    runs: "-e",
    inspect: takesCommands("-l -r", 1),
  },
  ...each("at batch", {
    proposal: "exact",
    opensAnything: true,
    runs: "-f=",
    deletes: "-r",
    loses: "scheduled jobs",
    inspect: takesCommands("-l -r"),
  }),
  atrm: { operands: "deleted", loses: "scheduled jobs" },
  ...each("ed ex vi vim nvim nano emacs", {
    proposal: "exact",
    operands: "written",
    opensAnything: true,
    runs: "-c= --cmd= -S= -u= --eval= -l= --load= --script=",
    inspect: takesCommands(),
  }),
  ...each("tmux screen systemd-run", {
    proposal: "exact",
    opensAnything: true,
    inspect: runsItsWords,
  }),
  journalctl: {
    operands: "text",
    deletes: "--vacuum-size= --vacuum-time= --vacuum-files=",
    loses: "old system logs",
  },
  ...each("systemctl launchctl service", {
    proposal: "subcommand",
    options: "--user --no-pager",
    subcommands: {
      ...each("status show list list-units list-timers is-active is-enabled cat print", {
        operands: "text",
      }),
      ...each("submit asuser bsexec", {
        ownGrammar: true,
        opensAnything: true,
        inspect: inspectLaunch,
      }),
      ...each("poweroff reboot halt suspend hibernate kexec", SHUTS_DOWN),
      ...each("stop kill restart unload bootout", { ...EXACT, stops: "Stops a service" }),
    },
    otherSubcommands: { proposal: "exact", operands: "text" },
  }),
  ...each("apt apt-get apt-cache dnf yum apk zypper brew port snap flatpak", {
    proposal: "subcommand",
    options: "-y -q",
    runs: "-o= --option= -c= --config-file=",
    subcommands: each("list search show info policy outdated update", {
      operands: "text",
      runs: "-o= --option=",
    }),
    otherSubcommands: { proposal: "exact", operands: "text", runs: "-o= --option=" },
  }),
}
