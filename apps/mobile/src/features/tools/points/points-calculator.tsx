import type { Race } from '@swimtrack/core/event';
import { countOf } from '@swimtrack/core/numbers';
import { pointsFor, timeFor, type PointsScale } from '@swimtrack/core/points/scale';
import { formatTime, MAX_TIME_CS } from '@swimtrack/core/time';
import { readTypedTime } from '@swimtrack/core/typed-time';
import { useState, type ReactNode } from 'react';
import { AnswerCard } from '@/parts/calculator/answer-card';
import { Card } from '@/ui/card';
import { TextField } from '@/ui/field';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { TimeField } from '@/parts/fields/time-field';
import { Segmented } from '@/ui/segmented';
import { Time } from '@/parts/time';

const DIRECTIONS = [
  { value: 'points', label: 'Time to points' },
  { value: 'time', label: 'Points to time' },
] as const;

const MILESTONE = 50;
const LANDMARKS = [1000, 900, 800, 700, 600, 500, 400, 300, 200, 100];

const readPoints = (text: string) => (/^0*[1-9]\d{0,3}$/.test(text.trim()) ? Number(text) : null);

function pointsAnswer(scale: PointsScale, timeCs: number | null) {
  if (timeCs === null) return { answer: null, detail: 'Type a time to see its points' };
  const points = pointsFor(scale, timeCs);
  const next = (Math.floor(points / MILESTONE) + 1) * MILESTONE;
  const nextCs = timeFor(scale, next);
  const detail = nextCs ? `${next} takes ${formatTime(nextCs)}, ${formatTime(timeCs - nextCs)} faster` : '';
  return { answer: String(points), unit: points === 1 ? 'point' : 'points', detail };
}

function timeAnswer(scale: PointsScale, points: number | null) {
  if (points === null) return { answer: null, detail: 'Type points to see the time they take' };
  const timeCs = timeFor(scale, points);
  if (timeCs === null) return { answer: null, detail: `No time earns ${countOf(points, 'point')}` };
  if (timeCs === MAX_TIME_CS) return { answer: 'Any time', detail: 'Every finish earns at least that' };
  return { answer: formatTime(timeCs), unit: 'or faster', detail: `The slowest time that earns ${points}` };
}

interface PointsCalculatorProps {
  /** Null where the scale is for no particular event. */
  race: Race | null;
  caption: string;
  scale: PointsScale | undefined;
  /** Said in place of an answer while there is no scale. */
  noScale: string;
  /** The choices that pick the scale. */
  children: ReactNode;
}

export function PointsCalculator({ race, caption, scale, noScale, children }: PointsCalculatorProps) {
  const [wanted, setWanted] = useState<'points' | 'time'>('points');
  const [time, setTime] = useState('');
  const [points, setPoints] = useState('');
  const answerOn = (on: PointsScale) =>
    wanted === 'points'
      ? pointsAnswer(on, readTypedTime(time, race).timeCs ?? null)
      : timeAnswer(on, readPoints(points));

  return (
    <>
      <Segmented label="Direction" value={wanted} options={DIRECTIONS} onChange={setWanted} />
      <AnswerCard caption={caption} {...(scale ? answerOn(scale) : { answer: null, detail: noScale })} />
      {wanted === 'points' ? (
        <TimeField race={race} label="Time" value={time} onChangeText={setTime} />
      ) : (
        <TextField
          label="Points"
          inputMode="numeric"
          value={points}
          onChangeText={setPoints}
          error={points.trim() && !readPoints(points) ? 'Type a whole number from 1 to 9999' : undefined}
        />
      )}
      {children}
      {scale && <Landmarks scale={scale} />}
    </>
  );
}

function Landmarks({ scale }: { scale: PointsScale }) {
  return (
    <Section title="What each score takes">
      <Card flush>
        {LANDMARKS.map((points, index) => {
          const timeCs = timeFor(scale, points);
          return (
            <ListRow
              key={points}
              first={index === 0}
              title={countOf(points, 'point')}
              trailing={timeCs && <Time cs={timeCs} />}
            />
          );
        })}
      </Card>
    </Section>
  );
}
