import { optional, calendarDate, text, wholeNumber } from '@community/domain/core';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useMutation } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';
import { useSavedForm } from '@/hooks/form/useSavedForm';
import { PREPARING_INPUT } from '@/hooks/form/usePreparing';
import { useSession } from '@/store/session';
import { refused, renderKit, setOnline, settle, unreachable } from '../../../testing/render-kit';
import { DateField } from './DateField';
import { FormFrame } from './FormFrame';
import { SteppedForm } from './SteppedForm';
import { SwitchField } from './SwitchField';
import { TagsField } from './TagsField';
import { TextField } from './TextField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-router', () => ({ useFocusEffect: jest.fn() }));

const schema = z.object({
  title: text(20),
  units: wholeNumber(1, 10),
  visible: z.boolean(),
  tags: z.array(text(10)),
  day: optional(calendarDate),
});
const BLANK = { title: '', units: '1', visible: false, tags: [], day: '' };
const save = jest.fn();
beforeEach(() => save.mockReset().mockResolvedValue({}));

function Plain({ linked, ...defaults }) {
  const form = useSavedForm({ schema, defaults: { ...BLANK, ...defaults }, linked, draftKey: 'test', save });
  return (
    <FormFrame form={form} title="Test" submitLabel="Post">
      <TextField control={form.control} name="title" label="Title" />
      <TextField name="units" label="Units" />
      <SwitchField name="visible" label="Visible" />
      <TagsField name="tags" label="Tags" />
      <DateField name="day" label="Day" optional />
    </FormFrame>
  );
}

function Stepped(defaults: Partial<z.input<typeof schema>>) {
  const form = useSavedForm({ schema, defaults: { ...BLANK, ...defaults }, draftKey: 'steps', save });
  const step = (name: 'title' | 'units') => ({
    eyebrow: 'Step',
    title: `The ${name}`,
    fields: [name],
    content: <TextField name={name} label={name} />,
  });
  return <SteppedForm form={form} submitLabel="Post" steps={[step('title'), step('units')]} />;
}

async function type(label: string, value: string) {
  fireEvent.changeText(screen.getByLabelText(label), value);
  await settle();
}
async function press(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}
const sent = (call: number) => ({ values: save.mock.calls[call][0], ...save.mock.calls[call][1] });

it('shows a broken rule at its field until it is put right, and saves the parsed values', async () => {
  await renderKit(<Plain title="Plasma" />);
  await type('Units', '11');
  await press('Post');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter 10 or less.');
  expect(save).not.toHaveBeenCalled();
  await type('Units', '৩');
  expect(screen.queryByRole('alert')).toBeNull();
  await press('Post');
  expect(sent(0).values).toEqual({ title: 'Plasma', units: 3, visible: false, tags: [], day: null });
});

it.each([
  ['a field', refused(400, 'invalid', 'Some details', { title: 'Taken.' }), 'Taken.'],
  [
    'a field that is not on the screen',
    refused(400, 'invalid', 'Some details', { zone: 'No zone.' }),
    'No zone.',
  ],
  ['the whole form', refused(409, 'openRequestLimit', 'Three are open.'), 'Three are open.'],
])("shows the server's refusal of %s once", async (_what, refusal, message) => {
  save.mockRejectedValue(refusal);
  await renderKit(<Plain title="Plasma" />);
  await press('Post');
  expect(screen.getAllByText(message)).toHaveLength(1);
  expect(screen.queryByText('Some details')).toBeNull();
});

it('offers a retry under the same key when the server is silent, and takes a new key after a save', async () => {
  save.mockRejectedValueOnce(unreachable());
  await renderKit(<Plain title="Plasma" />);
  await press('Post');
  await press('Retry');
  await press('Post');
  expect(sent(1).idempotencyKey).toBe(sent(0).idempotencyKey);
  expect(sent(2).idempotencyKey).not.toBe(sent(0).idempotencyKey);
});

it('takes a new key when an earlier version was already saved', async () => {
  save.mockRejectedValueOnce(refused(409, 'alreadySaved', 'Already saved.'));
  await renderKit(<Plain title="Plasma" />);
  await press('Post');
  await press('Post');
  expect(sent(1).idempotencyKey).not.toBe(sent(0).idempotencyKey);
});

it('does not save while input, such as a photo, is still being prepared', async () => {
  let finish;
  function Preparing() {
    const { mutate } = useMutation({
      ...PREPARING_INPUT,
      mutationFn: () => new Promise((done) => (finish = done)),
    });
    useEffect(() => mutate(), [mutate]);
    return <Plain title="Plasma" />;
  }
  await renderKit(<Preparing />);
  await press('Post');
  expect(save).not.toHaveBeenCalled();
  finish();
  await settle();
  await press('Post');
  expect(save).toHaveBeenCalledTimes(1);
});

it('sends once for a double tap', async () => {
  await renderKit(<Plain title="Plasma" />);
  fireEvent.press(screen.getByRole('button', { name: 'Post' }));
  await press('Post');
  expect(save).toHaveBeenCalledTimes(1);
});

it('keeps the draft and its key over a restart, until it is saved', async () => {
  save.mockRejectedValueOnce(unreachable());
  await renderKit(<Plain />);
  await type('Title', 'Plasma');
  await press('Post');
  screen.unmount();
  await renderKit(<Plain />);
  await press('Post');
  expect(sent(1)).toEqual(sent(0));
  screen.unmount();
  await renderKit(<Plain />);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

it('shows a draft only to its own account, which can discard it', async () => {
  const reopenAs = async (memberId: string) => {
    screen.unmount();
    useSession.setState({ memberId });
    await renderKit(<Plain />);
  };
  await renderKit(<Plain />);
  await type('Title', 'Private');
  await reopenAs('second');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  await reopenAs('first');
  await press('Discard draft');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  await reopenAs('first');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

it('never lets a stale draft turn a switch back on', async () => {
  await renderKit(<Plain title="Old" visible />);
  await type('Title', 'New');
  screen.unmount();
  await renderKit(<Plain title="Old" visible={false} />);
  await press('Post');
  expect(sent(0).values.visible).toBe(false);
  expect(sent(0).changed).toEqual({ title: 'New' });
});

it("lets a new link overrule an older draft, and keeps the link's values with the draft", async () => {
  const reopen = async (linked?: object) => {
    screen.unmount();
    await renderKit(<Plain linked={linked} />);
    return ['Title', 'Units'].map((label) => screen.getByLabelText(label).props.value);
  };
  await renderKit(<Plain />);
  await type('Title', 'Old');
  await type('Units', '2');
  expect(await reopen({ units: '5', title: undefined })).toEqual(['Old', '5']);
  await type('Title', 'New');
  expect(await reopen()).toEqual(['New', '5']);
  await reopen({ units: '5' });
  await type('Units', '6');
  expect(await reopen({ units: '5' })).toEqual(['New', '6']);
});

it("joins a draft's list with what was saved since, as by an import", async () => {
  await renderKit(<Plain title="Plasma" tags={['Kept', 'Gone']} />);
  await type('Tags', 'Typed,');
  screen.unmount();
  await renderKit(<Plain title="Plasma" tags={['Kept', 'Imported']} />);
  await press('Post');
  expect(sent(0).values.tags).toEqual(['Kept', 'Typed', 'Imported']);
});

it('is locked offline with "Connect to post", keeps its input, and posts nothing on reconnecting', async () => {
  await renderKit(<Plain title="Plasma" />);
  await setOnline(false);
  expect(screen.getByText('Connect to post')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveProp('readOnly', true);
  expect(screen.getByRole('switch')).toBeDisabled();
  await press('Post');
  await setOnline(true);
  await settle();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Plasma');
  expect(screen.getByRole('switch')).toBeEnabled();
  expect(save).not.toHaveBeenCalled();
});

it('saves a tag that is still in the box, and no tag twice', async () => {
  await renderKit(<Plain title="Plasma" />);
  await type('Tags', 'C, c, C++,');
  await type('Tags', 'G');
  await type('Tags', 'Go');
  await press('Post');
  expect(sent(0).values.tags).toEqual(['C', 'C++', 'Go']);
});

it("takes a calendar date from the phone's picker", async () => {
  const picked = new Date(2027, 2, 28, 0, 30);
  await renderKit(<Plain title="Plasma" />);
  await press('Day');
  const picker =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.calls[0]?.[0]
      : screen.UNSAFE_getByProps({ display: 'inline' }).props;
  await act(async () => picker.onChange({ type: 'set' }, picked));
  await press('Post');
  expect(sent(0).values.day).toBe('2027-03-28');
});

it('checks each step, and returns to the step that the server refuses', async () => {
  save.mockRejectedValue(refused(400, 'invalid', 'Some details', { title: 'Taken.' }));
  await renderKit(<Stepped />);
  await press('Next');
  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  await type('title', 'Plasma');
  await press('Next');
  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  await press('Post');
  expect(screen.getByLabelText('title')).toHaveDisplayValue('Plasma');
  expect(screen.getByText('Taken.')).toBeOnTheScreen();
});

it('reopens at the step reached, unless the draft is discarded or the form starts from other values', async () => {
  const reopen = async (defaults = {}) => {
    screen.unmount();
    await renderKit(<Stepped {...defaults} />);
  };
  await renderKit(<Stepped />);
  await type('title', 'Plasma');
  await press('Next');
  await reopen({ visible: true });
  expect(screen.getByLabelText('title')).toHaveDisplayValue('Plasma');
  await reopen();
  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  await press('Discard draft');
  expect(screen.getByLabelText('title')).toHaveDisplayValue('');
});
