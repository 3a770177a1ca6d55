import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/Button';
import { Icon, type IconName } from '../components/Icon';
import { Row } from '../components/Layout';
import { Text } from '../components/Text';
import { SPACE, themedStyles } from '../theme';

interface Props {
  title: string | undefined;
  icon?: IconName;
  onBack?(): void;
  /** What the screen gave as `headerRight`. */
  children?: ReactNode;
}

export function Header({ title, icon, onBack, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <Row gap="md" style={styles.bar}>
        {onBack && (
          <IconButton
            icon="arrow-back"
            ink="text"
            label={t('common.back')}
            onPress={() => onBack()}
            style={styles.back}
          />
        )}
        {icon && <Icon name={icon} size={22} ink="accent" />}
        <Text grow variant="header" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
        {children ? <View style={styles.extra}>{children}</View> : null}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  header: { borderBottomWidth: 1, borderColor: theme.border, backgroundColor: theme.surface },
  bar: { minHeight: 58, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  extra: { maxWidth: '55%' },
  back: { marginHorizontal: -SPACE.md },
}));
