import { rulesChange, type ClubRules } from '@academy/contract/privacy';
import type { ReactElement } from 'react';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { EditorPage } from '@/components/forms/EditorPage';
import { FreshRecord } from '@/components/forms/FreshRecord';
import { TextField } from '@/components/forms/TextField';
import { useEditor } from '@/components/forms/useEditor';
import { useMe } from '@/session/useMe';
import { usePrivacyText } from './text';

function RulesEditor({ rules, welfareContact }: ClubRules): ReactElement {
  const t = usePrivacyText();
  const { club } = useMe();
  const editor = useEditor({
    schema: rulesChange,
    initial: { rules, welfareContact },
    async save(values) {
      await api.put('/club/rules', values);
      await refreshTopics('people');
    },
  });
  return (
    <EditorPage editor={editor} title={t('editRules')} overline={club.name}>
      <TextField
        control={editor.control}
        name="welfareContact"
        label={t('welfare')}
        hint={t('welfareHint')}
        autoComplete="off"
      />
      <TextField
        control={editor.control}
        name="rules"
        label={t('rules')}
        hint={t('rulesHint')}
        multiline
        numberOfLines={10}
      />
    </EditorPage>
  );
}

export function RulesEditorScreen(): ReactElement {
  const t = usePrivacyText();
  return (
    <FreshRecord<ClubRules> title={t('editRules')} url="/club/rules">
      {(rules) => <RulesEditor {...rules} />}
    </FreshRecord>
  );
}
