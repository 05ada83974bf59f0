// The app's side of what only a phone has. One file, since each costs its transform time twice.
import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import * as Location from 'expo-location';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createRef, useState } from 'react';
import {
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Linking,
  Platform,
  Share,
  StyleSheet,
  Text,
} from 'react-native';
import PagerView from 'react-native-pager-view';

import { Screen } from '@/components/ui/Screen';
import { useSteps } from '@/hooks/form/useSteps';
import bn from '@/locales/system/bn.json';
import en from '@/locales/system/en.json';
import { wipeCachedFiles } from '@/platform/cached-files';
import { askLocationPermission, readPosition } from '@/platform/location';
import { MomentInput } from '@/platform/MomentInput';
import { openLink } from '@/platform/open-link';
import { Pager, type PagerHandle } from '@/platform/Pager';
import { shrinkPhoto } from '@/platform/photos';
import { printPage } from '@/platform/print-page';
import { readAsset } from '@/platform/read-asset';
import { saveFile } from '@/platform/save-file';
import { share } from '@/platform/share';

import config from '../app.config';
import { dependencies } from '../package.json';
import { disk } from './file-system';
import { renderKit, settle } from './render-kit';

jest.mock('@/platform/toast');
jest.mock('expo-router', () => ({
  useFocusEffect: (effect: () => void) => require('react').useEffect(effect, [effect]),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
/** A photo's address is its upright size, such as `4000x3000`. */
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri: string) {
      let [width, height] = uri.split('x').map(Number);
      const release = () => {};
      const saveAsync = async ({ format }: { format: string }) => ({ uri: `${width}x${height}.${format}` });
      const editor = {
        release,
        renderAsync: async () => ({ width, height, release, saveAsync }),
        resize: (size: { width: number; height: number }) => (({ width, height } = size), editor),
      };
      return editor;
    },
  },
}));

const ANDROID = Platform.OS === 'android';

beforeEach(() => {
  jest.clearAllMocks();
  disk.clear();
});

describe('the app config', () => {
  it("leaves Android only the permissions that the app uses, whatever its libraries' manifests ask", () => {
    const manifests = Object.keys(dependencies)
      .map((name) =>
        join(dirname(__dirname), '../../node_modules', name, 'android/src/main/AndroidManifest.xml'),
      )
      .filter(existsSync);
    const asked = manifests.flatMap(
      (file) => readFileSync(file, 'utf8').match(/android\.permission\.\w+/g) ?? [],
    );
    // The image picker's plugin blocks the camera.
    expect(config.plugins).toContainEqual([
      'expo-image-picker',
      expect.objectContaining({ cameraPermission: false }),
    ]);
    const blocked = [...config.android!.blockedPermissions!, 'android.permission.CAMERA'];
    const left = new Set(
      asked.filter((name) => !blocked.includes(name)).map((name) => name.split('.').pop()),
    );
    expect(left).toEqual(
      new Set([
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'ACCESS_NETWORK_STATE',
        'INTERNET',
        'VIBRATE',
      ]),
    );
  });

  it("words each of the system's questions in Bengali too", () => {
    expect(Object.keys(bn.ios)).toEqual(Object.keys(en.ios));
    // Expo writes these between quotes, unescaped.
    for (const words of Object.values(bn.ios)) expect(words).toMatch(/^[\u0980-\u09FF][^"]+$/);
    for (const file of Object.values(config.locales!))
      expect(existsSync(join(__dirname, '..', `${file}`))).toBe(true);
  });
});

describe('a screen', () => {
  const frame = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View' as never);
  const lift = () => StyleSheet.flatten(frame().props.style).paddingBottom;
  async function keyboard(change: 'Show' | 'Hide', screenY: number) {
    const moments = ANDROID ? ['Did'] : ['Will', 'Did'];
    for (const moment of moments)
      act(() => DeviceEventEmitter.emit(`keyboard${moment}${change}`, { endCoordinates: { screenY } }));
    await settle();
  }

  it('keeps clear of the status bar and the home bar', async () => {
    await renderKit(<Screen title="Request" />);
    expect(screen.UNSAFE_getByProps({ role: 'main' }).findByType('View' as never)).toHaveStyle({
      paddingTop: 47,
      paddingBottom: 34,
    });
  });

  it('lifts its button to the top of the keyboard, and leaves no gap when that closes', async () => {
    await renderKit(<Screen title="Request" footer={<Text>Post</Text>} />);
    await act(() => frame().props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: 844 } } }));
    await keyboard('Show', 544);
    expect(lift()).toBe(300 - 34);
    // Android's closing event holds the window's height without its two bars.
    await keyboard('Hide', ANDROID ? 844 - 47 - 34 : 844);
    expect(lift()).toBe(0);
  });

  it("goes a step back on Android's Back, and leaves the first step to the navigator", async () => {
    const handlers = new Set<() => unknown>();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
    const faults: string[] = [];
    function Steps() {
      const [step, goToStep] = useState(0);
      const form = { faults, check: async () => true, draft: { step, goToStep } } as never;
      const { index, next } = useSteps(form, [{ fields: [] }, { fields: [] }]);
      return <Text onPress={next}>Step {index + 1}</Text>;
    }
    await renderKit(<Steps />);
    const navigatorsOwn = handlers.size;
    fireEvent.press(screen.getByText('Step 1'));
    await settle();
    act(() => [...handlers].slice(navigatorsOwn).forEach((handler) => expect(handler()).toBe(true)));
    expect(screen.getByText(ANDROID ? 'Step 1' : 'Step 2')).toBeVisible();
    expect(handlers.size).toBe(navigatorsOwn);
  });
});

describe('the date and time picker', () => {
  const onChange = jest.fn();
  async function open(props: { mode: 'date' | 'time'; value: string; min?: string; max?: string }) {
    await renderKit(<MomentInput label="When" onChange={onChange} {...props} />);
    fireEvent.press(screen.getByRole('button'));
    onChange.mockClear();
    return ANDROID
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  }

  it('gives the time on the wall, and nothing when dismissed', async () => {
    const picker = await open({ mode: 'time', value: '18:30' });
    expect([picker.value.getHours(), picker.value.getMinutes()]).toEqual([18, 30]);
    picker.onChange({ type: 'dismissed' }, picker.value);
    picker.onChange({ type: 'set' }, new Date(2000, 0, 15, 0, 5));
    expect(onChange.mock.calls).toEqual([['00:05']]);
  });

  it('never gets limits that cross, on which it throws', async () => {
    const picker = await open({ mode: 'date', value: '2026-03-01', min: '2026-06-01', max: '2026-04-01' });
    expect(picker.minimumDate).toEqual(new Date(2026, 3, 1));
    expect(picker.maximumDate).toEqual(new Date(2026, 3, 1, 23, 59, 59, 999));
  });
});

describe('files', () => {
  it('prints on A4 and shares the PDF under its name, also a second time', async () => {
    jest.mocked(printToFileAsync).mockImplementation(async (page) => {
      disk.set(
        'file:///cache/Print/1.pdf',
        `${page?.html} ${page?.width}x${page?.height} ${page?.margins?.top}`,
      );
      return { uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 };
    });
    for (const html of ['old', 'new']) await printPage({ name: 'নীলা-CV', html, margin: 48 });
    const [shared, options] = jest.mocked(shareAsync).mock.lastCall!;
    expect([...disk]).toEqual([[shared, 'new 595x842 48']]);
    expect([shared, options?.mimeType]).toEqual([
      expect.stringMatching(/\/নীলা-CV\.pdf$/),
      'application/pdf',
    ]);
  });

  it("wipes what was shared or picked, and keeps the map's packs", async () => {
    await saveFile({ name: 'recovery-codes.txt', text: 'secret', mimeType: 'text/plain' });
    expect(disk.get(jest.mocked(shareAsync).mock.lastCall![0])).toBe('secret');
    disk.set('file:///cache/ImagePicker/1.jpg', 'photo').set('file:///cache/ExponentAsset-1.zip', 'pack');
    await wipeCachedFiles();
    expect([...disk.values()]).toEqual(['pack']);
  });

  it('reads a bundled pack from its copy, since Android names it only as a resource', async () => {
    const localUri = 'file:///cache/ExponentAsset-1.zip';
    const downloadAsync = async () => (
      disk.set(localUri, Uint8Array.of(80, 75)),
      { uri: 'src_map_world', localUri }
    );
    jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync } as never);
    expect(await readAsset(1)).toEqual(Uint8Array.of(80, 75));
  });

  it('shrinks a photo to a JPEG of 1280 px on its long side, and enlarges none', async () => {
    const shrunk = await Promise.all(['4000x3000', '1200x1800', '400x300'].map(shrinkPhoto));
    expect(shrunk).toEqual(['1280x960.jpeg', '853x1280.jpeg', '400x300.jpeg']);
  });
});

describe('other apps', () => {
  it('get a shared link inside the text, since Android drops anything else', async () => {
    const sheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
    await share({ message: 'O− needed', url: 'https://example.org/requests/7' });
    expect(sheet.mock.calls).toEqual([[{ message: 'O− needed\nhttps://example.org/requests/7' }]]);
  });

  it('are opened for calls, mail and web pages, and nothing else', async () => {
    const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const safe = ['tel:+8801812345678', 'mailto:a@example.org', 'HTTPS://example.org'];
    const unsafe = [
      'javascript:alert(1)',
      ' javascript://https://x',
      'data:text/html,x',
      'intent://x',
      '//x',
    ];
    for (const url of [...unsafe, ...safe]) await openLink(url);
    expect(open.mock.calls.flat()).toEqual(safe);
  });
});

describe('location', () => {
  it('is asked for only until it is given', async () => {
    const system = jest.mocked(Location);
    system.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' } as never);
    const answers = [];
    for (const status of ['undetermined', 'granted']) {
      system.getForegroundPermissionsAsync.mockResolvedValue({ status } as never);
      answers.push(await askLocationPermission());
    }
    expect(answers).toEqual(['denied', 'granted']);
    expect(system.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('is given up on when no fix comes, as indoors', async () => {
    jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => {}));
    const position = readPosition();
    await settle(15_000);
    expect(await position).toBeNull();
  });
});

it('turns the native pager by button, and hears of a swipe', async () => {
  const [pager, onShown] = [createRef<PagerHandle>(), jest.fn()];
  await renderKit(
    <Pager ref={pager} onShown={onShown} style={null} pages={[<Text key="a" />, <Text key="b" />]} />,
  );
  const setPage = jest
    .spyOn(screen.UNSAFE_getByType(PagerView).instance, 'setPage')
    .mockReturnValue(undefined);
  pager.current?.show(1);
  fireEvent(screen.UNSAFE_getByType('RNCViewPager' as never), 'pageSelected', {
    nativeEvent: { position: 1 },
  });
  expect([setPage.mock.calls, onShown.mock.calls]).toEqual([[[1]], [[1]]]);
});
