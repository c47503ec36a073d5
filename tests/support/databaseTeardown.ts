export default async function tearDownDatabase() {
  await globalThis.stopTestDatabase?.();
  globalThis.stopTestDatabase = undefined;
}
