// Slow, plain solvers that share nothing with the product, to hold it to account.

const BOX_ROWS = { 4: 2, 6: 2, 9: 3 };

function housesOf(size) {
  const boxRows = BOX_ROWS[size];
  const cells = Array.from({ length: size * size }, (_, cell) => cell);
  const by = (keyOf) =>
    [...new Set(cells.map(keyOf))].map((key) => cells.filter((cell) => keyOf(cell) === key));
  const [row, col] = [(cell) => Math.floor(cell / size), (cell) => cell % size];
  const boxes = by(
    (cell) => `${Math.floor(row(cell) / boxRows)} ${Math.floor((col(cell) * boxRows) / size)}`,
  );
  const all = [...boxes, ...by(row), ...by(col)];
  const digits = cells.slice(1, size + 1);
  const near = cells.map((cell) => [...new Set(all.filter((house) => house.includes(cell)).flat())]);
  const choices = (grid, cell) =>
    grid[cell] ? [] : digits.filter((digit) => near[cell].every((other) => grid[other] !== digit));
  return { cells, boxes, all, digits, choices };
}

/** Up to two solutions. */
export function solveByTrial(rows) {
  const size = rows.length;
  const { cells, choices } = housesOf(size);
  const grid = rows.flat();
  const found = [];
  (function go() {
    let best;
    for (const cell of cells.filter((each) => !grid[each])) {
      const digits = choices(grid, cell);
      if (!best || digits.length < best.digits.length) best = { cell, digits };
      if (digits.length < 2) break;
    }
    if (!best) return found.push(rows.map((_, row) => grid.slice(row * size, (row + 1) * size)));
    for (const digit of best.digits) {
      grid[best.cell] = digit;
      if (found.length < 2) go();
    }
    grid[best.cell] = 0;
  })();
  return found;
}

/** `easy`: a digit's only place in a box, and the last cell of a house. `singles`: all hidden and naked ones. */
export function fallsTo(method, rows) {
  const { cells, boxes, all, digits, choices } = housesOf(rows.length);
  const grid = rows.flat();
  for (let open = Infinity; open > (open = grid.filter((digit) => !digit).length);) {
    for (const house of method === 'easy' ? boxes : all) {
      for (const digit of digits) {
        const places = house.filter((cell) => choices(grid, cell).includes(digit));
        if (places.length === 1) grid[places[0]] = digit;
      }
    }
    const lastCells = all
      .map((house) => house.filter((cell) => !grid[cell]))
      .filter(({ length }) => length === 1);
    for (const cell of method === 'easy' ? lastCells.flat() : cells) {
      if (choices(grid, cell).length === 1) grid[cell] = choices(grid, cell)[0];
    }
  }
  return grid.every(Boolean);
}
