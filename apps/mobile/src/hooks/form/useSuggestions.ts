import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query';
import { useDebounced } from '@/hooks/ui/useDebounced';

export interface Suggest {
  /** Everything but the typed text that the answers depend on. */
  key: QueryKey | string;
  find: (text: string) => Promise<readonly string[]> | readonly string[];
}

const MAX_SHOWN = 6;

/** Suggestions for typed text. They are a convenience, so a failure just gives none. */
export function useSuggestions(suggest: Suggest | undefined, typed: string): readonly string[] {
  const text = useDebounced(typed.trim(), 200);
  const { data = [] } = useQuery({
    queryKey: ['suggestions', suggest?.key, text],
    queryFn: async () => (await suggest?.find(text)) ?? [],
    enabled: !!suggest && !!text,
    placeholderData: keepPreviousData,
    retry: false,
    meta: { persist: false },
  });
  return text && typed.trim() ? [...new Set(data)].slice(0, MAX_SHOWN) : [];
}
