/** Tells the person at the terminal what is happening. */
export function report(line: string): void {
  console.error(`› ${line}`);
}
