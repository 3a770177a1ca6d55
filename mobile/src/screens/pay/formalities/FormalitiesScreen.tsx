import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { capitalised } from '@shared/format';
import { amountToCopy } from '@shared/pay/check/declaration';
import type { Formalities, NetSocial } from '@shared/pay/formalities/formalities';
import { formalityRoutes } from '@shared/pay/formalities/routes';
import {
  Card,
  FigureLine,
  FigureToCopy,
  MenuRow,
  ReadScreen,
  Section,
  Text,
} from '../../../components';
import { useFormat, useRead } from '../../../hooks';
import { DeclarationReminder } from './DeclarationReminder';
import { RightsProgress } from './RightsProgress';

export function FormalitiesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ReadScreen read={useRead(formalityRoutes.read, {})}>
      {({ landlordFile, netSocial, rights, declarationReminder }) => (
        <>
          <Section title={t('formalities.landlord.title')}>
            <LandlordRow {...landlordFile} />
          </Section>
          <Section title={t('formalities.caf.title')}>
            <NetSocialMonths months={netSocial} />
          </Section>
          <Section title={t('formalities.declaration.title')}>
            <MenuRow
              icon="clipboard"
              title={t('check.declaration.title')}
              subtitle={t('formalities.declaration.days')}
              onPress={() => navigation.navigate('Declaration')}
            />
            <DeclarationReminder wanted={declarationReminder} />
          </Section>
          <Section title={t('formalities.rights.title')}>
            <RightsProgress {...rights} />
          </Section>
        </>
      )}
    </ReadScreen>
  );
}

function LandlordRow({ payslipPeriods, hasContract }: Formalities['landlordFile']): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = payslipPeriods.length;
  if (count === 0 && !hasContract)
    return <Text variant="secondary">{t('formalities.landlord.nothing')}</Text>;

  const contents = [
    count > 0 ? t('formalities.landlord.payslips', { count }) : t('formalities.landlord.noPayslip'),
    t(hasContract ? 'formalities.landlord.contract' : 'formalities.landlord.noContract'),
  ];
  return (
    <MenuRow
      icon="home"
      title={t('formalities.landlord.file')}
      subtitle={contents.join(', ')}
      onPress={() => navigation.navigate('LandlordFile')}
    />
  );
}

function NetSocialMonths({ months }: { months: NetSocial[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (months.length === 0) return <Text variant="secondary">{t('formalities.caf.nothing')}</Text>;

  return (
    <Card>
      <Text variant="secondary">{t('formalities.caf.intro')}</Text>
      {months.map(({ period, paidOn, cents }) => {
        const month = capitalised(format.pattern(`${period}-01`, 'LLLL'));
        return cents === null ? (
          <FigureLine key={period} label={month} value={t('formalities.caf.onPayslip')} />
        ) : (
          <FigureToCopy
            key={period}
            value={format.exactMoney(cents)}
            label={t('formalities.caf.paidOn', { month, date: format.shortDate(paidOn) })}
            bare={amountToCopy(cents)}
            action={`${t('common.copy')}, ${month}`}
          />
        );
      })}
    </Card>
  );
}
