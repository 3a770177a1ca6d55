import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { linesOf, type CvLine } from '@shared/hiring/cvBuilder/lines';
import type { CvContent } from '@shared/hiring/cvs/content';
import { Card, Column, Row, Sheet, Text } from '../../../components';
import { useProfile } from '../../../data/session';
import { useFormat } from '../../../hooks';
import { SPACE } from '../../../theme';

const LOOKS: Record<CvLine['style'], ComponentProps<typeof Text>> = {
  title: { variant: 'figure' },
  subtitle: { variant: 'title', ink: 'accent' },
  label: { variant: 'secondary' },
  heading: { variant: 'title', ink: 'accent' },
  strong: { variant: 'label' },
  note: { variant: 'secondary' },
  body: { variant: 'body' },
};

/** The lines of the PDF, at a size that a phone can read. It needs no signal. */
export function CvPreview({
  content,
  onClose,
}: {
  content: CvContent;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  // The server writes the PDF in the account's language.
  const language = useProfile()?.language ?? format.language;
  const lines = linesOf(content, language).filter(({ text }) => text);
  return (
    <Sheet visible title={t('cvBuilder.preview')} onClose={onClose}>
      <Card>
        <Column gap="none">
          {lines.map(({ style, text, aside }, index) => (
            <Row
              key={index}
              top
              spread
              style={[style === 'heading' && styles.heading, style === 'strong' && styles.job]}
            >
              <Text {...LOOKS[style]}>{text}</Text>
              {aside ? <Text variant="secondary">{aside}</Text> : null}
            </Row>
          ))}
        </Column>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACE.lg },
  job: { marginTop: SPACE.sm },
});
