import { formatCsvRows } from '../statementCsv.js';

const ENTRY = {
  type: 'subscription',
  payer: { displayName: 'Sam', handle: 'sam' },
  grossCents: 499,
  storeFeeCents: 150,
  platformFeeCents: 53,
  amountCents: 296,
  isPayable: true,
  createdAt: Date.UTC(2027, 0, 5, 9, 30),
};

const formatWithName = (displayName) =>
  formatCsvRows([{ ...ENTRY, payer: { displayName, handle: 'sam' } }]);

test('a row holds the source, gross, fees and net', () => {
  expect(formatCsvRows([ENTRY])).toBe(
    '2027-01-05 09:30:00,Subscription,"Sam","sam",4.99,1.50,0.53,2.96,Yes\r\n',
  );
});

test.each(['=SUM(A1)', '+1', '-1', '@cmd', '\t=1', '＝1'])('the name %j stays text', (name) => {
  expect(formatWithName(name)).toContain(`,"'${name}",`);
});

test('quotes, commas and line breaks stay inside their cell', () => {
  expect(formatWithName('a",=1\nb')).toContain(',"a"",=1\nb",');
});

test('a negative amount stays a number', () => {
  expect(formatCsvRows([{ ...ENTRY, amountCents: -296 }])).toContain(',-2.96,');
});
