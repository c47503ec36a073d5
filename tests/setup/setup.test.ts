import fs, { existsSync, readdirSync, statSync } from 'node:fs';
import { setUp } from '@/server/setup/setup';
import { standInMachine } from '@/tests/support/standInMachine';

jest.mock('@/server/database/binary', () => ({ findMongod: async () => 'mongod' }));
jest.mock('@/server/command/data', () => ({ withDatabase: jest.fn() }));

const NAME = 'tryouts.example.org';
let machine: ReturnType<typeof standInMachine>;
let printed: string[];

const setup = (name = NAME, confirm = async () => true) =>
  setUp(name, machine.at('release/dist'), machine, confirm);

beforeEach(() => {
  machine = standInMachine();
  machine.write('release/dist/server.js', 'first release');
  machine.write('release/node_modules/express/index.js', '');
  printed = [];
  jest.spyOn(console, 'log').mockImplementation((line) => printed.push(line));
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => {
  jest.restoreAllMocks();
  machine.remove();
});

test('it shows every command and file before it asks, and a no changes nothing', async () => {
  await expect(setup(NAME, async () => false)).rejects.toThrow('Nothing was changed.');
  expect([machine.changed(), readdirSync(machine.at('etc'))]).toEqual([[], ['os-release']]);
  const plan = printed.join('\n');
  expect(plan).toContain('reverse_proxy 127.0.0.1:4000');

  await setup();
  expect(machine.changed().filter((command) => !plan.includes(command))).toEqual([]);
  expect(machine.changed()).toEqual(
    expect.arrayContaining([
      'systemctl enable --now youth-sports-tryout',
      'systemctl enable caddy',
      expect.stringMatching(/^useradd --system .* youth-sports-tryout$/),
    ]),
  );
  expect(statSync(machine.at('var/lib/youth-sports-tryout')).mode & 0o777).toBe(0o700);
  expect(statSync(machine.at('etc/youth-sports-tryout.env')).mode & 0o007).toBe(0);
});

test('a second run takes the new release, and keeps the settings and the other sites', async () => {
  machine.write('etc/caddy/Caddyfile', 'club.example.org {\n}');
  await setup();
  const caddyfile = machine.read('etc/caddy/Caddyfile');
  const settings = `${machine.read('etc/youth-sports-tryout.env')}PORT=4100\n`;
  machine.write('etc/youth-sports-tryout.env', settings);
  fs.rmSync(machine.at('release/dist/server.js'));
  machine.write('release/dist/server.js', 'second release');
  machine.answers('ss', `case "$2" in *:80|*:443) echo 'LISTEN users:(("caddy",pid=1))';; esac`);

  await setup();
  expect(machine.read('opt/youth-sports-tryout/app/dist/server.js')).toBe('second release');
  expect(caddyfile).toBe('club.example.org {\n}\nimport youth-sports-tryout.caddy\n');
  expect(machine.read('etc/caddy/Caddyfile')).toBe(caddyfile);
  expect(machine.read('etc/youth-sports-tryout.env')).toBe(settings);
  expect(machine.read('etc/caddy/youth-sports-tryout.caddy')).toContain(':4100');
  expect(machine.changed().filter((command) => command.startsWith('useradd'))).toHaveLength(1);
});

test('an upgrade whose backup fails changes nothing', async () => {
  machine.write('var/lib/youth-sports-tryout/mongodb/database.json', '');
  jest.requireMock('@/server/command/data').withDatabase.mockRejectedValue(new Error('No room.'));
  await expect(setup()).rejects.toThrow('No room.');
  expect(machine.changed()).toEqual([]);
});

const holds = (port: number) => `[ "$2" = "sport = :${port}" ] && echo 'users:(("nginx",pid=1))'`;

test.each([
  ['a name that leads nowhere', () => machine.answers('getent', 'exit 2'), /A record.*192.0.2.10/],
  ['another web server', () => machine.answers('ss', holds(443)), /Port 443 is held by nginx/],
  ['a taken port', () => machine.answers('ss', holds(4000)), /Port 4000 .* another PORT/],
  ['no AVX', () => machine.write('proc/cpuinfo', 'flags : fpu sse2'), /needs AVX.*newer machine/],
  ['an old Arm', () => machine.write('proc/cpuinfo', 'Features : fp asimd'), /ARMv8.2/],
  ['another system', () => machine.write('etc/os-release', 'ID=fedora'), /needs Debian 12/],
  ['a Node.js of one user', () => (machine.node = '/root/.nvm/node'), /Install Node.js/],
  ['no root', () => machine.answers('id', 'echo 1000'), /with sudo/],
  [
    'a full disk',
    () => jest.spyOn(fs, 'statfsSync').mockReturnValue({ bavail: 1000, bsize: 4096 }),
    /under 4 GB free. Make room/,
  ],
])('%s is found first, and given its cure', async (_fault, arrange, cure) => {
  arrange();
  await expect(setup()).rejects.toThrow(cure);
  expect(machine.changed()).toEqual([]);
});

test('a name that leads to another address is pointed out before the question', async () => {
  machine.answers('getent', 'echo "192.0.2.10 STREAM"; echo "2001:db8::1 STREAM"');
  await expect(setup(NAME, async () => false)).rejects.toThrow();
  expect(printed.at(-1)).toContain(`${NAME} leads to 2001:db8::1.`);
});

test('an active firewall is opened, and a missing certificate names the causes', async () => {
  machine.answers(
    'ufw',
    `[ "$1" = status ] && echo "Status: active"; echo "$*" > ${machine.at('ufw')}`,
  );
  machine.answers('curl', 'case "$*" in *https:*) exit 35;; esac');
  await expect(setup()).rejects.toThrow(/firewall lets ports 80 and 443 in/);
  expect(machine.read('ufw')).toBe('allow 80,443/tcp\n');
});

test('a name is taken as people paste it', async () => {
  await setup('https://Tryouts.Example.org/');
  expect(machine.read('etc/caddy/youth-sports-tryout.caddy')).toContain(`\n${NAME} {`);
});

test.each(['localhost', '192.0.2.10', 'example.org/tryouts', 'a.org:8443', 'a.org {', '-a.org'])(
  '%s is no name for the app',
  async (name) => {
    await expect(setup(name)).rejects.toThrow('not a name of its own');
    expect(existsSync(machine.at('opt'))).toBe(false);
  },
);
