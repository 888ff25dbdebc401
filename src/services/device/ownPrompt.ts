let open = 0;

/** Wraps a system prompt or sheet that we open, so that the app lock doesn't take it for leaving the app. */
export async function duringOwnPrompt<T>(prompt: () => Promise<T>): Promise<T> {
  open += 1;
  try {
    return await prompt();
  } finally {
    open -= 1;
  }
}

export function isOwnPromptOpen(): boolean {
  return open > 0;
}
