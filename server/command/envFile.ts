import { config } from 'dotenv';

/** Reads .env from the working folder. Variables that are already set win. */
export function loadEnvFile(): void {
  config({ quiet: true });
}
