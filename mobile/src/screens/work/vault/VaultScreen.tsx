import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { vaultRoutes } from '@shared/work/vault/routes';
import { VAULT_KINDS, type VaultItem, type VaultKind } from '@shared/work/vault/vaultItem';
import { Chip, ChipChoice, ChipRail, EmptyState, ListScreen } from '../../../components';
import type { Listing } from '../../../data/listing';
import { useHandOver, usePages } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { VaultRow } from './VaultRow';
import { YearHeading } from './YearHeading';

const ALL = 'all';

function yearOf({ period }: VaultItem): string {
  return period.slice(0, 4);
}

type Filed = VaultItem & { certificate?: VaultItem };

/** Puts each signature's certificate under its contract, where the list has both. */
function filed(items: VaultItem[]): Filed[] {
  const signedWith = ({ contractId }: VaultItem, kind: VaultKind): VaultItem | undefined =>
    contractId
      ? items.find((other) => other.contractId === contractId && other.kind === kind)
      : undefined;

  return items.flatMap((item) => {
    if (item.kind === 'certificate') return signedWith(item, 'contract') ? [] : item;
    return { ...item, certificate: signedWith(item, 'certificate') };
  });
}

export function VaultScreen({ navigation }: ScreenProps<'Vault'>): ReactNode {
  const { t } = useTranslation();
  const [year, setYear] = useState(ALL);
  const [kind, setKind] = useState<VaultKind | typeof ALL>(ALL);
  const query = { year: year === ALL ? undefined : year, kind: kind === ALL ? undefined : kind };
  const listing: Listing<VaultItem> = {
    matches: (item) => [ALL, yearOf(item)].includes(year) && [ALL, item.kind].includes(kind),
    compare: (a, b) => b.period.localeCompare(a.period),
  };
  const read = usePages(vaultRoutes.list, { query }, { listing });
  const rows = read.data && filed(read.data);
  const save = useHandOver('save');
  const years = usePages(vaultRoutes.list, { query: {} }).firstPage?.years ?? [];

  function startsYear(item: VaultItem, index: number): boolean {
    const above = rows?.[index - 1];
    return !above || yearOf(above) !== yearOf(item);
  }

  function showAll(): void {
    setYear(ALL);
    setKind(ALL);
  }

  const filters = (
    <>
      <ChipRail>
        <ChipChoice
          label={t('vault.kind')}
          options={[ALL, ...VAULT_KINDS] as const}
          labelOf={(option) => t(`vault.kinds.${option}`)}
          value={kind}
          onChange={(option) => setKind(option)}
        />
      </ChipRail>
      {(years.length > 1 || year !== ALL) && (
        <ChipRail>
          <ChipChoice
            label={t('vault.year')}
            options={[ALL, ...years]}
            labelOf={(option) => (option === ALL ? t('vault.allYears') : option)}
            value={year}
            onChange={(option) => setYear(option)}
          />
        </ChipRail>
      )}
    </>
  );
  const empty =
    years.length > 0 ? (
      <EmptyState
        icon="search"
        title={t('vault.noMatch.title')}
        action={{ label: t('vault.noMatch.action'), onPress: showAll }}
      />
    ) : (
      <EmptyState
        icon="lock-closed"
        title={t('vault.empty.title')}
        body={t('vault.empty.body')}
        action={{ label: t('contracts.seeAll'), onPress: () => navigation.navigate('Contracts') }}
      />
    );

  return (
    <>
      <HeaderOptions>
        <Chip
          icon="print-outline"
          label={t('vault.objection.short')}
          onPress={() => navigation.navigate('PayslipObjection')}
        />
      </HeaderOptions>
      <ListScreen
        read={{ ...read, data: rows }}
        header={filters}
        empty={empty}
        row={(item, index) => (
          <>
            {startsYear(item, index) && <YearHeading year={yearOf(item)} save={save} />}
            <VaultRow item={item} certificate={item.certificate} />
          </>
        )}
      />
    </>
  );
}
