/** Listeners to one kind of news. */
export class Signal<News = void> {
  private readonly listeners = new Set<(news: News) => void>();

  readonly subscribe = (listener: (news: News) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  emit(news: News): void {
    for (const listener of this.listeners) listener(news);
  }
}
