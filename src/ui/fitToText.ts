import type { TextInput } from "react-native";

/** Makes a multiline input as tall as its text. A phone's grows by itself. */
export function fitToText(_input: TextInput): void {}
