import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { legalRoutes, type LegalPageName } from '@shared/identity/accounts/legalRoutes';
import { Row, Text, Touchable } from '../../../components';
import { useFormat } from '../../../hooks';
import { handOff } from '../../../lib/handoff';
import { useServices } from '../../../services';
import { SPACE, TOUCH } from '../../../theme';

/** They open in the phone's browser, in the app's language. */
export function LegalLinks({ to }: { to: LegalPageName[] }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { apiUrl } = useServices();
  return (
    <Row wrap gap="none" style={styles.row}>
      {to.map((page) => (
        <Touchable
          key={page}
          role="link"
          onPress={() => handOff(`${apiUrl}${legalRoutes[page].path}?language=${language}`)}
          style={styles.link}
        >
          <Text center variant="secondary" ink="accent" style={styles.label}>
            {t(`accounts.legal.${page}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  link: { minHeight: TOUCH, flexShrink: 1, justifyContent: 'center', paddingHorizontal: SPACE.sm },
  label: { textDecorationLine: 'underline' },
});
