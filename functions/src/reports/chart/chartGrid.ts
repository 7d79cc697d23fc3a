import {groupBy} from 'es-toolkit';

import {findDecidingEntry} from '../../../../domain/doses/doseState';
import {
  countDaysBetween,
  getIsoWeekday,
  listDates,
  type LocalDate,
} from '../../../../domain/time/localDate';
import type {Cell, CellText, Table} from '../../pdf/table';
import {COLORS, TINTS} from '../../pdf/theme';
import type {Wording} from '../../wording/createWording';
import {describeFrequency} from '../doses/describeRegimen';
import {describeMedicine} from '../doses/doseText';
import type {PrintedDose} from '../doses/loadDoses';
import {CODE_TONES, EXCEPTION_MARK, getChartCode, hasIrregularEntry} from './chartCodes';
import {type ChartContext, type ChartLine, getMedicineKey, isPlanned} from './chartLines';

export const NO_DOSE_MARK = '–';

const NO_DOSE_CELL: Cell = {text: NO_DOSE_MARK, color: 'muted', fill: COLORS.track};

type GridContext = ChartContext & {wording: Wording; initialsByMemberId: Map<string, string>};

const buildDoseCell = (dose: PrintedDose, context: GridContext): CellText => {
  const code = getChartCode(dose, context.now);
  if (code) {
    const tone = CODE_TONES[code];
    const text = context.wording.terms.pdf.chart.codes[code];
    return {text, color: tone, fill: TINTS[tone], isBold: true};
  }
  const memberId = findDecidingEntry(dose.entries)?.memberId;
  const initials = (memberId && context.initialsByMemberId.get(memberId)) ?? '';
  return hasIrregularEntry(dose) ? initials + EXCEPTION_MARK : initials;
};

const buildDayCells = (line: ChartLine, dates: LocalDate[], context: GridContext): Cell[] => {
  const dosesByDate = groupBy(line.doses, dose => dose.localDate);
  const prnEntriesByDate = groupBy(line.prnEntries, entry => entry.localDate);
  return dates.map(date => {
    const texts = [
      ...(dosesByDate[date] ?? []).map(dose => buildDoseCell(dose, context)),
      ...(prnEntriesByDate[date] ?? []).map(
        entry => context.initialsByMemberId.get(entry.memberId) ?? '',
      ),
    ];
    return texts.length > 0 || isPlanned(line, date, context) ? texts : NO_DOSE_CELL;
  });
};

/** Gives a current order its full directions, so that a round can be run from the paper. */
const describeLine = (line: ChartLine, lines: ChartLine[], {wording}: GridContext): string => {
  const medicineKey = getMedicineKey(line);
  const order = lines.find(other => other.order && getMedicineKey(other) === medicineKey)?.order;
  return wording.joinParts(
    describeMedicine(wording, line.medicine),
    order && describeFrequency(wording, order),
    order?.instructions,
  );
};

export const buildChartGrid = (lines: ChartLine[], context: GridContext): Table => {
  const {firstDate, lastDate} = context.period;
  const {terms} = context.wording;
  const {columns, chart} = terms.pdf;
  const dates = listDates(firstDate, countDaysBetween(firstDate, lastDate) + 1);

  return {
    variant: 'grid',
    columns: [
      {heading: columns.time, weight: 2.2, align: 'center'},
      ...dates.map((date, index) => ({
        heading: `${index + 1}\n${chart.weekdayLetters.charAt(getIsoWeekday(date) - 1)}`,
        weight: 1,
        align: 'center' as const,
      })),
    ],
    rows: lines.map(line => ({
      group: describeLine(line, lines, context),
      cells: [
        line.time ?? terms.prescriptions.frequencies.prn,
        ...buildDayCells(line, dates, context),
      ],
    })),
  };
};
