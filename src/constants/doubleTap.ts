/** A touch this soon after a tap, and this near it, is the second half of a double tap. */
export const DOUBLE_TAP_MS = 350;
export const DOUBLE_TAP_REACH = 40;
