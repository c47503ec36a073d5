/** The same disk, for an app that is killed after it has written or removed so many keys. */
function killedAfter(steps, env) {
  const { storage } = env;
  const step = (action) => (steps-- > 0 ? action() : Promise.reject(new Error('Killed')));
  const write = (key, text) => step(() => storage.write(key, text));
  async function remove(keys) {
    for (const key of keys) await step(() => storage.remove([key]));
  }
  return { ...env, storage: { ...storage, write, remove } };
}

export function withRoomFor(spare, env) {
  const { values, write } = env.storage;
  const used = () => [...values.values()].join('').length;
  const room = used() + spare;
  env.storage.isFull = (error) => error === 'full';
  env.storage.write = (key, text) =>
    used() + text.length > room ? Promise.reject('full') : write(key, text);
  return env;
}

export async function forEachKill(newDevice, open, check) {
  for (let steps = 0; ; steps++) {
    const env = newDevice();
    const ending = await open(killedAfter(steps, env)).catch(({ message }) => message);
    await check(env);
    if (ending !== 'Killed') return expect(steps).toBeGreaterThan(15);
  }
}
