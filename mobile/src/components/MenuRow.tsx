import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles, type Mood } from '../theme';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Section } from './Section';
import { Text } from './Text';

const InMenu = createContext(false);

interface SummaryProps {
  icon: IconName;
  /** Tints the icon of a row that asks for something. */
  mood?: Mood;
  title: string;
  subtitle?: string | null;
  /** A badge or a button: at the end of the line, or under the words where it would squeeze them. */
  children?: ReactNode;
}

/** An icon tile, a title and a subtitle. */
export function Summary({ icon, mood, title, subtitle, children }: SummaryProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md">
      <IconTile name={icon} mood={mood} />
      <Row grow wrap style={styles.line}>
        <Column gap="none" style={styles.wording}>
          <Text variant="title">{title}</Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </Column>
        {children}
      </Row>
    </Row>
  );
}

export function MenuRow({ onPress, ...summary }: SummaryProps & { onPress(): void }): ReactNode {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={use(InMenu) && styles.joined}>
      <Row>
        <Column grow>
          <Summary {...summary} />
        </Column>
        <Icon name="chevron-forward" />
      </Row>
    </Card>
  );
}

/** `MenuRow`s that share one card. With a title, it is a section. */
export function Menu({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const card = (
    <View style={useStyles().menu}>
      <InMenu value>{children}</InMenu>
    </View>
  );
  return title ? <Section title={title}>{card}</Section> : card;
}

const useStyles = themedStyles((theme) => ({
  line: { rowGap: SPACE.xs },
  wording: { flexGrow: 1, flexShrink: 1, flexBasis: 136 },
  menu: {
    gap: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.border,
  },
  joined: { paddingVertical: SPACE.md, borderRadius: 0, borderWidth: 0, outlineOffset: -2 },
}));
