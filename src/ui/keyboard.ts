/** Props that let Space work a radio button, checkbox or switch. On a phone the system does that. */
export function spaceActivates(_activate: () => void): object {
  return {};
}

/** Calls back on Space, unless a control has the focus. Returns the way to stop. */
export function onSpaceKey(_callback: () => void): () => void {
  return () => {};
}
