import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { MAX_JOBS, type cvInputSchema } from '@shared/hiring/cvBuilder/builder';
import { Button, Card, FormText, MenuRow, Section, type Bound } from '../../../components';

const PARTS = ['title', 'employer', 'dates', 'tasks'] as const;

/** A job that came filled in stays folded until it is tapped, which keeps the form short. */
export function JobFields({
  control,
}: Pick<Bound<z.input<typeof cvInputSchema>>, 'control'>): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'jobs' });
  const { errors } = useFormState({ control });
  const [unfolded, setUnfolded] = useState<number[]>([]);

  function unfold(index: number): void {
    setUnfolded([...unfolded, index]);
  }

  function add(): void {
    unfold(fields.length);
    append({ title: '', employer: '', dates: '', tasks: '' });
  }

  function drop(index: number): void {
    setUnfolded(
      unfolded
        .filter((other) => other !== index)
        .map((other) => (other > index ? other - 1 : other)),
    );
    remove(index);
  }

  return (
    <Section title={t('cvBuilder.jobs')}>
      {fields.map(({ id, title, employer, dates }, index) =>
        !title || unfolded.includes(index) || errors.jobs?.[index] ? (
          <Card key={id}>
            {PARTS.map((part) => (
              <FormText
                key={part}
                control={control}
                name={`jobs.${index}.${part}`}
                label={t(`cvBuilder.job.${part}`)}
                multiline={part === 'tasks'}
                onFocus={() => unfold(index)}
              />
            ))}
            <Button
              kind="plain"
              icon="trash-outline"
              label={t('cvBuilder.job.remove')}
              onPress={() => drop(index)}
            />
          </Card>
        ) : (
          <MenuRow
            key={id}
            icon="briefcase"
            title={title}
            subtitle={[employer, dates].filter(Boolean).join(' · ')}
            onPress={() => unfold(index)}
          />
        ),
      )}
      {fields.length < MAX_JOBS && (
        <Button kind="outlined" icon="add" label={t('cvBuilder.job.add')} onPress={add} />
      )}
    </Section>
  );
}
