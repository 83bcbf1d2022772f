/** US Letter. Positions are in points from the top left corner. */
export const PAGE = { width: 612, height: 792 };

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
  /** #RRGGBB. */
  color: string;
}

/** One line of text, whose baseline is at `y`. */
export interface Label {
  text: string;
  x: number;
  y: number;
  size: number;
  color: string;
  bold?: boolean;
  alignRight?: boolean;
}

/** A page laid out once, for a phone's print engine and the web's PDF writer to draw alike. */
export interface PdfPage {
  boxes: Box[];
  labels: Label[];
}

export const PAGE_FONT = 'Helvetica, Arial, sans-serif';
