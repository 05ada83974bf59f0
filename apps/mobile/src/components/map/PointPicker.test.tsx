import type { GeoPoint } from '@community/domain/core';
import type { OwnProfile } from '@community/domain/members';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { type ReactNode, useState } from 'react';
import '@/config/i18n';
import { MeContext } from '@/hooks/session/useMe';
import { askLocationPermission, readPosition } from '@/platform/location';
import { PointPicker } from './PointPicker';

jest.mock('@/platform/location', () => ({
  readLocationPermission: async () => 'undetermined',
  askLocationPermission: jest.fn(),
  readPosition: jest.fn(),
}));

const HERE = { lat: 23.746123, lng: 90.374456 };
const changed = jest.fn();

interface Setup {
  city?: string;
  start?: GeoPoint;
  rounded?: boolean;
  locationEnabled?: boolean;
}

function Form({ start, locationEnabled = true, ...props }: Setup): ReactNode {
  const [point, setPoint] = useState(start ?? null);
  return (
    <MeContext value={{ country: 'BD', locationEnabled } as OwnProfile}>
      <PointPicker {...props} label="Place" value={point} onChange={changed.mockImplementation(setPoint)} />
    </MeContext>
  );
}

const show = (setup: Setup): Promise<void> => {
  render(<Form {...setup} />);
  return act(async () => undefined);
};
const press = (name: string): Promise<void> =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const offer = (): unknown => screen.queryByText(/The city has changed/);

beforeEach(() => {
  changed.mockClear();
  jest.mocked(askLocationPermission).mockReset().mockResolvedValue('granted');
  jest.mocked(readPosition).mockResolvedValue(HERE);
});

it.each([
  ['a home rounded', true, { lat: 23.74, lng: 90.38 }],
  ['a venue exact', false, HERE],
])('gives the position of %s', async (_, rounded, point) => {
  await show({ rounded });
  await press('Use my location');
  expect(changed.mock.calls).toEqual([[point]]);
});

it('says why there is no point when the permission is refused', async () => {
  jest.mocked(askLocationPermission).mockResolvedValue('denied');
  await show({});
  await press('Use my location');
  expect(screen.getByText(/not allowed to use your location/)).toBeTruthy();
  expect(changed).not.toHaveBeenCalled();
});

it('does not ask the system when the member has switched location off', async () => {
  await show({ locationEnabled: false });
  await press('Use my location');
  expect(screen.getByText(/switched off in Settings/)).toBeTruthy();
  expect(askLocationPermission).not.toHaveBeenCalled();
});

it('drops a position that arrives after the point was cleared', async () => {
  let arrive = (_point: GeoPoint): void => undefined;
  jest.mocked(readPosition).mockReturnValue(new Promise((resolve) => (arrive = resolve)));
  await show({ start: { lat: 0, lng: 0 } });
  await press('Use my location');
  await press('Clear');
  await act(async () => arrive(HERE));
  expect(changed.mock.calls).toEqual([[null]]);
});

it('offers to clear the point when the city changes, and keeps it if asked', async () => {
  await show({ start: HERE, city: 'Dhaka' });
  screen.rerender(<Form city=" DHAKA" />);
  expect(offer()).toBeNull();

  screen.rerender(<Form city="Savar" />);
  await press('Keep it');
  expect(offer()).toBeNull();
  expect(changed).not.toHaveBeenCalled();

  screen.rerender(<Form city="Sylhet" />);
  await press('Clear the point');
  expect(changed.mock.calls).toEqual([[null]]);
});
