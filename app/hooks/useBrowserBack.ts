/** On phones the navigator and the modals answer Back themselves. */
export function useBrowserBack(_onBack: (() => void) | undefined): void {}
