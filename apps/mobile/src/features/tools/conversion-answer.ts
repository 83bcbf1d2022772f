import { altitudeAllowanceCs, convertTime, type Conversion } from '@swimtrack/core/conversion/convert';
import { eventName, pairedEvent, type Course } from '@swimtrack/core/event';
import { formatTime } from '@swimtrack/core/time';
import { raceName } from '@/parts/race-name';

export const pairedName = (event: string, course: Course) =>
  raceName({ event: pairedEvent(event, course), course });

export function answerTo(timeCs: number | null, conversion: Conversion) {
  if (timeCs === null) return { answer: null, detail: 'Type a time to convert it' };
  const result = convertTime(timeCs, conversion);
  if ('problem' in result) {
    const detail = {
      'not-swum': `${eventName(conversion.event)} is not swum in ${conversion.to}`,
      'no-factor': 'This method has no factor for this event in these courses',
      'out-of-range': 'That time is out of range for this event',
    }[result.problem];
    return { answer: null, detail };
  }
  const allowanceCs = altitudeAllowanceCs(conversion);
  const altitude =
    allowanceCs > 0
      ? `, less ${formatTime(allowanceCs)} for altitude`
      : ', with no altitude allowance at this distance';
  const origin = `From ${formatTime(timeCs)} in ${pairedName(conversion.event, conversion.from)}`;
  return { answer: formatTime(result.timeCs), detail: conversion.elevationFeet ? origin + altitude : origin };
}
