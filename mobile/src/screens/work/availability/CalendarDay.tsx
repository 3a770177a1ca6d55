import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import type { Day } from '@shared/time';
import { kindOn, type CalendarEntry } from '@shared/work/availability/calendar';
import { Icon, Text, Touchable } from '../../../components';
import { useFormat } from '../../../hooks';
import { RADIUS, themedStyles, TOUCH, useTheme } from '../../../theme';
import { MARKS } from './marks';

export interface Days {
  entries: CalendarEntry[];
  today: Day;
  selected: Day | null;
  onSelect(day: Day): void;
}

/** The calendar hands its days nothing but their date. */
export const DaysContext = createContext<Days | null>(null);

export function CalendarDay({ date }: { date?: DateData }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const theme = useTheme();
  const styles = useStyles();
  const days = use(DaysContext);
  if (!date || !days) return null;

  const day = date.dateString;
  const kind = kindOn(days.entries, day);
  const mark = kind && MARKS[kind];
  const selected = day === days.selected;
  const past = day < days.today;
  const ink = selected ? 'onAccent' : (mark?.mood ?? (past ? 'muted' : 'text'));
  return (
    <Touchable
      aria-label={
        format.pattern(day, 'EEEE d MMMM') + (kind ? `, ${t(`availability.kinds.${kind}`)}` : '')
      }
      disabled={past}
      onPress={() => days.onSelect(day)}
      style={styles.target}
    >
      <View
        style={[
          styles.day,
          mark && { backgroundColor: theme.moods[mark.mood].fill },
          day === days.today && styles.today,
          selected && styles.selected,
        ]}
      >
        <Text variant={past ? 'secondary' : 'label'} ink={ink}>
          {date.day}
        </Text>
        {mark && <Icon name={mark.icon} size={13} ink={ink} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  target: { alignSelf: 'stretch', padding: 1 },
  day: {
    minHeight: TOUCH - 2,
    paddingTop: 3,
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: theme.accent },
  selected: { backgroundColor: theme.accent },
}));
