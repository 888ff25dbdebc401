export const useFonts = () => [true, null];
