/** How long an alarm that timed out stays on screen, where it can still be acknowledged. */
export const TIMED_OUT_DISPLAY_MS = 10_000;

/** Limits the controls, so that they leave room for the body at a font scale of 200%. */
export const MAX_CONTROL_FONT_SCALE = 1.3;
