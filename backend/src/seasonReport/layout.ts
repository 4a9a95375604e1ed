import { buffer } from 'node:stream/consumers';
import type { FeedbackType } from '@academy/contract/feedback';
import type { PointKind } from '@academy/contract/phrases';
import type { TargetOutcome } from '@academy/contract/targets';
import type { PrintedNote, ReportContent } from './content';
import { counted, drawMark, drawPitch, PITCH_HEIGHT } from './corners';
import { INK, PAGE, Sheet, UNPRINTABLE } from './sheet';

const BANNER_HEIGHT = 150;
const MARK_INDENT = 16;
const LINE_HEIGHT = 17;
/** A note's date, type and coach stand in a narrow column, to the left of its words. */
const BYLINE_WIDTH = 96;
const NOTE_X = PAGE.margin + BYLINE_WIDTH + 12;

const TYPE_NAMES: Record<FeedbackType, string> = {
  reflection: 'Reflection',
  match_review: 'Match review',
  one_to_one: '1-2-1 note',
};
const OUTCOME_NAMES: Record<TargetOutcome, string> = {
  working: 'Still working on',
  achieved: 'Achieved',
  replaced: 'Replaced',
};

function drawBanner(sheet: Sheet, report: ReportContent): void {
  const { doc } = sheet;
  doc.rect(0, 0, PAGE.width, BANNER_HEIGHT).fill(INK.navy);
  doc.rect(0, BANNER_HEIGHT, PAGE.width, 4).fill(INK.cyan);
  sheet.write('strong', report.clubName, { y: 42, color: INK.onNavyQuiet, oneLine: true });
  sheet.write('title', report.childName, { y: 57, oneLine: true });
  const facts = [`Season report ${report.seasonName}`, report.squadName, counted(report.notes.length, 'note')];
  sheet.write('body', facts.filter(Boolean).join(' · '), { y: 106, color: INK.onNavy, oneLine: true });
  doc.y = BANNER_HEIGHT + 8;
}

function drawHeading(sheet: Sheet, text: string, roomBelow = 40): void {
  sheet.space(16);
  sheet.keep(24 + roomBelow);
  sheet.write('heading', text);
  sheet.space(4);
}

function drawPoint(sheet: Sheet, kind: PointKind, text: string, detail: string | null, x: number = PAGE.margin): void {
  sheet.keep(LINE_HEIGHT * (detail ? 2 : 1));
  drawMark(sheet, kind, x + 4, sheet.doc.y + 8);
  sheet.write('body', text, { x: x + MARK_INDENT });
  if (detail) sheet.write('small', detail, { x: x + MARK_INDENT });
  sheet.space(detail ? 4 : 1);
}

function drawSummary(sheet: Sheet, { openTargets, achieved, strengths, picture }: ReportContent): void {
  if (achieved.length > 0) drawHeading(sheet, 'Targets achieved');
  for (const { text, date } of achieved) drawPoint(sheet, 'strengths', `${text} · ${date}`, null);

  if (openTargets.length > 0) drawHeading(sheet, 'Working on');
  for (const { text, tryAtHome } of openTargets) {
    drawPoint(sheet, 'focusAreas', text, tryAtHome && `Try at home: ${tryAtHome}`);
  }

  if (strengths.length > 0) drawHeading(sheet, 'Strengths that keep coming up');
  for (const { text, notes } of strengths) drawPoint(sheet, 'strengths', `${text} · in ${notes} notes`, null);

  drawHeading(sheet, 'The season in four corners', PITCH_HEIGHT + 36);
  drawPitch(sheet, picture);
  sheet.space(6);
  const caption = [
    'This shows what the notes touched on. It is not a score.',
    picture.unplaced > 0 && `Not shown: ${counted(picture.unplaced, 'point')} in the coach’s own words.`,
  ];
  sheet.write('small', caption.filter(Boolean).join(' '));
}

/** Enough to keep the note on one page. One that fills more than a third of a page may run over. */
function roomFor(sheet: Sheet, note: PrintedNote | undefined): number {
  if (!note) return 0;
  const lines = 3 + note.strengths.length + note.focusAreas.length + note.reviewedTargets.length;
  return Math.min(sheet.heightOf('body', note.body, NOTE_X) + lines * LINE_HEIGHT, PAGE.height / 3);
}

function drawNote(sheet: Sheet, note: PrintedNote): void {
  sheet.space(8);
  sheet.keep(roomFor(sheet, note));
  sheet.rule();
  sheet.space(10);
  const top = sheet.doc.y;
  const byline = { width: BYLINE_WIDTH, oneLine: true };
  sheet.write('label', note.date, { ...byline, y: top + 2, color: INK.navy });
  sheet.write('small', TYPE_NAMES[note.type], byline);
  sheet.write('small', note.coachName ?? 'A former coach', byline);

  const firstPage = sheet.doc.page;
  const bylineEnd = sheet.doc.y;
  sheet.write('strong', note.title, { x: NOTE_X, y: top });
  sheet.write('body', note.body, { x: NOTE_X });
  sheet.space(4);
  for (const text of note.strengths) drawPoint(sheet, 'strengths', text, null, NOTE_X);
  for (const text of note.focusAreas) drawPoint(sheet, 'focusAreas', text, null, NOTE_X);
  for (const { outcome, text } of note.reviewedTargets) {
    sheet.write('small', `${OUTCOME_NAMES[outcome]}: ${text}`, { x: NOTE_X });
  }
  if (sheet.doc.page === firstPage) sheet.doc.y = Math.max(sheet.doc.y, bylineEnd);
}

function drawFooters(sheet: Sheet, { childName, seasonName, madeOn }: ReportContent): void {
  const { count } = sheet.doc.bufferedPageRange();
  const line = { y: PAGE.height - 44, oneLine: true };
  for (let page = 0; page < count; page++) {
    sheet.doc.switchToPage(page);
    sheet.write('small', `${childName} · ${seasonName} · Made on ${madeOn} · Private to the family and the club`, line);
    sheet.write('small', `${page + 1} of ${count}`, { ...line, align: 'right' });
  }
}

export function layOutReport(report: ReportContent): Promise<Buffer> {
  const sheet = new Sheet(`${report.childName}, season report ${report.seasonName}`, report.clubName);
  drawBanner(sheet, report);
  drawSummary(sheet, report);
  drawHeading(sheet, 'The season, note by note', roomFor(sheet, report.notes[0]) + 2 * LINE_HEIGHT);
  sheet.write('small', 'A dot marks a strength, and a diamond a focus area.');
  for (const note of report.notes) drawNote(sheet, note);
  if (sheet.leftOutWords) {
    sheet.space(16);
    sheet.write(
      'small',
      `${UNPRINTABLE} stands for words that this report’s typeface cannot print. The app shows them.`,
    );
  }
  drawFooters(sheet, report);
  sheet.doc.end();
  return buffer(sheet.doc);
}
