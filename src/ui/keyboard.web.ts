/** react-native-web takes Space only on buttons. */
export function spaceActivates(activate: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== " ") return;
      event.preventDefault();
      activate();
    },
  };
}

export function onSpaceKey(callback: () => void): () => void {
  function onKey(event: KeyboardEvent): void {
    const control =
      event.target instanceof Element &&
      event.target.closest(
        "button, input, textarea, [role=button], [role=radio], [role=switch], [role=dialog]",
      );
    if (
      event.key !== " " ||
      event.repeat ||
      (control && control.checkVisibility())
    )
      return;
    event.preventDefault();
    callback();
  }
  document.addEventListener("keydown", onKey);
  return () => document.removeEventListener("keydown", onKey);
}
