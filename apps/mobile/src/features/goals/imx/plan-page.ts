import { formatDate } from '@swimtrack/core/calendar';
import { PAGE, type Box, type Label, type PdfPage } from '@/platform/pdf/page';
import { LIGHT_COLORS as ink } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';
import type { TrackedImxGoal } from '@/resources/tracked-goals';
import { whatIsLeft } from '@/parts/goal-wording';
import { planRows } from './plan-rows';

const LEFT = 48;
const RIGHT = PAGE.width - LEFT;
const WIDTH = RIGHT - LEFT;
const TABLE_TOP = 356;
const TABLE_HEIGHT = 360;
const COLUMN_ENDS = { best: 270, needed: 400, points: 470 };

/** The plan as one Letter page to pin on a wall, with a box to tick for each event. */
export function planPage(goal: TrackedImxGoal, today: string): PdfPage {
  const { name, teamName } = goal.profile.swimmer;
  const rows = planRows(goal);
  const rowHeight = TABLE_HEIGHT / rows.length;
  const caption = { size: 10, bold: true, color: ink.muted };

  const boxes: Box[] = [
    { x: 0, y: 0, width: PAGE.width, height: 150, color: ink.accent },
    { x: LEFT, y: 272, width: WIDTH, height: 12, color: ink.sunken },
    { x: LEFT, y: 272, width: (WIDTH * goal.percent) / 100, height: 12, color: ink.accent },
  ];
  const labels: Label[] = [
    { text: 'IMX GOAL PLAN', x: LEFT, y: 56, ...caption, size: 12, color: ink.onAccent },
    // A long name is set smaller, to stay on one line.
    {
      text: name,
      x: LEFT,
      y: 96,
      size: Math.min(34, (1.5 * WIDTH) / name.length),
      bold: true,
      color: ink.onAccent,
    },
    {
      text: joinFacts(`Age ${goal.age}`, goal.course, goal.season, teamName),
      x: LEFT,
      y: 122,
      size: 13,
      color: ink.onAccent,
    },
    { text: 'TARGET SCORE', x: LEFT, y: 192, ...caption },
    { text: String(goal.targetScore), x: LEFT, y: 252, size: 64, bold: true, color: ink.accent },
    { text: 'STARTED AT', x: 440, y: 214, ...caption, alignRight: true },
    { text: String(goal.baselineScore), x: 440, y: 252, size: 30, color: ink.muted, alignRight: true },
    { text: 'NOW', x: RIGHT, y: 214, ...caption, alignRight: true },
    {
      text: String(goal.currentScore),
      x: RIGHT,
      y: 252,
      size: 30,
      bold: true,
      color: ink.text,
      alignRight: true,
    },
    { text: whatIsLeft(goal), x: LEFT, y: 304, size: 11, color: ink.muted },
    { text: 'EVENT', x: LEFT, y: TABLE_TOP - 10, ...caption },
    ...Object.entries(COLUMN_ENDS).map(([title, x]) => ({
      text: title.toUpperCase(),
      x,
      y: TABLE_TOP - 10,
      ...caption,
      alignRight: true,
    })),
    { text: 'DONE', x: RIGHT, y: TABLE_TOP - 10, ...caption, alignRight: true },
    {
      text: `Swimming Standards Tracker · ${formatDate(today)} · Points are unofficial`,
      x: LEFT,
      y: 752,
      size: 9,
      color: ink.muted,
    },
  ];

  rows.forEach((row, index) => {
    const top = TABLE_TOP + index * rowHeight;
    const y = top + rowHeight / 2 + 4;
    boxes.push(
      { x: LEFT, y: top, width: WIDTH, height: 1, color: ink.border },
      { x: RIGHT - 24, y: y - 17, width: 22, height: 22, color: row.isDone ? ink.success : ink.fieldBorder },
      ...(row.isDone ? [] : [{ x: RIGHT - 22.5, y: y - 15.5, width: 19, height: 19, color: ink.surface }]),
    );
    labels.push(
      { text: row.name, x: LEFT, y, size: 18, bold: true, color: ink.text },
      { text: row.best, x: COLUMN_ENDS.best, y, size: 16, color: ink.muted, alignRight: true },
      { text: row.needed, x: COLUMN_ENDS.needed, y, size: 24, bold: true, color: ink.text, alignRight: true },
      { text: row.left, x: COLUMN_ENDS.needed, y: y + 16, size: 10, color: ink.muted, alignRight: true },
      { text: row.points, x: COLUMN_ENDS.points, y, size: 16, color: ink.muted, alignRight: true },
    );
  });
  return { boxes: boxes.filter(({ width }) => width > 0), labels };
}
