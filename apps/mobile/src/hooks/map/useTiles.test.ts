import { act, renderHook } from '@testing-library/react-native';
import { useTiles } from './useTiles';

const DHAKA = { z: 7, x: 96, y: 55 };
const mockDownload = jest.fn();

// Metro turns each required pack into a number. The stand-ins below lead from that number to the real file.
jest.mock('@/generated/map', () => ({ PACKS: { cell_6_3: 63 } }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (id: number) => ({ downloadAsync: () => mockDownload(id) }) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    bytes: async () => new Uint8Array(require('node:fs').readFileSync(uri.replace('file://', ''))),
  })),
}));

beforeEach(() => {
  const localUri = `file://${__dirname}/../../generated/map/cell_6_3.zip`;
  mockDownload.mockReset().mockResolvedValue({ uri: 'resource_name', localUri });
});

it("reads tiles from the app's own files, opening each pack once", async () => {
  const fetched = jest.spyOn(globalThis, 'fetch');
  const { readTile } = renderHook(useTiles).result.current;
  const [dhaka, country] = await Promise.all([readTile(DHAKA), readTile({ z: 5, x: 24, y: 13 })]);
  expect(atob(dhaka ?? '')).toContain('Dhanmondi');
  expect(atob(country ?? '')).toContain('Sylhet');
  expect(mockDownload.mock.calls).toEqual([[63]]);
  expect(fetched).not.toHaveBeenCalled();
});

it('has no tile for the open Bay of Bengal', async () => {
  expect(await renderHook(useTiles).result.current.readTile({ z: 7, x: 96, y: 58 })).toBeNull();
});

it('reports a pack that could not be read, and reads it on a retry', async () => {
  mockDownload.mockRejectedValueOnce(new Error('No space left'));
  const { result } = renderHook(useTiles);
  await act(() => expect(result.current.readTile(DHAKA)).rejects.toThrow('No space left'));
  expect(result.current.failed).toBe(true);

  act(() => result.current.retry());
  expect(await result.current.readTile(DHAKA)).not.toBeNull();
  expect(result.current).toMatchObject({ failed: false, attempt: 1 });
});
