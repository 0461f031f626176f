import { useQuery } from '@tanstack/react-query';

import { loadLogo } from '@/services/logos';

/** A stored logo as base64 PNG. Null where there is none, and undefined while it loads. */
export const useLogo = (logoUri: string | undefined) =>
  useQuery({
    queryKey: ['logo', logoUri],
    queryFn: async () => (await loadLogo(logoUri)) ?? null,
    gcTime: 0,
  }).data;
