import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message } from '@shared/messages/message';
import { subjectTitle } from '@shared/messages/subject';
import { Card, Icon, Text, Touchable, type IconName } from '../../components';
import { useFormat, useMoment } from '../../hooks';
import { SPACE, themedStyles, TOUCH } from '../../theme';

const SUBJECT_SCREENS = {
  application: 'Application',
  proposal: 'Proposal',
  assignment: 'Assignment',
  contract: 'Contract',
  statement: 'Statement',
  salary: 'Salary',
} as const;

export function Bubble({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const moment = useMoment();
  const styles = useStyles();
  const { id, author, text, about, attachmentName, status, createdAt } = message;
  const signature = [
    t(`messages.authors.${author}`),
    moment(createdAt),
    ...(author === 'user' ? [t(`messages.statuses.${status}`)] : []),
  ];

  return (
    <Card style={[styles.bubble, styles[author]]}>
      {about && (
        <Link
          icon="link-outline"
          label={subjectTitle(about, format)}
          onPress={() => navigation.navigate(SUBJECT_SCREENS[about.kind], { id: about.id })}
        />
      )}
      {text !== '' && <Text selectable>{text}</Text>}
      {attachmentName && (
        <Link
          icon="attach"
          label={attachmentName}
          onPress={() => navigation.navigate('MessageFile', { id })}
        />
      )}
      <Text variant="caption">{signature.join(' · ')}</Text>
    </Card>
  );
}

function Link({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Icon name={icon} size={18} ink="accent" />
      <Text variant="label" ink="accent" style={styles.linkLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  bubble: { maxWidth: '88%', gap: SPACE.xs, paddingVertical: SPACE.md },
  user: { alignSelf: 'flex-end', borderColor: theme.accentTint, backgroundColor: theme.accentTint },
  agency: { alignSelf: 'flex-start' },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: TOUCH,
    marginVertical: -SPACE.sm,
  },
  linkLabel: { flexShrink: 1 },
}));
