export interface ChartPoint {
  date: string;
  timeCs: number;
  /** Drawn as a ring, as a swim that was not a best is. */
  hollow?: boolean;
}

/** A dashed level to measure the points against, such as a cut or a goal's target. */
export interface ChartLine {
  label: string;
  color: string;
  /** Each time holds from its date until the next one's. Null leaves a gap. */
  steps: { date: string; timeCs: number | null }[];
  /** Widens the scale to show where the line ends. Otherwise only the steps in view are drawn. */
  keepInView?: boolean;
}

/** A named upright rule, such as an age-up. */
export interface ChartMark {
  date: string;
  label: string;
}

/** Times over dates, with faster times higher. */
export interface ChartData {
  /** Oldest first, and at least one. */
  points: readonly ChartPoint[];
  lines?: readonly ChartLine[];
  marks?: readonly ChartMark[];
  /** Holds each time until the next, as a record stands. */
  stepped?: boolean;
  /** Carries the chart on past its last point. */
  until?: string;
  /** The index of a point to highlight. */
  selected?: number;
}

export interface Size {
  width: number;
  height: number;
}
