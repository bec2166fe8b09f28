import { inspectReins } from "../inspect/builtins"
import { takesCommands } from "../inspect/interpreters"
import { runsItsWords } from "../inspect/settings"
import { each, type Programs } from "../program"

/** Programs that act on the computer itself. */
export const SYSTEM: Programs = {
  reins: { ownGrammar: true, inspect: inspectReins },
  ...each("kill pkill killall shutdown reboot halt poweroff init renice passwd chsh ulimit umask", {
    proposal: "exact",
    operands: "text",
  }),
  ...each(
    `mount umount fdisk parted diskutil losetup swapon swapoff sysctl modprobe iptables nft ufw ip
     ifconfig route nmcli networksetup useradd usermod userdel groupadd visudo defaults pmset
     security secret-tool pass gpg openssl ssh-keygen ssh-add ssh-copy-id xdg-open open lp lpr`,
    { proposal: "exact" },
  ),
  ...each("mkfs mkfs.ext4 mkfs.vfat mkfs.btrfs mkfs.xfs mke2fs wipefs blkdiscard", {
    operands: "deleted",
    text: "-t= -L=",
  }),
  crontab: {
    proposal: "exact",
    text: "-u=",
    options: "-l",
    deletes: "-r",
    runs: "-e",
    inspect: takesCommands("-l -r", 1),
  },
  ...each("at batch", {
    proposal: "exact",
    opensAnything: true,
    runs: "-f=",
    inspect: takesCommands("-l"),
  }),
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
  journalctl: { operands: "text", deletes: "--vacuum-size= --vacuum-time= --vacuum-files=" },
  ...each("systemctl launchctl service", {
    proposal: "subcommand",
    options: "--user --no-pager",
    subcommands: each("status show list list-units list-timers is-active is-enabled cat print", {
      operands: "text",
    }),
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
