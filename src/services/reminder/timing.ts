/** iOS shows a notification at its time, so there is nothing to say. */
export const TIMING_NOTE: string | undefined = undefined;
