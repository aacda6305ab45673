// The pages of a book that hold no puzzle.
import { chunks } from '../core/chunks';
import { clamp } from '../core/clamp';
import type { Part } from '../page/block';
import { heading } from '../page/heading';
import { group, type Item, type Size } from '../page/model';
import { column, fittedText, flowed, lineOf, paragraph, space, type Line } from '../page/prose';
import { HAIRLINE, line, stroked } from '../page/shapes';
import { LARGE_PRINT_TYPE, type Style } from '../page/style';
import { ALIGN_SHARE, drawText, measure, wrap } from '../page/text';
import { toolOf } from '../tools/registry';
import { paragraphsOf, tidyText } from '../words/entries';
import type { Book } from './book';
import { sectionTitle } from './sections';
import { WORDINGS } from './wording';

type Draw = () => Item[];

export interface ContentsEntry {
  title: string;
  /** Asked for only when the page is drawn, by when it is known. */
  page: () => number;
}

const inset =
  (part: Part, area: Size, down: number): Draw =>
  () => [group((area.width - part.width) / 2, Math.max(0, area.height - part.height) * down, part.draw())];

export function matterOf(book: Book, area: Size, style: Style) {
  const wording = WORDINGS[book.language];
  const { align, weight, capitals, ornament } = style.theme.heading;
  const unit = Math.min(area.width, area.height * 0.8) / 80;
  const body = { face: style.regular, size: book.largePrint ? LARGE_PRINT_TYPE : clamp(12, unit * 2.2, 14) };
  const measureWidth = Math.min(area.width - unit, body.size * 28);
  const displayWidth = area.width - 12 * unit;

  const display = (text: string, size: number, face = style[weight]): Line =>
    lineOf(
      fittedText(
        [text],
        { face, size: size * unit },
        { width: displayWidth, height: area.height / 4 },
        align,
        1.25,
      ),
    );
  const displayTitle = (text: string, size: number) => display(capitals ? text.toUpperCase() : text, size);
  const mark: Line = {
    ...space(9 * unit),
    draw: () => [group(displayWidth * ALIGN_SHARE[align], 4.5 * unit, ornament(unit * 1.3))],
  };
  const headed = (title: string, width: number) =>
    lineOf(
      heading({ eyebrow: '', title, instructions: '', nameLine: false }, { ...area, width }, style),
      true,
    );
  const prose = (texts: string[], type = body, lean: typeof align = 'left') =>
    texts.flatMap((text) => [
      ...paragraph(text, type, measureWidth, lean),
      { ...space(type.size * 0.7), keepWithNext: false },
    ]);
  const pagesOf = (lines: Line[], width: number, down: number) =>
    flowed(lines, { ...area, width }).map((part) => inset(part, area, down));
  const framed =
    (draw: Draw): Draw =>
    () => [...style.theme.frame(area.width, area.height), ...draw()];

  return {
    title(): Draw {
      const top = [
        displayTitle(tidyText(book.title), 8),
        mark,
        display(tidyText(book.subtitle), 3.2, style.regular),
      ];
      const author = column([display(tidyText(book.author), 3.6)], displayWidth);
      return framed(() => [...inset(column(top, displayWidth), area, 0.3)(), ...inset(author, area, 0.88)()]);
    },

    copyright(): Draw[] {
      const standard = [
        tidyText(book.title),
        tidyText(`Copyright © ${book.year} ${book.author}`),
        wording.rights,
      ];
      const type = { ...body, size: book.largePrint ? body.size : 9.5 };
      return pagesOf(
        prose(book.copyright ? paragraphsOf(book.copyright) : standard.filter(Boolean), type, align),
        measureWidth,
        1,
      );
    },

    belongsTo(): Draw {
      const rule: Line = {
        ...space(13 * unit),
        draw: () => [stroked(line(0, 12 * unit, displayWidth, 12 * unit), HAIRLINE)],
      };
      const words = displayTitle(tidyText(book.belongsTo ?? '') || wording.belongsTo, 5);
      return inset(column([words, mark, rule, rule], displayWidth), area, 0.35);
    },

    /** Once for each kind of puzzle, or for each wording that the user gave. */
    howToPlay(): Draw[] {
      const texts = new Map<string, string>();
      for (const section of book.sections.filter(({ pieces }) => pieces.length > 0)) {
        const { inBooks, defaults } = toolOf(section);
        const text = section.howToPlay.trim() || inBooks.howToPlay(section.template);
        const shared = texts.has(text);
        if (text)
          texts.set(
            text,
            shared
              ? inBooks.heading({ ...defaults, language: book.language }).split(':')[0]
              : sectionTitle(section),
          );
      }
      const strong = { face: style.bold, size: body.size * 1.15 };
      const lines = [...texts].flatMap(([text, name]) => [
        ...paragraph(name, strong, measureWidth, 'left', 1.8).map((each) => ({
          ...each,
          keepWithNext: true,
        })),
        ...prose(paragraphsOf(text)),
      ]);
      return lines.length > 0
        ? pagesOf([headed(wording.howToPlay, measureWidth), ...lines], measureWidth, 0.3)
        : [];
    },

    contents(entries: ContentsEntry[]): Draw[] {
      const isLong = entries.length * body.size * 2.2 > area.height * 0.8;
      const gap = body.size * 2;
      const columns = isLong && area.width > 28 * body.size ? 2 : 1;
      const width = columns === 1 ? measureWidth : area.width - unit;
      const pitch = (width + gap) / columns;
      const numberRoom = measure(' 0000', body);
      const top = headed(wording.contents, width);
      const rows = entries.map(({ title, page }): Line => {
        const lines = wrap(title, body, pitch - gap - numberRoom);
        const baseline = (at: number) => body.size * (1 + at * 1.25);
        const last = baseline(lines.length - 1);
        return {
          height: last + body.size * (isLong ? 0.6 : 1.2),
          keepWithNext: false,
          draw() {
            const free = pitch - gap - numberRoom - measure(`${lines.at(-1)} `, body);
            const leader = ' .'.repeat(Math.max(0, Math.floor(free / measure(' .', body))));
            return [
              ...lines.flatMap((text, at) => drawText(text, body, 0, baseline(at))),
              ...drawText(leader, body, pitch - gap - numberRoom, last, 'right'),
              ...drawText(String(page()), body, pitch - gap, last, 'right'),
            ];
          },
        };
      });
      return chunks(flowed(rows, { width: pitch - gap, height: area.height - top.height }), columns).map(
        (parts) => () => [
          group((area.width - width) / 2, isLong ? 0 : (area.height - top.height - parts[0].height) * 0.3, [
            ...top.draw(),
            ...parts.map((part, at) => group(at * pitch, top.height, part.draw())),
          ]),
        ],
      );
    },

    divider: (title: string): Draw =>
      framed(inset(column([displayTitle(title, 7), mark], displayWidth), area, 0.42)),

    /** Its first line is its heading, if it is short and more follows. */
    closing(): Draw[] {
      const [first = '', ...rest] = paragraphsOf(book.closing || wording.closing);
      const isHeading = rest.length > 0 && first.length <= 40;
      const lines = isHeading
        ? [headed(first, measureWidth), ...prose(rest, body, align)]
        : prose([first, ...rest], body, align);
      return pagesOf(lines, measureWidth, 0.35);
    },
  };
}
