import type { OwnDonor } from '@community/domain/donors';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen, userEvent } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { revealContact } from '@/api/contacts';
import { RevealContact } from '@/components/contact/RevealContact';
import { StatusHero } from './status/StatusHero';

jest.mock('@/api/contacts');
jest.mock('@/hooks/session/useOnline', () => ({ useOnline: () => true }));

const queries = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
const wrapper = ({ children }: { children: ReactNode }): ReactNode => (
  <QueryClientProvider client={queries}>{children}</QueryClientProvider>
);

it('counts down the days of a rest, and names the day of return', async () => {
  const resting = {
    bloodGroup: 'O-',
    status: 'resting',
    restDays: 90,
    today: '2026-03-02',
    eligibleFrom: '2026-04-01',
  };
  render(<StatusHero donor={resting as OwnDonor} />);
  expect(await screen.findByText('30')).toBeTruthy();
  expect(screen.getByText(/Back on 1 Apr 2026/)).toBeTruthy();
});

it('dials a revealed number, and never shows it on a card reused for another member', async () => {
  jest.mocked(revealContact).mockResolvedValue({ contactPhone: '+8801712345678' });
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  render(<RevealContact phone memberId="one" name="Ayesha" />, { wrapper });
  await userEvent.press(screen.getByRole('button', { name: 'Show number: Ayesha' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Call Ayesha' }));
  expect(dial).toHaveBeenCalledWith('tel:+8801712345678');

  screen.rerender(<RevealContact phone memberId="other" name="Nusrat" />);
  expect(screen.queryByText('+8801712345678')).toBeNull();
});
