/** Moves the keyboard, and a screen reader with it, to `element`. */
export function moveFocus(element: HTMLElement): void {
  if (element.tabIndex < 0) element.setAttribute("tabindex", "-1");
  element.focus({ preventScroll: true });
}
