import { useIsMutating } from '@tanstack/react-query';

/** Options for work on the device, such as resizing photos, whose result is not in the form yet. */
export const PREPARING_INPUT = { mutationKey: ['preparingInput'], networkMode: 'always' } as const;

/** Whether a save must wait for such work. */
export function usePreparing(): boolean {
  return useIsMutating({ mutationKey: PREPARING_INPUT.mutationKey }) > 0;
}
