import type { World } from './world';

/** One run of the app, from launch until it is killed. Nothing that it began goes on afterwards. */
export class Life {
  isOver = false;
  /** It is killed when this many more of its awaits have been reached. */
  fuse = Infinity;
  diskCallsUnderWay = 0;
  readonly onEnd = new Set<() => void>();

  constructor(
    private readonly world: World,
    readonly name: string,
    private readonly onFuse: () => void,
    private readonly onStep: () => void,
  ) {}

  /** Goes on later, unless the app has been killed by then, or is killed right there. */
  after(ms: number, action: () => void) {
    return this.world.after(ms, () => {
      if (!this.isOver && --this.fuse <= 0) this.onFuse();
      if (this.isOver) return;
      this.world.afterStep.add(this.onStep);
      action();
    });
  }

  end() {
    this.isOver = true;
    for (const listener of this.onEnd) listener();
  }
}
