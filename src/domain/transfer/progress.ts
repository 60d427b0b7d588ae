/** Long work awaits it after each short step, so that the caller can render. `fraction` is from 0 to 1. */
export type ReportProgress = (fraction: number) => void | Promise<void>;

/** Maps the progress of one phase to the range from `start` to `end` of the whole. */
export function scaleProgress(reportProgress: ReportProgress, start: number, end: number): ReportProgress {
  return (fraction) => reportProgress(start + fraction * (end - start));
}
