import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Cv } from '@shared/cvs/cv';
import { Button, Callout, Card, Column, OptionRow, Row, Text } from '../../components';
import { useFormat } from '../../hooks';
import { AddCv } from '../cvs/AddCv';

interface Props {
  cvs: Cv[];
  chosenId: string;
  onChoose(id: string): void;
}

export function CvChoice({ cvs, chosenId, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Column gap="none">
      <Row spread>
        <Text variant="label">{t('applications.apply.cv')}</Text>
        <Button
          kind="plain"
          label={t('applications.apply.manageCvs')}
          onPress={() => navigation.navigate('Cvs')}
        />
      </Row>
      <Card>
        <Column gap="none" role="radiogroup" aria-label={t('applications.apply.cv')}>
          {cvs.map(({ id, fileName, uploadedAt }) => (
            <OptionRow
              key={id}
              role="radio"
              label={fileName}
              detail={t('applications.apply.cvAdded', { date: format.date(uploadedAt) })}
              checked={id === chosenId}
              onChange={() => onChoose(id)}
            />
          ))}
        </Column>
      </Card>
    </Column>
  );
}

/** For someone with no CV yet. */
export function CvPrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Callout
        mood="info"
        icon="document-text-outline"
        title={t('applications.apply.noCv.title')}
        text={t('applications.apply.noCv.body')}
      />
      <AddCv count={0}>
        <Button
          kind="plain"
          icon="create-outline"
          label={t('applications.apply.noCv.build')}
          onPress={() => navigation.navigate('CvBuilder')}
        />
      </AddCv>
    </>
  );
}
