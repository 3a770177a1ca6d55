import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { alertRoutes } from '@shared/hiring/alerts/routes';
import { findsTheSame, hasPlace, queryOf } from '@shared/hiring/search/criteria';
import { searchRoutes } from '@shared/hiring/search/routes';
import {
  checkWishes,
  criteriaFor,
  NO_WISHES,
  wishesSchema,
  type Wishes,
} from '@shared/hiring/wishes/wishes';
import {
  Button,
  ConfirmButton,
  Menu,
  MenuRow,
  Screen,
  Text,
  UnavailableScreen,
  UnsavedGuard,
} from '../../../components';
import { useRead, useSchemaForm, useSignedInAction, useWrite } from '../../../hooks';
import { alertFor } from '../alerts/alertFor';
import { OpenApplicationRow } from '../openApplications/OpenApplicationRow';
import { useCriteriaForm } from '../search/useCriteriaForm';
import { useOfferCount } from '../search/useOfferCount';
import { useWishes } from '../search/useWishes';
import { useKeepWishes } from './useKeepWishes';
import { WishFields } from './WishFields';

function WishesForm({ kept }: { kept: Wishes | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm(wishesSchema, kept ?? NO_WISHES);
  const { values, change, page } = useCriteriaForm<Wishes>(form);
  const { errors, isDirty } = form.formState;
  const { keep, pending } = useKeepWishes(form.showRefusal);

  const criteria = criteriaFor(values);
  const found = useRead(searchRoutes.offers, { query: queryOf(criteria) }, { keep: false });
  const offers = useOfferCount(found.data?.total);
  const alerts = useRead(alertRoutes.list, {}).data?.items;
  const alert = alerts?.find((each) => each.active && findsTheSame(each, criteria));
  const createAlert = useWrite(alertRoutes.create, { done: t('alerts.form.saved') });

  // The guard against leaving has to be down first.
  const [finished, setFinished] = useState(false);
  useEffect(() => {
    if (finished) navigation.navigate('Tabs', { screen: 'Search' }, { pop: true });
  }, [finished, navigation]);
  const finish = (): void => setFinished(true);

  function save(then: () => void): void {
    keep(values, () => {
      form.reset(values, { keepValues: true });
      then();
    });
  }
  const saveSignedIn = useSignedInAction(save);

  function check(then: () => void): void {
    void form.handleSubmit((wishes) => {
      if (wishes.location !== '' && !hasPlace(wishes)) {
        form.setError('location', { message: t('cities.choose') });
      } else if (!form.showRefusal(checkWishes(wishes))) then();
    })();
  }

  const makeAlert = (): void => createAlert.send({ body: alertFor(criteria) });
  const openApplication = (): void => navigation.navigate('OpenApplication');

  return (
    <Screen
      ref={page}
      footer={
        <Button
          grow
          label={offers ? t('search.show', { offers }) : t('search.showOffers')}
          busy={pending || createAlert.pending}
          onPress={() => check(() => save(finish))}
        />
      }
    >
      <Text ink="muted">{t('wishes.intro')}</Text>
      <WishFields wishes={values} errors={errors} onChange={change} />
      <Menu title={t('wishes.next')}>
        <MenuRow
          icon="notifications"
          mood={alert && 'success'}
          title={t(alert ? 'wishes.alert.made' : 'wishes.alert.make')}
          subtitle={t(`alerts.frequencies.${alert?.frequency ?? 'daily'}`)}
          onPress={() =>
            alert
              ? navigation.navigate('AlertResults', { id: alert.id })
              : check(() => saveSignedIn(makeAlert))
          }
        />
        <OpenApplicationRow onApply={() => check(() => saveSignedIn(openApplication))} />
      </Menu>
      {kept && (
        <ConfirmButton
          kind="plain"
          destructive
          label={t('wishes.forget.action')}
          title={t('wishes.forget.title')}
          body={t('wishes.forget.body')}
          confirm={t('wishes.forget.confirm')}
          onConfirm={() => keep(null, finish)}
        />
      )}
      <UnsavedGuard dirty={isDirty && !finished} />
    </Screen>
  );
}

export function WishesScreen(): ReactNode {
  const read = useWishes();
  // Signing in from the form has the wishes read again, which must not cost what was chosen.
  const [kept, setKept] = useState(read.data);
  if (read.data !== undefined && read.data !== kept) setKept(read.data);
  return kept === undefined ? <UnavailableScreen read={read} /> : <WishesForm kept={kept} />;
}
