/** Room for one more line, so that a new one moves the page and not the text inside its box. */
const SPARE = "1.5em";

export function fitToText(input: HTMLTextAreaElement): void {
  const { style } = input.parentElement!;
  // A textarea is measured by collapsing it. Its parent keeps the height, or the page would scroll up.
  style.minHeight = `${input.offsetHeight}px`;
  input.style.height = "0";
  input.style.minHeight = "0";
  const { scrollHeight } = input;
  input.style.minHeight = "";
  input.style.height = `calc(${scrollHeight}px + ${SPARE})`;
  style.minHeight = "";
}
