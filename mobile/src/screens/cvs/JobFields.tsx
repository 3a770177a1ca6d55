import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { MAX_JOBS, type cvContentSchema } from '@shared/cvs/builder';
import {
  Button,
  Card,
  FormText,
  IconButton,
  Row,
  Section,
  Text,
  type Bound,
} from '../../components';

const PARTS = ['title', 'employer', 'dates', 'tasks'] as const;

export function JobFields({
  control,
}: Pick<Bound<z.input<typeof cvContentSchema>>, 'control'>): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'jobs' });
  return (
    <Section title={t('cvBuilder.jobs')}>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Row spread>
            <Text variant="title">{t('cvBuilder.job.numbered', { number: index + 1 })}</Text>
            <IconButton
              icon="trash-outline"
              label={t('cvBuilder.job.remove', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </Row>
          {PARTS.map((part) => (
            <FormText
              key={part}
              control={control}
              name={`jobs.${index}.${part}`}
              label={t(`cvBuilder.job.${part}`)}
              multiline={part === 'tasks'}
            />
          ))}
        </Card>
      ))}
      {fields.length < MAX_JOBS && (
        <Button
          kind="outlined"
          icon="add"
          label={t('cvBuilder.job.add')}
          onPress={() => append({ title: '', employer: '', dates: '', tasks: '' })}
        />
      )}
    </Section>
  );
}
