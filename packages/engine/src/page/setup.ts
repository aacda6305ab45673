import { boolean, number, object, string } from 'yup';
import { inches, millimeters } from '../core/units';
import type { Size } from './model';

export const PAGE_SIZES = {
  A4: { name: 'A4', width: millimeters(210), height: millimeters(297) },
  LETTER: { name: 'US Letter', width: inches(8.5), height: inches(11) },
  '6x9': { name: '6×9 in', width: inches(6), height: inches(9) },
  '8_5x11': { name: '8.5×11 in', width: inches(8.5), height: inches(11) },
  '8x10': { name: '8×10 in', width: inches(8), height: inches(10) },
} as const;

export type PageSizeId = keyof typeof PAGE_SIZES;

export const PAGE_SIZE_IDS = Object.keys(PAGE_SIZES) as PageSizeId[];
export const ORIENTATIONS = ['portrait', 'landscape'] as const;
export const SOLUTION_PLACEMENTS = ['end', 'afterEach', 'separate'] as const;
export const MARGIN_MM = { least: 5, most: 30 } as const;

export interface PageSetup {
  size: PageSizeId;
  orientation: (typeof ORIENTATIONS)[number];
  marginMm: number;
  includeSolutions: boolean;
  solutionPlacement: (typeof SOLUTION_PLACEMENTS)[number];
}

export const DEFAULT_PAGE_SETUP: PageSetup = {
  size: 'LETTER',
  orientation: 'portrait',
  marginMm: 15,
  includeSolutions: true,
  solutionPlacement: 'end',
};

const MARGIN_FAULT = `Margins must be from ${MARGIN_MM.least} to ${MARGIN_MM.most} mm`;

export const pageSetupSchema = object({
  size: string().oneOf(PAGE_SIZE_IDS).required(),
  orientation: string().oneOf(ORIENTATIONS).required(),
  marginMm: number()
    .typeError(MARGIN_FAULT)
    .min(MARGIN_MM.least, MARGIN_FAULT)
    .max(MARGIN_MM.most, MARGIN_FAULT)
    .required(MARGIN_FAULT),
  includeSolutions: boolean().required(),
  solutionPlacement: string().oneOf(SOLUTION_PLACEMENTS).required(),
});

export function paperSize({ size, orientation }: PageSetup): Size {
  const { width, height } = PAGE_SIZES[size];
  return orientation === 'portrait' ? { width, height } : { width: height, height: width };
}
