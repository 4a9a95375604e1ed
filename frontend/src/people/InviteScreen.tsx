import { ROLES } from '@academy/contract/people';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { EditorPage } from '@/components/forms/EditorPage';
import { useCommonText } from '@/text/common';
import { InvitationFields, useInvitation } from './invitationForm';
import { usePeopleText } from './text';

export function InviteScreen(): ReactElement {
  const t = usePeopleText();
  const common = useCommonText();
  const editor = useInvitation('parent');
  const { control } = editor;
  const role = useWatch({ control, name: 'role' });
  const roles = ROLES.map((value) => ({ value, label: common(value) }));
  return (
    <EditorPage editor={editor} title={t('inviteTitle')} overline={common('people')} saveLabel={t('invite')}>
      <InvitationFields editor={editor} />
      <ChoiceField control={control} name="role" label={t('role')} hint={t(`sees_${role}`)} choices={roles} />
    </EditorPage>
  );
}
