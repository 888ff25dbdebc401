import type { Conflict } from "@/src/lib/records/versions";

/** What the member is told when a change made here has met one from elsewhere. */
export const CONFLICT_NOTICES: Record<Conflict, string> = {
  copied:
    "A reflection was changed on two devices. Both versions are in Reflect, one marked as a copy.",
  combined:
    "A check-in was changed on two devices. The changes are combined, and no note is lost.",
  notDeleted:
    "An entry that you deleted had been changed on another device, so it is back.",
  restored:
    "An entry that you edited had been deleted on another device. It is back, with your changes.",
  voiceGone:
    "Your changes to a reflection are kept, but its voice note was deleted on another device and is gone.",
};
