import { record, redo, startHistory, undo } from './history';

test('undo goes back 30 steps and no further', () => {
  let history = startHistory(0);
  for (let value = 1; value <= 40; value++) history = record(history, value);
  for (let step = 0; step < 40; step++) history = undo(history);
  expect([history.present, redo(history).present]).toEqual([10, 11]);
});

test('typing in one field is one step, and a change drops what could be redone', () => {
  const typed = ['a', 'ab', 'abc'].reduce(
    (history, text) => record(history, text, 'title'),
    startHistory(''),
  );
  expect(undo(typed).present).toBe('');
  expect(record(undo(typed), 'x', 'title')).toMatchObject({ past: [''], present: 'x', future: [] });
});
