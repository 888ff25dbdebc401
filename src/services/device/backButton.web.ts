// Makes a browser's Back work as Android's does: each press closes the topmost sheet, dialog or screen.
//
// The app has two history entries at most. It sits on the second, the catch, whenever something can be
// closed, so Back lands on the first and stays in the page. No screen is stored in an entry, so
// Forward and a reload can bring none back.

const CATCH = "catch";

/** Sheets, dialogs and steps, the topmost last. */
const closers: (() => void)[] = [];
let leaveScreen: (() => void) | undefined;
let address = location.pathname + location.search;
/** True from a move through history that the app asked for until it has happened. */
let moving = false;
/** True just after a press of Back, when the catch is known to be the next entry. */
let catchIsNext = false;

const isOnCatch = (): boolean => history.state === CATCH;
const topmost = (): (() => void) | undefined => closers.at(-1) ?? leaveScreen;

function move(steps: number): void {
  moving = true;
  history.go(steps);
}

function matchHistory(): void {
  if (moving) return;
  const wanted = topmost() !== undefined;
  if (wanted === isOnCatch()) history.replaceState(history.state, "", address);
  else if (!wanted) move(-1);
  // Chrome's Back skips a page that adds an entry with no tap since the last press, so this one is used again.
  else if (catchIsNext) move(1);
  else {
    history.replaceState(null, "", "/");
    history.pushState(CATCH, "", address);
  }
  catchIsNext = false;
}

let timer: ReturnType<typeof setTimeout> | undefined;

/** Waits for React, since one thing often closes as another opens. */
function matchHistorySoon(): void {
  clearTimeout(timer);
  timer = setTimeout(matchHistory);
}

addEventListener("popstate", () => {
  catchIsNext = !isOnCatch();
  if (catchIsNext && !moving) topmost()?.();
  moving = false;
  matchHistorySoon();
});

/** Gives Back to `close`, ahead of the screens. Returns the way to stop. */
export function onBack(close: () => void): () => void {
  closers.push(close);
  matchHistorySoon();
  return () => {
    closers.splice(closers.indexOf(close), 1);
    matchHistorySoon();
  };
}

/** Puts screens' names in the address, for a reload to return to. Without `goBack`, Back leaves the app. */
export function showPlace(names: string[], goBack?: () => void): void {
  address = names.length > 0 ? `/?${names.join("&")}` : "/";
  leaveScreen = goBack;
  matchHistorySoon();
}

export const placeInAddress = (): string[] => address.split(/[?&]/).slice(1);

/** Back leaves by itself over the lock, where the navigator offers it no screen to close. */
export const leaveOnBack = (): (() => void) => () => {};
