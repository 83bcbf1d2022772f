import { format } from 'node:util';

// An error or warning on the console fails its test. A test that expects one replaces the method with
// `jest.spyOn(console, 'error').mockImplementation()`.
const complaints = [];

beforeEach(() => {
  for (const level of ['error', 'warn'])
    console[level] = (...words) => complaints.push(new Error(`console.${level}: ${format(...words)}`));
});

afterEach(() => {
  const [first] = complaints.splice(0);
  if (first) throw first;
});
