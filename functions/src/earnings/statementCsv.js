// Without a byte order mark, Excel decodes the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PATTERN = /^[\s\p{Cf}]*[=+\-@＝＋－＠]/u;

const TYPE_LABELS = {
  love: 'Love',
  liveLove: 'Live loves',
  subscription: 'Subscription',
  refund: 'Refund',
};

const COLUMNS = {
  'Date (UTC)': ({ createdAt }) => new Date(createdAt).toISOString().slice(0, 19).replace('T', ' '),
  Source: ({ type }) => TYPE_LABELS[type],
  From: ({ payer }) => escapeText(payer?.displayName ?? ''),
  Handle: ({ payer }) => escapeText(payer?.handle ?? ''),
  'Gross (USD)': ({ grossCents }) => formatAmount(grossCents),
  'Store fee (USD)': ({ storeFeeCents }) => formatAmount(storeFeeCents),
  'Fondly fee (USD)': ({ platformFeeCents }) => formatAmount(platformFeeCents),
  'Net (USD)': ({ amountCents }) => formatAmount(amountCents),
  Payable: ({ isPayable }) => (isPayable ? 'Yes' : 'No'),
};

export function formatCsvHeader() {
  return BYTE_ORDER_MARK + formatLine(Object.keys(COLUMNS));
}

export function formatCsvRows(entries) {
  const formatters = Object.values(COLUMNS);
  return entries.map((entry) => formatLine(formatters.map((format) => format(entry)))).join('');
}

function formatLine(cells) {
  return `${cells.join(',')}\r\n`;
}

function formatAmount(cents) {
  return (cents / 100).toFixed(2);
}

/** Quotes user-supplied text, and prefixes `'` where a spreadsheet would evaluate it as a formula. */
function escapeText(text) {
  const literalText = FORMULA_PATTERN.test(text) ? `'${text}` : text;
  return `"${literalText.replaceAll('"', '""')}"`;
}
