/** How much the app itself must enlarge text to follow the user's setting. Phones do it for every app. */
export const MANUAL_TEXT_SCALE: number = 1;
