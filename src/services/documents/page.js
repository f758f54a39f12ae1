/** US Letter with half-inch margins, in points. */
export const PAGE = { width: 612, height: 792, margin: 36 };
