import { format } from 'node:util';
import { afterEach, beforeEach } from 'vitest';

// `console.error` fails its test. A test that expects it replaces the method with
// `vi.spyOn(console, 'error').mockImplementation(() => {})`.
const complaints = [];

beforeEach(() => {
  console.error = (...words) => complaints.push(new Error(`console.error: ${format(...words)}`));
});

afterEach(() => {
  const [first] = complaints.splice(0);
  if (first) throw first;
});
