/** How much the app itself must enlarge text to follow the user's setting. Phones do it for every app. */
export const UNAPPLIED_TEXT_SCALE: number = 1;
