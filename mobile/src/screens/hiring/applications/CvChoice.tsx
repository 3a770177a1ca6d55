import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Cv } from '@shared/hiring/cvs/cv';
import { Button, Card, Column, OptionChoice, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks';

interface Props {
  cvs: Cv[];
  chosen: Cv;
  onChoose(id: string): void;
}

export function CvChoice({ cvs, chosen, onChoose }: Props): ReactNode {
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
        <OptionChoice
          label={t('applications.apply.cv')}
          options={cvs}
          labelOf={(cv) => cv.fileName}
          extrasOf={(cv) => ({ detail: t('cvs.added', { date: format.date(cv.uploadedAt) }) })}
          value={chosen}
          onChange={(cv) => onChoose(cv.id)}
        />
      </Card>
    </Column>
  );
}
