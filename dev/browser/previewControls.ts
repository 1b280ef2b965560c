type DatabaseMode = 'normal' | 'stalled' | 'failing' | 'diskFull';

/** Lets a developer or a browser test trigger loading and error states. */
interface PreviewControls {
  /** `stalled` and `failing` affect reads; `diskFull` affects writes. */
  databaseMode: DatabaseMode;
  isScreenAwake: boolean;
  /** The element of the latest player. It is not in the document. */
  videoElement?: HTMLVideoElement;
}

declare global {
  var previewControls: PreviewControls | undefined;
}

// A test can set the object before the app loads, to affect start-up.
export const previewControls: PreviewControls = (globalThis.previewControls ??= {
  databaseMode: 'normal',
  isScreenAwake: false,
});
