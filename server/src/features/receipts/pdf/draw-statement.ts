import { formatDate } from '@tracking/domain/formats';
import { formatMoney } from '@tracking/domain/money';
import { countOf } from '@tracking/domain/text';
import { dateIn } from '@tracking/domain/time';
import { datesIn, LOCALE, type Dates } from './dates.ts';
import type { Statement, StatementLine } from './documents.ts';
import { drawFacts, drawLetterhead, type Fact } from './letterhead.ts';
import { Paper, STYLES, type Lines } from './paper.ts';
import { drawTable, type Column } from './table.ts';

const TITLE = 'Equipment on loan';

export function drawStatement(statement: Statement): Promise<Buffer> {
  const { companyName, accountName, sites, currency, madeAt } = statement;
  const day = formatDate(statement.date, LOCALE);
  const dates = datesIn(statement.timeZone);
  const paper = new Paper(`${TITLE}, ${day}`, companyName);
  const allLines = sites.flatMap((site) => site.lines);

  drawLetterhead(paper, { companyName, title: TITLE, reference: `As of ${day}` });
  drawFacts(paper, summaryOf(statement, allLines));

  const columns = columnsOf(statement, dates);
  for (const { name, address, lines } of sites) {
    const cost = currency && describeCost(lines, currency);
    const note = [address, countOf(lines.length, 'machine'), cost].filter(Boolean).join(' · ');
    drawTable(paper, { title: name, note, columns, rows: lines });
  }
  if (sites.length === 0) {
    paper.flow('No equipment was on loan on this date.', STYLES.body);
    paper.y += 20;
  }

  if (allLines.some((line) => isAssumed(line, statement))) {
    const note = 'Assumed: the machine was entered in the records later, with no install date.';
    paper.flow(note, STYLES.note);
  }
  paper.flow(`From the records as of ${dates.day(madeAt)} at ${dates.time(madeAt)}.`, STYLES.note);
  return paper.finish(`${TITLE} as of ${day} · ${accountName} · ${companyName}`);
}

function summaryOf(statement: Statement, lines: StatementLine[]): Fact[] {
  const { accountName, customerNumber, agreementNumber, sites, currency } = statement;
  const signedCount = lines.filter((line) => line.signedAt !== null).length;
  const facts: Fact[] = [
    {
      label: 'Customer',
      value: accountName,
      details: [
        customerNumber && `Customer number ${customerNumber}`,
        agreementNumber && `Agreement ${agreementNumber}`,
      ],
    },
    {
      label: 'On loan',
      value: `${countOf(lines.length, 'machine')} at ${countOf(sites.length, 'site')}`,
      details: lines.length > 0 ? [`${signedCount.toLocaleString(LOCALE)} signed for`] : [],
    },
  ];
  if (currency) facts.push({ label: 'Total cost', value: describeCost(lines, currency) });
  return facts;
}

function describeCost(lines: StatementLine[], currency: string): string {
  const unknownCount = lines.filter((line) => line.costCents === null).length;
  if (unknownCount > 0 && unknownCount === lines.length) return 'Cost unknown';

  const cents = lines.reduce((sum, line) => sum + (line.costCents ?? 0), 0);
  const sum = formatMoney(cents, currency, LOCALE);
  return unknownCount === 0 ? sum : `${sum}, plus ${unknownCount} of unknown cost`;
}

function columnsOf(statement: Statement, dates: Dates): Column<StatementLine>[] {
  const { currency } = statement;
  const columns: Column<StatementLine>[] = [
    { header: 'Machine and code', share: 31, cell: (line) => [line.name, line.code] },
    { header: 'Serial number', share: 21, cell: (line) => line.serial ?? '–' },
    { header: 'Here since', share: 15, cell: (line) => sinceOf(line, statement, dates) },
    {
      header: 'Last seen',
      share: 15,
      cell: ({ lastSeenAt }) => (lastSeenAt ? dates.day(lastSeenAt) : '–'),
    },
    {
      header: 'Signed for by',
      share: 18,
      cell: ({ signerName, signedAt }) =>
        signerName && signedAt ? [signerName, dates.day(signedAt)] : 'Not signed',
    },
  ];
  if (currency === null) return columns;

  const cost = ({ costCents }: StatementLine): string =>
    costCents === null ? 'Unknown' : formatMoney(costCents, currency, LOCALE);
  return [...columns, { header: 'Cost', share: 14, align: 'right', cell: cost }];
}

/** Without a move or an install date, all that is known is that it was there when it was entered. */
function sinceOf(line: StatementLine, statement: Statement, dates: Dates): Lines {
  if (line.movedInAt !== null) return dates.day(line.movedInAt);
  return isAssumed(line, statement) ? 'Assumed' : [dates.day(line.addedAt), 'or earlier'];
}

function isAssumed({ movedInAt, addedAt }: StatementLine, { timeZone, date }: Statement): boolean {
  return movedInAt === null && dateIn(timeZone, addedAt) > date;
}
