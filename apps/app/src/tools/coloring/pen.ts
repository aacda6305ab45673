import { create } from 'zustand';

export const PENS = {
  rub: { name: 'Rub out', hint: 'Drag over the lines that you do not want.' },
  draw: { name: 'Draw', hint: 'Draw a missing line. It is smoothed, and as thick as the others.' },
  loop: { name: 'Loop the subject', hint: 'Draw round what you want to keep. The rest is dropped.' },
};
export const PEN_IDS = Object.keys(PENS) as (keyof typeof PENS)[];

/** The rubber's width is in hundredths of the whole picture's. While `isMoving`, a drag moves the view instead. */
export const usePen = create(() => ({ pen: PEN_IDS[0], rubber: 5, isMoving: false }));
