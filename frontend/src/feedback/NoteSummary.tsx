import type { FeedbackContent } from '@academy/contract/feedback';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { palette } from '@/components/theme';
import { Words } from '@/components/Words';
import { useEditorText } from './editorText';
import { tidied, type NamedTarget } from './noteContent';
import { useFeedbackText } from './text';

function Line({ icon, color, text }: { icon: Glyph; color: string; text: string }): ReactElement {
  return (
    <Row style={styles.line}>
      <Icon name={icon} color={color} />
      <Words kind="label" style={styles.text}>
        {text}
      </Words>
    </Row>
  );
}

/** Every word of a note in little room, for checking it over. */
export function NoteSummary({ content, targets }: { content: FeedbackContent; targets: NamedTarget[] }): ReactElement {
  const t = useEditorText();
  const feedbackText = useFeedbackText();
  const { type, title, body, strengths, focusAreas, targetReviews } = tidied(content);
  return (
    <Column gap="sm">
      <Words kind="small">{feedbackText('typeAndTitle', { type: feedbackText(`${type}Name`), title })}</Words>
      {!!body && <Words>{body}</Words>}
      {strengths.map((text, index) => (
        <Line key={index} icon="check-circle" color={palette.good} text={text} />
      ))}
      {focusAreas.map((text, index) => (
        <Line key={index} icon="target" color={palette.action} text={text} />
      ))}
      {targetReviews.map(({ targetId, outcome }) => {
        const target = targets.find(({ id }) => id === targetId);
        return (
          target && <Line key={targetId} icon="flag" color={palette.navy} text={`${t(outcome)}: ${target.text}`} />
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' }, text: { flex: 1 } });
