import { APP } from './machine';

const REWRITTEN = `# Written by ${APP} setup, which replaces this file each time.`;

export const settingsText = (dataDir: string, port: number): string => `\
# Settings, as in docs/hosting.md. After a change: systemctl restart ${APP}
DATA_DIR=${dataDir}
PORT=${port}
TRUST_PROXY=1
MONGODB_URI=
SMTP_URL=
MAIL_FROM=
`;

/** The service and the host run the same command, so both get the same settings. */
export const commandText = (
  node: string,
  app: string,
  settings: string,
  cache: string,
): string => `\
#!/bin/sh
${REWRITTEN}
XDG_CACHE_HOME=${cache} exec ${node} --env-file=${settings} ${app}/dist/server.js "$@"
`;

export const serviceText = (command: string, dataDir: string): string => `\
${REWRITTEN}
[Unit]
Description=Youth Sports Tryout
After=network.target

[Service]
User=${APP}
# A backup or a restore that root has run leaves files of root's.
ExecStartPre=+chown -R ${APP}: ${dataDir}
ExecStart=${command}
Restart=always
RestartSec=5
# The server finishes its writes before it stops MongoDB.
KillMode=mixed
LimitNOFILE=64000
UMask=0077
NoNewPrivileges=true
PrivateTmp=true
ProtectHome=true
ProtectSystem=strict
ReadWritePaths=${dataDir}

[Install]
WantedBy=multi-user.target
`;

/** Caddy gets and renews the certificate, passes WebSockets, and names each caller's address. */
export const siteText = (name: string, port: number): string => `\
${REWRITTEN}
${name} {
\treverse_proxy 127.0.0.1:${port}
}
`;
