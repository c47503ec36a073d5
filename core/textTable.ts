/** Numbers texts that repeat, such as ids, so that a page or a request spells out each just once. */
export class TextTable {
  readonly texts: string[] = [];
  characters = 0;
  private readonly numbers = new Map<string, number>();

  numberOf(text: string | undefined): number {
    if (text === undefined) return -1;
    let number = this.numbers.get(text);
    if (number === undefined) {
      number = this.texts.push(text) - 1;
      this.numbers.set(text, number);
      this.characters += text.length;
    }
    return number;
  }
}
