import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { printPage } from './print-page';

const mockMoves: string[][] = [];
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'cache/Print/1.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: function File(...parts: string[]) {
    const uri = parts.join('/');
    return { uri, exists: false, move: (to: { uri: string }) => mockMoves.push([uri, to.uri]) };
  },
}));

it('prints on A4 and shares the PDF under its name', async () => {
  await printPage({ name: 'Nila-CV', html: '<p>Nila</p>', margin: 48 });
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Nila</p>', width: 595, height: 842 }),
  );
  expect(mockMoves).toEqual([['cache/Print/1.pdf', 'cache/Nila-CV.pdf']]);
  expect(shareAsync).toHaveBeenCalledWith(
    'cache/Nila-CV.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});
