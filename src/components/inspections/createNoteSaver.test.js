import { createNoteSaver } from './createNoteSaver';

let saveNote;
let noteSaver;

beforeEach(() => {
  jest.useFakeTimers();
  saveNote = jest.fn(async () => true);
  noteSaver = createNoteSaver(saveNote);
});
afterEach(() => jest.useRealTimers());

async function typeNote(text) {
  for (let length = 1; length <= text.length; length += 1) {
    noteSaver.queueNote('result-1', text.slice(0, length));
    await jest.advanceTimersByTimeAsync(400);
  }
}

it('saves once when typing pauses', async () => {
  await typeNote('Gap');
  await jest.advanceTimersByTimeAsync(300);

  expect(saveNote.mock.calls).toEqual([['result-1', 'Gap']]);
});

it('saves after 3 seconds of uninterrupted typing', async () => {
  await typeNote('Gap along');

  expect(saveNote.mock.calls).toEqual([['result-1', 'Gap alon']]);
});

it('saves once when two flushes overlap', async () => {
  await typeNote('Gap');

  await Promise.all([noteSaver.flushNotes(), noteSaver.flushNotes()]);

  expect(saveNote).toHaveBeenCalledTimes(1);
});

it('keeps text that is typed during a save', async () => {
  await typeNote('Gap');

  const runningFlush = noteSaver.flushNotes();
  noteSaver.queueNote('result-1', 'Gaps');
  await runningFlush;

  expect(noteSaver.getUnsavedNote('result-1')).toBe('Gaps');
});

it('keeps a note whose save fails', async () => {
  saveNote.mockResolvedValue(false);
  await typeNote('Gap');

  expect(await noteSaver.flushNotes()).toBe(false);
  expect(noteSaver.getUnsavedNote('result-1')).toBe('Gap');
});
