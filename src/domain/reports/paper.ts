/** A4, in points. The default paper of expo-print is US Letter. */
export const PAGE_SIZE = { width: 595, height: 842 };

/** Points. Android takes the margins from the style sheet, and iOS from the print options. */
export const PAGE_MARGIN = 36;
