import { takesCommands } from "../inspect/interpreters"
import { fetches, inspectRemoteDelete } from "../inspect/network"
import { transfers } from "../inspect/transfer"
import { runsElsewhere } from "../inspect/wrappers"
import { each, type Program, type Programs } from "../program"

const SSH_OPTIONS = { reads: "-i=", runs: "-o= -F=", proposal: "exact", sends: true } as const
const ELSEWHERE = "files in remote storage"
const DELETES: Program = {
  operands: "deleted",
  harmless: "-n --dry-run --dryrun",
  loses: ELSEWHERE,
}
const deletesFrom = (position: number | "all"): Program => ({
  ...DELETES,
  options: "-v -P --progress",
  text: "--exclude= --include= --filter= --transfers= --bwlimit= --min-age= --max-age= --log-level=",
  inspect: inspectRemoteDelete(position),
})

/** Programs that reach other computers. Only their exact words are proposed. */
export const NETWORK: Programs = {
  curl: {
    proposal: "exact",
    options: `-X= --request= -H= --header= -d= --data= --data-raw= --data-binary= --data-urlencode=
      --json= -F= --form= --form-string= -u= --user= -A= --user-agent= -e= --referer= -b= --cookie=
      -m= --max-time= --connect-timeout= --retry= -w= --write-out= -x= --proxy= --url= -r= -C= -E=
      --resolve= --connect-to= --output-dir= --head --get --remote-name --remote-name-all --next
      --remote-header-name --max-redirs= --limit-rate= --retry-delay= --noproxy= -s -S -L -f`,
    reads: "-T= --upload-file= --cacert= --cert= --key= --netrc-file= --unix-socket=",
    writes:
      "-o= --output= -D= --dump-header= -c= --cookie-jar= --trace= --trace-ascii= --stderr= --libcurl= --etag-save= --hsts= --alt-svc=",
    runs: "-K= --config= --engine=",
    inspect: fetches(true),
  },
  wget: {
    proposal: "exact",
    options: `-P= --directory-prefix= -U= --user-agent= --header= --method= --post-data= --body-data=
      -T= --timeout= -t= --tries= -w= -l= -A= -R= --spider --content-disposition --recursive --mirror -q`,
    reads: "-i= --input-file= --post-file= --body-file= --load-cookies=",
    writes: "-O= --output-document= -o= --output-file= -a= --append-output= --save-cookies=",
    runs: "-e= --execute= --config= --use-askpass=",
    inspect: fetches(false),
  },
  ...each("http https xh aria2c lynx w3m", {
    proposal: "exact",
    operands: "hosts",
    sends: true,
    writes: "-o= --output=",
  }),
  ...each("ssh mosh", {
    ...SSH_OPTIONS,
    ordered: true,
    opensAnything: true,
    options: "-p= -l= -J= -L= -R= -D= -b= -c= -e= -m= -W= -S=",
    writes: "-E=",
    inspect: runsElsewhere(1, true),
  }),
  scp: {
    ...SSH_OPTIONS,
    runs: "-o= -F= -S= -D=",
    options: "-P= -l= -J= -c=",
    recursive: "-r",
    follows: "-r",
    inspect: transfers("sync"),
  },
  ...each("sftp ftp lftp telnet", {
    ...SSH_OPTIONS,
    operands: "hosts",
    runs: "-o= -F= -S= -D= -b= -e= -c=",
    inspect: takesCommands(),
  }),
  ...each("nc ncat netcat", {
    proposal: "exact",
    operands: "hosts",
    sends: true,
    text: "-w= -p=",
    writes: "-o=",
    runs: "-e= -c= --exec= --sh-exec= --lua-exec=",
  }),
  socat: { proposal: "exact", sends: true, opensAnything: true },
  ...each("ping ping6 dig host nslookup traceroute whois mtr", {
    proposal: "exact",
    operands: "hosts",
    text: "-c= -W= -w= -i= -t=",
  }),
  nmap: { proposal: "exact", operands: "hosts", runs: "--script=", writes: "-oN= -oX= -oG=" },
  ...each("mail mailx sendmail mutt msmtp", { proposal: "exact", sends: true }),
  ...each("yt-dlp youtube-dl", {
    proposal: "exact",
    writes: "-o= --output=",
    runs: "--exec= --downloader= --external-downloader= --config-locations=",
  }),
  rclone: {
    proposal: "subcommand",
    sends: true,
    runs: "--password-command= --config=",
    subcommands: {
      ...each("delete deletefile purge rmdir rmdirs cleanup bisync dedupe", deletesFrom("all")),
      ...each("move moveto", deletesFrom(0)),
      sync: deletesFrom(1),
    },
    otherSubcommands: { proposal: "exact", runs: "--password-command= --config=" },
  },
  aws: {
    proposal: "subcommand",
    sends: true,
    options: "--profile= --region= --output= --endpoint-url=",
    subcommands: {
      s3: {
        proposal: "subcommand",
        subcommands: {
          ...each("rm rb", DELETES),
          sync: { deletes: "--delete", loses: "files at the destination", proposal: "exact" },
          cp: { proposal: "exact" },
        },
      },
    },
    otherSubcommands: { proposal: "subcommand" },
  },
  gsutil: {
    proposal: "subcommand",
    sends: true,
    subcommands: {
      ...each("rm rb", DELETES),
      rsync: { deletes: "-d", loses: "files at the destination" },
    },
  },
  ...each("restic borg", {
    proposal: "subcommand",
    options: "-r= --repo=",
    runs: "--password-command= --rsh=",
    subcommands: each("forget prune delete", { ...DELETES, loses: "backups" }),
  }),
}
