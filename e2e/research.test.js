import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { test } from './app.js';

async function addNote(app, keyword) {
  await app.tap('Add note');
  await app.type('Niche keyword', keyword);
  await app.tap('Add');
}

async function openResearch(app, keyword) {
  await app.page.goto('/');
  await app.tap(/^Market Research: /);
  await addNote(app, keyword);
}

async function paste(app, rows) {
  await app.tap('Paste rows');
  await app.type('Rows from a spreadsheet', rows);
  await app.tap(/^Add \d+ competitor/);
}

const expectMetrics = (app, ...values) =>
  expect(app.page.getByLabel('Metrics').getByRole('listitem')).toHaveText(
    ['Average price', 'Average reviews', 'Competition score', 'Opportunity'].map(
      (label, at) => label + values[at],
    ),
  );

test('check 10: reviews of 100, 1000 and 10 at 5, 7 and 9 average 7.00 and score 57, Medium', async ({
  app,
  page,
}) => {
  await openResearch(app, 'sudoku for seniors');
  await expectMetrics(app, '—', '—', '—', '—');
  for (const [title, price, reviews] of [
    ['A', '$5', '100'],
    ['B', '7,00 €', '1,000'],
    ['C', '9', '10'],
  ]) {
    await app.tap('Add competitor');
    for (const [field, text] of Object.entries({ Title: title, Price: price, Reviews: reviews }))
      await app.type(field, text);
    await app.tap('Save');
    await expect(app.control(new RegExp(`^${title}: `))).toBeVisible();
  }
  await page.reload();
  await expectMetrics(app, '7.00', '370', '57', 'Medium');
});

test('competitors and notes are edited and deleted, and a wrong figure stays in its field', async ({
  app,
}) => {
  await openResearch(app, 'mazes');
  await paste(app, 'A\t5\t100\nB\t7\t1000');
  await app.tap(/^A: /);
  await app.type('Price', 'cheap');
  await app.tap('Save');
  await app.see('Type a price, such as 7.99');
  await app.type('Price', '9');
  await app.tap('Save');
  await app.tap(/^B: /);
  await app.tap('Delete');
  await expectMetrics(app, '9.00', '100', '42', 'Medium');
  await app.type('Notes', 'Few in large print');
  await app.type('Niche keyword', 'round mazes');
  await expect
    .poll(() => app.records('research'))
    .toMatchObject([{ keyword: 'round mazes', notes: 'Few in large print' }]);
  await app.tap('Delete note');
  await app.tap('Delete');
  await app.see('No notes yet');
});

test('1,000 competitors go out as CSV and into another note, and niches sort side by side', async ({
  app,
  page,
}) => {
  await openResearch(app, 'busy');
  await paste(app, Array.from({ length: 1000 }, (_, at) => `=Book ${at}\t7.99\t${at}\t4.5\t120`).join('\n'));
  await expectMetrics(app, '7.99', '499.5', '100', 'Low');
  await expect(app.control(/^=Book /)).toHaveCount(10);
  const csv = readFileSync((await app.download('Export CSV')).path, 'utf8');
  expect(csv).toContain(`"'=Book 0",7.99,0,4.5,120`);
  await app.tap('Back');
  await addNote(app, 'quiet');
  await app.pick(
    { name: 'a.csv', mimeType: 'text/csv', buffer: Buffer.from(csv.split('\n').slice(0, 3).join('\n')) },
    'Import CSV',
  );
  await app.tap('Add 2 competitors');
  await expect(app.control(/^=Book 1: /)).toBeVisible();
  await app.tap('Back');
  await expect(page.getByRole('row')).toHaveText([/Niche/, /^quiet/, /^busy/]);
  await app.tap('Sort by Score');
  await expect(page.getByRole('row')).toHaveText([/Niche/, /^busy/, /^quiet/]);
});

test('a book for a niche has its keyword and its price', async ({ app }) => {
  await openResearch(app, 'garden puzzles');
  await paste(app, 'A\t11.99\t3\t5\t120');
  await app.see('$4.15');
  await app.tap('Start a book for this niche');
  await app.tap(/^Graded sudoku: /);
  await expect(app.control('Garden puzzles', 'heading')).toBeVisible();
  await app.openCheck();
  await app.see('At $11.99');
});
