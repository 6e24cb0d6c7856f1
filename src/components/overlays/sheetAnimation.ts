export const SHEET_ANIMATION_MS = 240;
