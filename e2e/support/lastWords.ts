import { stripVTControlCharacters } from 'node:util';
import type { Reporter, TestCase, TestResult } from '@playwright/test/reporter';

/** Repeats why each test failed at the very end, which is all that a short log keeps. */
export default class LastWords implements Reporter {
  private readonly lines: string[] = [];

  onTestEnd(test: TestCase, { errors: [error] }: TestResult) {
    if (!error) return;
    const why = stripVTControlCharacters(error.message ?? '').replace(/\s+/g, ' ');
    this.lines.push(`${test.title}, line ${error.location?.line}: ${why.slice(0, 500)}`);
  }

  async onExit() {
    for (const line of this.lines) console.log(line);
  }
}
