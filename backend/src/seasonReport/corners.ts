import { CORNERS, type Corner, type PointKind } from '@academy/contract/phrases';
import { cornerMarks, type SeasonPicture } from '@academy/contract/playerStory';
import { COLUMN_WIDTH, INK, PAGE, type Sheet } from './sheet';

export const PITCH_HEIGHT = 148;
const PADDING = 16;
const CENTRE_CIRCLE = 16;
const MARK_STEP = 12;
const MARKS_IN_A_ROW = 16;
const MARK_ROWS = 2;

const CORNER_NAMES: Record<Corner, string> = {
  technical: 'Technical and tactical',
  physical: 'Physical',
  psychological: 'Psychological',
  social: 'Social',
};

export function counted(count: number, thing: string): string {
  return `${count} ${thing}${count === 1 ? '' : 's'}`;
}

/** A filled dot for a strength and a ring for a focus area, so that the two differ in black and white. */
export function drawMark({ doc }: Sheet, kind: PointKind, x: number, y: number): void {
  if (kind === 'strengths') doc.circle(x, y, 4).fill(INK.good);
  else doc.circle(x, y, 3.3).lineWidth(1.4).stroke(INK.action);
}

function drawCorner(sheet: Sheet, corner: Corner, picture: SeasonPicture, x: number, y: number): void {
  const mentions = picture.corners[corner];
  sheet.write('strong', CORNER_NAMES[corner], { x, y, color: INK.navy });
  sheet.write('small', `${counted(mentions.strengths, 'strength')}, ${counted(mentions.focusAreas, 'focus area')}`, {
    x,
  });
  const top = sheet.doc.y + 7;
  cornerMarks(mentions, MARKS_IN_A_ROW * MARK_ROWS).forEach((kind, index) => {
    const [column, row] = [index % MARKS_IN_A_ROW, Math.floor(index / MARKS_IN_A_ROW)];
    drawMark(sheet, kind, x + 4 + column * MARK_STEP, top + row * MARK_STEP);
  });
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
    drawCorner(sheet, corner, picture, x, (index < 2 ? top : middleY) + PADDING / 2);
  });
  doc.y = top + PITCH_HEIGHT;
}
