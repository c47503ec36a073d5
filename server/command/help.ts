export const HELP = `Usage: youth-sports-tryout [command]

With no command, runs the tryout server and its web app until Ctrl-C.

  setup NAME         On Debian or Ubuntu, put the app at https://NAME, or upgrade it there.
                     It shows its changes and asks first, unless you add --yes
  backup FILE        Write all the data to a new file, even while coaches are rating
  restore FILE       Put a backup in place of the data, which is kept. Stop the server first
  reset-code EMAIL   Print a code with which that account can set a new password
  --database-uri     Print the address of the database, password included
  --version          Print the version
  --help             Print this

Settings come from the environment, or from a .env file in the current folder.

  PORT           Port to listen on (4000)
  HOST           Address to listen on (127.0.0.1; 0.0.0.0 for the whole network)
  DATA_DIR       Folder for the data (./data)
  MONGODB_URI    Your own MongoDB replica set (default: a private one in DATA_DIR)
  MONGOD_PATH    The mongod 8.0 program for the private one (default: found or installed)
  SMTP_URL       Mail server, such as smtps://user:password@host (default: files in DATA_DIR/mail)
  MAIL_FROM      Sender of that mail
  TRUST_PROXY    Number of proxies in front of the server (0)

The package's docs/hosting.md covers the other settings, HTTPS and backups.`;
