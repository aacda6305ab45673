export const POINTS_PER_INCH = 72;

export const inches = (length: number): number => length * POINTS_PER_INCH;

export const millimeters = (length: number): number => inches(length / 25.4);

export const pixelsAt = (dpi: number, points: number): number => Math.round((points / POINTS_PER_INCH) * dpi);

/** The resolution at which a press prints pictures. */
export const PRINT_DPI = 300;
