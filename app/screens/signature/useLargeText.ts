import { useTextScale } from '@/hooks/useTextScale';

/** Whether text is so large that the summary cannot fit above the pad, and scrolls on any phone. */
export const useLargeText = () => useTextScale() > 1.4;
