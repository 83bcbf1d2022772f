import { chartOption } from './option';

test('the time axis is labelled in round times, also beside cuts', () => {
  const points = [
    { date: '2026-01-10', timeCs: 7130 },
    { date: '2026-11-14', timeCs: 5820 },
  ];
  const lines = [{ label: 'AA', color: 'red', steps: [{ date: '2026-01-10', timeCs: 6000 }] }];
  const { xAxis, yAxis } = chartOption({ points, lines }, {});
  const labels = ({ axisLabel }) => axisLabel.customValues.map(axisLabel.formatter);
  expect(labels(yAxis)).toEqual(['1:00', '1:05', '1:10']);
  expect(labels(xAxis)).toEqual(['Jan 2026', 'Jun 2026', 'Nov 2026']);
});
