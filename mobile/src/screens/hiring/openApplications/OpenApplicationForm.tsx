import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { checkConsent } from '@shared/hiring/applications/application';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { openApplicationInputSchema } from '@shared/hiring/openApplications/openApplication';
import { openApplicationRoutes } from '@shared/hiring/openApplications/routes';
import type { Wishes } from '@shared/hiring/wishes/wishes';
import {
  Button,
  Card,
  Column,
  Field,
  FormText,
  OptionChoice,
  Screen,
  Text,
  UnavailableScreen,
  UnsavedGuard,
} from '../../../components';
import { useRead, useSchemaForm, useWrite } from '../../../hooks';
import { ConsentField } from '../applications/ConsentField';
import { WishesCard } from './WishesCard';

const formSchema = openApplicationInputSchema.pick({ message: true, consent: true });

interface Props {
  wishes: Wishes;
  /** Comes before the form. */
  children: ReactNode;
}

export function OpenApplicationForm({ wishes, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const read = useRead(cvRoutes.list, {});
  // Null is "no CV". Until the user chooses, it is the default one.
  const [chosenId, setChosenId] = useState<string | null>();
  const { control, handleSubmit, showRefusal } = useSchemaForm(formSchema, {
    message: '',
    consent: false,
  });
  const message = useWatch({ control, name: 'message' });
  const create = useWrite(openApplicationRoutes.create, {
    done: t('openApplications.done'),
    onRefusal: showRefusal,
  });
  if (!read.data) return <UnavailableScreen read={read} />;

  const cvs = read.data.items;
  const cv = cvs.find(({ id, isDefault }) =>
    chosenId === undefined ? isDefault : id === chosenId,
  );
  const submit = handleSubmit(
    (values) =>
      showRefusal(checkConsent(values.consent)) ||
      create.send({ body: { ...values, wishes, cvId: cv?.id } }),
  );

  return (
    <Screen
      footer={
        <Column grow gap="sm">
          <ConsentField control={control} label={t('openApplications.consent')} />
          <Button
            icon="paper-plane"
            label={t('openApplications.send')}
            busy={create.pending}
            onPress={submit}
          />
        </Column>
      }
    >
      {children}
      <Text ink="muted">{t('openApplications.intro')}</Text>
      <WishesCard wishes={wishes} />
      <Field label={t('applications.apply.cv')}>
        <Card>
          <OptionChoice
            label={t('applications.apply.cv')}
            options={[...cvs, null]}
            labelOf={(option) => option?.fileName ?? t('openApplications.noCv')}
            value={cv ?? null}
            onChange={(option) => setChosenId(option?.id ?? null)}
          />
          {cvs.length === 0 && (
            <Button
              kind="outlined"
              icon="add"
              label={t('openApplications.addCv')}
              onPress={() => navigation.navigate('Cvs')}
            />
          )}
        </Card>
      </Field>
      <FormText
        control={control}
        name="message"
        multiline
        label={t('applications.apply.message')}
        placeholder={t('openApplications.messageExample')}
      />
      <UnsavedGuard dirty={Boolean(message) && !create.pending} />
    </Screen>
  );
}
