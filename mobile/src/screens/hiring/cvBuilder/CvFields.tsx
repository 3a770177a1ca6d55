import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CV_LISTS } from '@shared/hiring/cvs/content';
import { FormText, Section } from '../../../components';
import { JobFields } from './JobFields';

export function CvFields({ control }: ComponentProps<typeof JobFields>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormText
        control={control}
        name="headline"
        label={t('cvBuilder.headline')}
        placeholder={t('cvBuilder.examples.headline')}
      />
      <JobFields control={control} />
      {CV_LISTS.map((name) => (
        <FormText
          key={name}
          control={control}
          name={name}
          multiline
          label={t(`cvBuilder.${name}`)}
          placeholder={t(`cvBuilder.examples.${name}`)}
          hint={t('cvBuilder.onePerLine')}
        />
      ))}
      <Section title={t('cvBuilder.contact')}>
        <FormText
          control={control}
          name="name"
          label={t('cvBuilder.name')}
          autoCapitalize="words"
        />
        <FormText
          control={control}
          name="phone"
          nullable
          label={t('cvBuilder.phone')}
          inputMode="tel"
          autoComplete="tel"
        />
        <FormText
          control={control}
          name="email"
          label={t('cvBuilder.email')}
          inputMode="email"
          autoCapitalize="none"
        />
        <FormText control={control} name="city" label={t('cvBuilder.city')} />
      </Section>
    </>
  );
}
