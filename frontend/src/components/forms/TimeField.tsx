import { fromWallTime, toWallTime, type WallTime } from '@academy/contract/clubTime';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useWallTimePicker } from '@/device/useWallTimePicker';
import { useClubTime } from '@/session/useClubTime';
import { useCommonText } from '@/text/common';
import { Button } from '../Button';
import { Row } from '../Stack';
import { corner, palette, space, TOUCH_SIZE, typeScale } from '../theme';
import { fieldTestId, Labelled, type FieldProps } from './Labelled';
import { submitOnEnter } from './submitOnEnter';

const BOX = {
  minHeight: TOUCH_SIZE,
  padding: space.md,
  borderWidth: 1,
  borderStyle: 'solid',
  borderColor: palette.fieldLine,
  borderRadius: corner.control,
  backgroundColor: palette.card,
  color: palette.text,
  fontSize: typeScale.body.fontSize,
} as const;

/** Holds an instant or null, typed in the club's zone. A skipped time stays as typed, which the schema refuses. */
export function TimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  optional,
}: FieldProps<Values> & { optional?: boolean }): ReactElement {
  const t = useCommonText();
  const { zone, show } = useClubTime();
  const { field, fieldState } = useController({ control, name });
  const held: string = field.value ?? '';
  const skipped = !!held && !held.endsWith('Z');
  const picker = useWallTimePicker({
    label,
    caption: held && !skipped ? show(held, 'dayTime') : t('chooseTime'),
    value: held && !skipped ? toWallTime(held, zone) : held,
    onChange: (wall: WallTime) => field.onChange(wall ? (fromWallTime(wall, zone) ?? wall) : null),
    onEnter: submitOnEnter(control),
    testID: fieldTestId(name),
    box: BOX,
  });
  return (
    <Labelled label={label} hint={hint} error={skipped ? t('skippedTime') : fieldState.error?.message}>
      <Row wrap>
        {picker}
        {optional && !!held && (
          <Button
            testID={`${fieldTestId(name)}-clear`}
            look="plain"
            label={t('clear')}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
    </Labelled>
  );
}
