/** Written by plugins/splitWebBundle.js. `byModule` holds positions in `files`. */
declare const __lazyFiles: { files: string[]; byModule: Record<number, number[]> };
/** Expo's loader. It fetches a file once, and again only after a failure. */
declare function __loadBundleAsync(path: string): Promise<void>;

let underWay: Promise<unknown> = Promise.resolve();

function load(files: readonly string[]): Promise<unknown> {
  const loading = Promise.all(files.map((file) => __loadBundleAsync(file)));
  underWay = Promise.allSettled([underWay, loading]).then(() => undefined);
  return loading;
}

export function loadFilesOf(moduleId: number): Promise<unknown> {
  const { files, byModule } = __lazyFiles;
  return load(byModule[moduleId]?.map((at) => files[at]!) ?? []);
}

/** Afterwards this page opens every screen with no network. No module runs until it is used. */
export function loadAllFiles(): Promise<unknown> {
  return load(__lazyFiles.files);
}

/** Resolves once the files asked for so far have arrived, or failed. */
export function filesSettled(): Promise<unknown> {
  return underWay;
}
