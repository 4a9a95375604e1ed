import { CORNERS, POINT_KINDS, type Corner, type PointKind } from '@academy/contract/phrases';
import type { SeasonPicture } from '@academy/contract/playerStory';
import { COLUMN_WIDTH, INK, PAGE, type Sheet } from './sheet';

export const PITCH_HEIGHT = 148;
const PADDING = 16;
const CENTRE_CIRCLE = 16;
const MARK_STEP = 12;
const MOST_MARKS = 11;
const COUNT_WIDTH = 72;

const POINT_NAMES: Record<PointKind, string> = { strengths: 'strength', focusAreas: 'focus area' };

const CORNER_NAMES: Record<Corner, string> = {
  technical: 'Technical and tactical',
  physical: 'Physical',
  psychological: 'Psychological',
  social: 'Social',
};

export function counted(count: number, thing: string): string {
  return `${count} ${thing}${count === 1 ? '' : 's'}`;
}

/** A dot for a strength and a diamond for a focus area, so that the two differ in black and white. */
export function drawMark({ doc }: Sheet, kind: PointKind, x: number, y: number): void {
  if (kind === 'strengths') doc.circle(x, y, 3.6).fill(INK.good);
  else doc.polygon([x, y - 4.5], [x + 4.5, y], [x, y + 4.5], [x - 4.5, y]).fill(INK.action);
}

function drawCorner(sheet: Sheet, corner: Corner, picture: SeasonPicture, x: number, y: number): void {
  const mentions = picture.corners[corner];
  sheet.write('strong', CORNER_NAMES[corner], { x, y, color: INK.navy });
  const kinds = POINT_KINDS.filter((kind) => mentions[kind] > 0);
  if (kinds.length === 0) sheet.write('small', 'Not in a note yet', { x });
  for (const kind of kinds) {
    sheet.space(2);
    for (let mark = 0; mark < Math.min(mentions[kind], MOST_MARKS); mark++) {
      drawMark(sheet, kind, x + COUNT_WIDTH + mark * MARK_STEP, sheet.doc.y + 7);
    }
    sheet.write('small', counted(mentions[kind], POINT_NAMES[kind]), { x });
  }
}

/** A pitch in quarters, with a mark for each mention. */
export function drawPitch(sheet: Sheet, picture: SeasonPicture): void {
  const { doc } = sheet;
  const top = doc.y;
  const [middleX, middleY] = [PAGE.width / 2, top + PITCH_HEIGHT / 2];
  doc.roundedRect(PAGE.margin, top, COLUMN_WIDTH, PITCH_HEIGHT, 10).fill(INK.navyTint);
  doc.lineWidth(2);
  doc.moveTo(middleX, top).lineTo(middleX, top + PITCH_HEIGHT);
  doc.moveTo(PAGE.margin, middleY).lineTo(PAGE.width - PAGE.margin, middleY);
  doc.circle(middleX, middleY, CENTRE_CIRCLE).stroke(INK.onNavy);
  CORNERS.forEach((corner, index) => {
    const x = index % 2 === 0 ? PAGE.margin + PADDING : middleX + CENTRE_CIRCLE + PADDING / 2;
    drawCorner(sheet, corner, picture, x, (index < 2 ? top : middleY) + PADDING * 0.75);
  });
  doc.y = top + PITCH_HEIGHT;
}
