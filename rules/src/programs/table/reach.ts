// How far programs reach. `name:word` is about a subcommand, or an option that comes first.

const setOf = (list: string) => new Set(list.trim().split(/\s+/))
const withEach = (programs: string, words: string) =>
  programs
    .split(" ")
    .flatMap((program) => words.split(" ").map((word) => `${program}:${word}`))
    .join(" ")

const OTHER_RIGHTS = "sudo doas su runuser pkexec run0 chroot login nsenter sandbox-exec"
const OUTLIVE_THEIR_COMMAND = "nohup setsid disown tmux screen at batch systemd-run caffeinate"
const CONTROL_THE_COMPUTER = `
  reins kill pkill killall shutdown reboot halt poweroff init renice passwd chsh mount umount fdisk
  parted diskutil losetup swapon swapoff sysctl modprobe iptables nft ufw route nmcli networksetup
  useradd usermod userdel groupadd visudo defaults pmset crontab systemctl launchctl service
  loginctl timedatectl hostnamectl udisksctl bluetoothctl tmutil scutil softwareupdate mkfs
  mkfs.ext4 mkfs.vfat mkfs.btrfs mkfs.xfs mke2fs wipefs blkdiscard docker podman nerdctl
  docker-compose kubectl ollama apt apt-get dnf yum apk zypper brew port snap flatpak
  systemd-inhibit date:-s date:--set`
/** They need the desktop, a service's socket or the owner's own keys. */
const USE_THE_DESKTOP = `
  open xdg-open lp lpr lpstat lpq lprm cancel scanimage notify-send osascript say afplay pbcopy pbpaste
  xclip xsel wl-copy wl-paste xdotool gsettings dconf dbus-send gdbus busctl pactl amixer playerctl
  shortcuts screencapture gio kioclient kioclient5 trash trash-put trash-rm trash-empty gvfs-trash
  security secret-tool pass gpg ssh-add gh glab aws gcloud az gsutil rclone`
/** Inside a sandbox they would describe the sandbox. */
const REPORT_ON_THE_COMPUTER = `
  ps pgrep pidof pstree top htop lsof fuser df findmnt mountpoint lsblk blkid lsusb lspci lsmod ip
  ifconfig ss netstat arp iw iwconfig w who users last groups dmesg journalctl sensors upower acpi
  smartctl locate mlocate plocate mdfind system_profiler ioreg hostname:-I hostname:-i hostname:-f`
const PASS_NO_PROXY = `
  ssh mosh scp sftp sshpass ssh-copy-id ssh-keyscan ftp lftp telnet nc ncat netcat socat ping ping6
  dig host nslookup traceroute tracepath whois mtr nmap mail mailx sendmail mutt msmtp psql mysql
  mariadb redis-cli smbclient avahi-browse wakeonlan borg getent:hosts getent:ahosts`

const UNCONFINED = setOf(
  [
    OTHER_RIGHTS,
    OUTLIVE_THEIR_COMMAND,
    CONTROL_THE_COMPUTER,
    USE_THE_DESKTOP,
    REPORT_ON_THE_COMPUTER,
    PASS_NO_PROXY,
  ].join(" "),
)

const ONLINE = setOf(`
  curl wget http https xh aria2c lynx w3m yt-dlp youtube-dl ${PASS_NO_PROXY}
  ${withEach("git", "clone fetch pull push ls-remote send-email")}
  ${withEach("pip gem cargo composer go conda mamba micromamba pipx uv poetry", "install download add get sync update publish")}
  ${withEach("npm pnpm yarn bun", "install i ci add update publish outdated audit view")}`)

/** They unpack or rewrite files that their words do not list. */
const CHANGE_UNLISTED_FILES = setOf(
  "cpio pax mogrify jpegoptim optipng jhead sips textutil csplit uudecode b64decode git:apply git:am",
)

function listedIn(set: Set<string>) {
  const wordsOf = new Map<string, string[]>()
  for (const [name = "", word] of [...set].map((entry) => entry.split(":")))
    if (word) wordsOf.set(name, [...(wordsOf.get(name) ?? []), word])
  return (name: string, word: string) => set.has(name) || wordsOf.get(name)?.includes(word) === true
}

/** It cannot do its work, or would give false answers, inside a sandbox. */
export const isUnconfined = listedIn(UNCONFINED)
export const isOnline = listedIn(ONLINE)
export const changesUnlistedFiles = listedIn(CHANGE_UNLISTED_FILES)

const NODE_CACHES = /\/node_modules\/(?:\.cache(?:\/|$)|\.package-lock\.json$)/

/** The records that a program keeps for itself, which a rule for the program covers. */
export const BOOKKEEPING = new Map([
  ["git", /\/\.git\//],
  ["hg", /\/\.hg\//],
  ["svn", /\/\.svn\//],
  ["jj", /\/\.(?:jj|git)\//],
  ["pytest", /\/\.pytest_cache(?:\/|$)/],
  ["mypy", /\/\.mypy_cache(?:\/|$)/],
  ["ruff", /\/\.ruff_cache(?:\/|$)/],
  ["eslint", /\/\.eslintcache$/],
  ["npm", NODE_CACHES],
  ["pnpm", NODE_CACHES],
  ["yarn", NODE_CACHES],
])
