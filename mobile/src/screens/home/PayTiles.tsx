import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Home } from '@shared/home/home';
import type { NextPay } from '@shared/pay/check/nextPay';
import { roughly } from '@shared/work/wages/net';
import { Column, FigureTile, FigureTiles, Text } from '../../components';
import { useFormat } from '../../hooks';

export function PayTiles({
  availableAdvanceCents,
  nextPay,
}: Pick<Home, 'availableAdvanceCents' | 'nextPay'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Column gap="sm">
      <FigureTiles>
        {nextPay && <NextPayTile nextPay={nextPay} />}
        <FigureTile
          value={format.money(availableAdvanceCents)}
          label={t('home.advance')}
          onPress={() => navigation.navigate('Advances')}
        />
      </FigureTiles>
      {nextPay && !nextPay.salaryId && (
        <Text variant="caption">
          {t(nextPay.advancesCents > 0 ? 'home.afterAdvances' : 'home.estimate')}
        </Text>
      )}
    </Column>
  );
}

/** A salary that has been sent is exact, and opens itself. An estimate opens on its gross. */
function NextPayTile({
  nextPay: { salaryId, expectedOn, netCents },
}: {
  nextPay: NextPay;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const date = expectedOn && format.shortDate(expectedOn);
  return salaryId ? (
    <FigureTile
      value={format.exactMoney(netCents)}
      label={t('home.payOn', { date })}
      onPress={() => navigation.navigate('Salary', { id: salaryId })}
    />
  ) : (
    <FigureTile
      value={`≈\u00a0${format.money(roughly(netCents))}`}
      label={date ? t('home.nextPayOn', { date }) : t('home.nextPay')}
      onPress={() => navigation.navigate('Activity', { view: 'salaries' })}
    />
  );
}
